import { useState } from "react";
import { useCustomerHistoryQuery } from "../../Api/orders";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import VisitRow from "../../Components/customers/VisitRow";
import EmptyState from "../../Components/EmptyState";
import LoadState from "../../Components/LoadState";
import OrderRow from "../../Components/orders/OrderRow";
import SegmentedControl from "../../Components/SegmentedControl";
import { useCustomerHistory } from "../../Stores/useCustomerHistory";
import { useProfile, useRecords } from "../../Stores/useRecords";
import { useIsOnline } from "../../Stores/useSyncStatus";

const TABS = [
    { value: "orders", label: "Orders" },
    { value: "visits", label: "Visits" },
];

const EMPTY_STATES = {
    orders: {
        icon: "shopping-bag",
        title: "No orders yet",
        message: "Check in to take the first.",
    },
    visits: { icon: "map-pin", title: "No visits yet", message: "Check in to record the first." },
};

const HistoryList = ({ name, customer }) => {
    const { user } = useProfile();
    const isOnline = useIsOnline();
    // A customer that is still in the upload queue is unknown to the server.
    const query = useCustomerHistoryQuery(name, customer.id, { enabled: !customer.uploadStatus });
    const records = useCustomerHistory(name, customer.id, query.data);
    const isOnPhone = useRecords("histories").some(({ customerId }) => customerId === customer.id);
    const getAuthor = record => (record.userId === user.id ? undefined : record.userName);

    if (records.length === 0) {
        return query.data || isOnPhone || customer.uploadStatus ? (
            <EmptyState isCompact {...EMPTY_STATES[name]} />
        ) : (
            <LoadState error={query.error} onRetry={() => query.refetch()} />
        );
    }
    return (
        <>
            <Card variant="list">
                {records.map(record =>
                    name === "orders" ? (
                        <OrderRow key={record.id} order={record} authorName={getAuthor(record)} />
                    ) : (
                        <VisitRow key={record.id} visit={record} authorName={getAuthor(record)} />
                    ),
                )}
            </Card>
            {query.hasNextPage && isOnline && (
                <Button variant="text" label="Show older" onPress={() => query.fetchNextPage()} />
            )}
        </>
    );
};

const CustomerHistory = ({ customer }) => {
    const [name, setName] = useState("orders");

    return (
        <>
            <SegmentedControl
                variant="surface"
                label="History"
                options={TABS}
                value={name}
                onChange={setName}
            />
            <HistoryList key={name} name={name} customer={customer} />
        </>
    );
};

export default CustomerHistory;
