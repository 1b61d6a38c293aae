import { useState } from "react";
import { useAttentionItems, useAttentionSummary, useSaveReview } from "../../Api/attention";
import AppText from "../../Components/AppText";
import CardList from "../../Components/CardList";
import EmptyState from "../../Components/EmptyState";
import IconButton from "../../Components/IconButton";
import ListRow from "../../Components/ListRow";
import OfflineBanner from "../../Components/OfflineBanner";
import QueryState from "../../Components/QueryState";
import Screen from "../../Components/Screen";
import SegmentedControl from "../../Components/SegmentedControl";
import useErrorToast from "../../Components/useErrorToast";
import useOverlay from "../../Components/useOverlay";
import { ATTENTION_KINDS, describeMeasurement } from "../../Config/attentionKinds";
import { formatDate, formatNumber, joinDetails } from "../../Config/formatters";
import { useIsOnline } from "../../Stores/useSyncStatus";
import EvidenceSheet from "./EvidenceSheet";

const getItemKey = ({ kind, recordId }) => `${kind}/${recordId}`;

const AttentionRow = ({ item, onOpen, onToggleReview }) => {
    const isOnline = useIsOnline();
    const { title, icon, tone } = ATTENTION_KINDS[item.kind];
    const overline = joinDetails(item.userName, formatDate(item.date));

    return (
        <ListRow
            icon={icon}
            tone={tone}
            overline={overline}
            title={title}
            subtitle={joinDetails(item.customerName, describeMeasurement(item))}
            onPress={onOpen}
            action={
                !item.reviewedAt && (
                    <IconButton
                        icon="check"
                        color="primary"
                        label={`Mark reviewed: ${title}, ${overline}`}
                        isDisabled={!isOnline}
                        onPress={onToggleReview}
                    />
                )
            }
        >
            {item.reason && (
                <AppText variant="caption" numberOfLines={2}>{`“${item.reason}”`}</AppText>
            )}
        </ListRow>
    );
};

const EmptyList = ({ isReviewed }) =>
    isReviewed ? (
        <EmptyState icon="archive" title="Nothing has been reviewed yet" />
    ) : (
        <EmptyState
            icon="check-circle"
            tone="success"
            title="Nothing needs your attention"
            message="Off-site check-ins, missing reports and other exceptions appear here."
        />
    );

const AttentionScreen = () => {
    const [isReviewed, setIsReviewed] = useState(false);
    const [openItem, setOpenItem] = useState(null);
    const query = useAttentionItems(isReviewed);
    const summaryQuery = useAttentionSummary();
    const saveReview = useSaveReview();
    const withErrorToast = useErrorToast();
    const { showToast } = useOverlay();
    const openCount = summaryQuery.data?.totalCount;
    const tabs = [
        { value: false, label: openCount ? `To review (${formatNumber(openCount)})` : "To review" },
        { value: true, label: "Reviewed" },
    ];

    const toggleReview = withErrorToast(async item => {
        await saveReview(item, !item.reviewedAt);
        setOpenItem(null);
        showToast(item.reviewedAt ? "Moved back to To review" : "Marked reviewed");
    });

    return (
        <Screen
            title="Needs attention"
            subtitle="Last 30 days"
            header={
                <SegmentedControl
                    label="Status"
                    options={tabs}
                    value={isReviewed}
                    onChange={setIsReviewed}
                />
            }
            banner={<OfflineBanner query={query} />}
            isScrollable={false}
        >
            <QueryState query={query} isPadded>
                {items => (
                    <CardList
                        data={items}
                        keyExtractor={getItemKey}
                        renderItem={({ item }) => (
                            <AttentionRow
                                item={item}
                                onOpen={() => setOpenItem(item)}
                                onToggleReview={() => toggleReview(item)}
                            />
                        )}
                        empty={<EmptyList isReviewed={isReviewed} />}
                        onRefresh={() => Promise.all([query.refetch(), summaryQuery.refetch()])}
                        onEndReached={query.loadMore}
                    />
                )}
            </QueryState>
            {openItem && (
                <EvidenceSheet
                    item={openItem}
                    onToggleReview={() => toggleReview(openItem)}
                    onClose={() => setOpenItem(null)}
                />
            )}
        </Screen>
    );
};

export default AttentionScreen;
