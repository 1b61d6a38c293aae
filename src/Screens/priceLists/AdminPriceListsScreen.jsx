import { usePriceLists, useWithdrawPriceList } from "../../Api/priceLists";
import Button from "../../Components/Button";
import CardList from "../../Components/CardList";
import ChipRow from "../../Components/ChipRow";
import EmptyState from "../../Components/EmptyState";
import IconButton from "../../Components/IconButton";
import ListRow from "../../Components/ListRow";
import OfflineBanner from "../../Components/OfflineBanner";
import PageFooter from "../../Components/PageFooter";
import QueryState from "../../Components/QueryState";
import Screen from "../../Components/Screen";
import StatusChip from "../../Components/StatusChip";
import useErrorToast from "../../Components/useErrorToast";
import useOverlay from "../../Components/useOverlay";
import { formatDate } from "../../Config/formatters";
import { getPriceListStatus } from "../../Domain/priceLists";
import { useToday } from "../../Stores/useNow";
import { useIsOnline } from "../../Stores/useSyncStatus";

const STATUS_CHIPS = {
    IN_FORCE: { label: "In force", tone: "success" },
    SCHEDULED: { label: "Scheduled", tone: "primary" },
    REPLACED: { label: "Replaced", tone: "neutral" },
};
const WITHDRAWAL_ERROR_MESSAGES = {
    price_list_in_force: "This list is already in force. Upload a new one to replace it.",
};

const AdminPriceListsScreen = ({ navigation }) => {
    const query = usePriceLists();
    const withdrawPriceList = useWithdrawPriceList();
    const withErrorToast = useErrorToast(WITHDRAWAL_ERROR_MESSAGES);
    const { confirmAction, showToast } = useOverlay();
    const isOnline = useIsOnline();
    const today = useToday();

    const confirmWithdrawal = withErrorToast(async ({ id, version, effectiveFrom }) => {
        const isConfirmed = await confirmAction({
            title: `Withdraw ${version}?`,
            message: `It won't take over on ${formatDate(effectiveFrom)}.`,
            confirmLabel: "Withdraw",
            isDestructive: true,
        });
        if (isConfirmed) {
            await withdrawPriceList(id);
            showToast("Price list withdrawn");
        }
    });

    const renderPriceList = ({ item }) => (
        <ListRow
            icon="file-text"
            tone="cyan"
            title={item.version}
            subtitle={`From ${formatDate(item.effectiveFrom)}`}
            action={
                item.effectiveFrom > today && (
                    <IconButton
                        icon="trash-2"
                        label={`Withdraw ${item.version}`}
                        isDisabled={!isOnline}
                        onPress={() => confirmWithdrawal(item)}
                    />
                )
            }
        >
            <ChipRow>
                <StatusChip {...STATUS_CHIPS[getPriceListStatus(item, query.data, today)]} />
            </ChipRow>
        </ListRow>
    );

    return (
        <Screen
            title="Price lists"
            isScrollable={false}
            banner={<OfflineBanner query={query} />}
            footer={
                <Button
                    label="Upload price list"
                    icon="upload"
                    isDisabled={!isOnline}
                    onPress={() => navigation.navigate("AdminPriceListForm")}
                />
            }
        >
            <QueryState query={query} isPadded>
                {priceLists => (
                    <CardList
                        data={priceLists}
                        renderItem={renderPriceList}
                        footer={<PageFooter query={query} />}
                        empty={
                            <EmptyState
                                icon="file-text"
                                tone="cyan"
                                title="No price list yet"
                                message="Upload a PDF for your team to share with customers."
                            />
                        }
                        onRefresh={query.refetch}
                        onEndReached={query.loadMore}
                    />
                )}
            </QueryState>
        </Screen>
    );
};

export default AdminPriceListsScreen;
