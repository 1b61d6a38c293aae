import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useOwnFieldRecords } from "../../Api/fieldRecords";
import { WRITE_KINDS } from "../../Api/writes";
import { formatCount } from "../../Config/formatters";
import { useAccount } from "../../Stores/ServicesContext";
import { useSearch } from "../../Stores/useSearch";
import Button from "../Button";
import CacheState from "../CacheState";
import CardList from "../CardList";
import EmptyState from "../EmptyState";
import NoMatchState from "../NoMatchState";
import OfflineBanner from "../OfflineBanner";
import PageFooter from "../PageFooter";
import Screen from "../Screen";
import SearchField from "../SearchField";
import SectionTitle from "../SectionTitle";
import DraftBanners from "./DraftBanners";
import RecordRow from "./RecordRow";

/** Lists the user's records of `type`, the queued ones included. */
const RecordListFrame = ({ type, canCreate = true, isAuthorShown = false }) => {
    const navigation = useNavigation();
    const { scheduler } = useAccount();
    const { records, historyQuery } = useOwnFieldRecords(type.kind);
    const [searchText, setSearchText] = useState("");
    const getSearchText = useCallback(
        record => Object.values(type.summarizeRecord(record)).join(" "),
        [type],
    );
    const matches = useSearch(records, getSearchText, searchText);
    const countPrefix = historyQuery?.hasNextPage ? "Latest " : "";

    const listHeader = (
        <>
            <DraftBanners type={type} title="Unfinished draft" />
            {matches.length > 0 && (
                <SectionTitle title={countPrefix + formatCount(matches.length, "record")} />
            )}
        </>
    );
    const emptyState =
        records.length > 0 ? (
            <NoMatchState />
        ) : (
            <EmptyState
                icon={type.icon}
                tone={type.tone}
                title={type.emptyTitle}
                message={type.emptyMessage}
            />
        );

    return (
        <Screen
            title={type.title}
            isScrollable={false}
            header={
                records.length > 0 && (
                    <SearchField
                        placeholder="Search"
                        value={searchText}
                        onChangeText={setSearchText}
                    />
                )
            }
            banner={<OfflineBanner />}
            footer={
                canCreate && (
                    <Button
                        label={type.createLabel}
                        icon="plus"
                        onPress={() => navigation.navigate(type.formRoute)}
                    />
                )
            }
        >
            <CacheState collection={WRITE_KINDS[type.kind].collection} isPadded>
                <CardList
                    data={matches}
                    renderItem={({ item }) => (
                        <RecordRow type={type} record={item} isAuthorShown={isAuthorShown} />
                    )}
                    header={listHeader}
                    footer={historyQuery && <PageFooter query={historyQuery} />}
                    empty={emptyState}
                    onRefresh={scheduler.refresh}
                    onEndReached={historyQuery?.loadMore}
                />
            </CacheState>
        </Screen>
    );
};

export default RecordListFrame;
