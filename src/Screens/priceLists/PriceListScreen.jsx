import { useState } from "react";
import Banner from "../../Components/Banner";
import Button from "../../Components/Button";
import CacheState from "../../Components/CacheState";
import Card from "../../Components/Card";
import CardList from "../../Components/CardList";
import EmptyState from "../../Components/EmptyState";
import ListRow from "../../Components/ListRow";
import NoMatchState from "../../Components/NoMatchState";
import OfflineBanner from "../../Components/OfflineBanner";
import Screen from "../../Components/Screen";
import SearchField from "../../Components/SearchField";
import SectionTitle from "../../Components/SectionTitle";
import useErrorToast from "../../Components/useErrorToast";
import { formatCount, formatDate, formatMoney, joinDetails } from "../../Config/formatters";
import { parseMoney } from "../../Domain/money";
import { findNextPriceList, findPriceListInForce } from "../../Domain/priceLists";
import { sharePriceList } from "../../Services/records/priceListFiles";
import { useAccount } from "../../Stores/ServicesContext";
import { useItemSearch } from "../../Stores/useItemSearch";
import { useToday } from "../../Stores/useNow";
import { useRecords } from "../../Stores/useRecords";

const SHARE_ERROR_MESSAGES = {
    network_error: "Connect once to download this PDF. After that you can share it offline.",
};

const renderPrice = ({ item }) => (
    <ListRow
        title={item.name}
        subtitle={joinDetails(item.code, item.unit)}
        value={formatMoney(parseMoney(item.price))}
    />
);

const VersionSummary = ({ priceList, nextPriceList }) => (
    <>
        <Card variant="rows">
            <ListRow
                icon="file-text"
                tone={priceList ? "cyan" : "neutral"}
                title={priceList?.version ?? "No PDF to share yet"}
                subtitle={
                    priceList
                        ? `Effective from ${formatDate(priceList.effectiveFrom)}`
                        : "An administrator uploads it under Price lists."
                }
            />
        </Card>
        {nextPriceList && (
            <Banner
                icon="calendar"
                message={`${nextPriceList.version} takes over on ${formatDate(nextPriceList.effectiveFrom)}.`}
            />
        )}
    </>
);

const PriceListScreen = () => {
    const account = useAccount();
    const withErrorToast = useErrorToast(SHARE_ERROR_MESSAGES);
    const today = useToday();
    const priceLists = useRecords("priceLists");
    const [searchText, setSearchText] = useState("");
    const matches = useItemSearch(searchText);
    const priceList = findPriceListInForce(priceLists, today);

    const listHeader = (
        <>
            {!searchText && (
                <VersionSummary
                    priceList={priceList}
                    nextPriceList={findNextPriceList(priceLists, today)}
                />
            )}
            {matches.length > 0 && (
                <SectionTitle
                    title="Current prices"
                    trailing={formatCount(matches.length, "item")}
                />
            )}
        </>
    );
    const emptyState = searchText ? (
        <NoMatchState message="Check the spelling or try the item's code." />
    ) : (
        <EmptyState
            icon="package"
            title="No items yet"
            message="Prices appear once an administrator adds items."
        />
    );

    return (
        <Screen
            title="Price list"
            isScrollable={false}
            header={
                <SearchField
                    placeholder="Search by item name or code"
                    value={searchText}
                    onChangeText={setSearchText}
                />
            }
            banner={<OfflineBanner />}
            footer={
                priceList && (
                    <Button
                        label="Share PDF"
                        icon="share-2"
                        onPress={withErrorToast(() => sharePriceList(account, priceList))}
                    />
                )
            }
        >
            <CacheState collection="items" isPadded>
                <CardList
                    data={matches}
                    renderItem={renderPrice}
                    header={listHeader}
                    empty={emptyState}
                    onRefresh={account.scheduler.refresh}
                />
            </CacheState>
        </Screen>
    );
};

export default PriceListScreen;
