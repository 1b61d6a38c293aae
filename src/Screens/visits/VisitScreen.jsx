import { useState } from "react";
import MissingCustomerScreen from "../../Components/customers/MissingCustomerScreen";
import EmptyState from "../../Components/EmptyState";
import Screen from "../../Components/Screen";
import useOverlay from "../../Components/useOverlay";
import { useOpenVisit } from "../../Stores/useDuty";
import { useRecord } from "../../Stores/useRecords";
import CheckInStep from "./CheckInStep";
import OpenVisit from "./OpenVisit";

/**
 * Checks in at `customerId` unless its visit is open already, and then shows the visit.
 * `repeatedLines` are the lines of an earlier order to offer in place of the usual order.
 */
const VisitScreen = ({ navigation, route }) => {
    const { customerId, stopId, repeatedLines } = route.params;
    const { showToast } = useOverlay();
    const customer = useRecord("customers", customerId);
    const openVisit = useOpenVisit();
    const isOpen = openVisit?.customerId === customerId;

    // Once its visit has been open, this screen never checks in again.
    const [visitedName, setVisitedName] = useState(null);
    if (isOpen && visitedName === null) {
        setVisitedName(openVisit.customerName);
    }

    const leaveVisit = () => {
        showToast(`Checked out of ${visitedName}`);
        navigation.goBack();
    };

    if (isOpen) {
        return (
            <OpenVisit
                visit={openVisit}
                // A customer that was reassigned during the visit is no longer in the cache.
                customer={customer ?? { id: customerId, name: openVisit.customerName }}
                repeatedLines={repeatedLines}
                onCheckedOut={leaveVisit}
            />
        );
    }
    if (visitedName !== null) {
        return (
            <Screen title={visitedName}>
                <EmptyState icon="check-circle" tone="success" title="This visit has ended" />
            </Screen>
        );
    }
    return customer ? (
        <CheckInStep customer={customer} stopId={stopId} />
    ) : (
        <MissingCustomerScreen />
    );
};

export default VisitScreen;
