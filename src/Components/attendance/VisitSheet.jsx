import { useNavigation } from "@react-navigation/native";
import {
    formatCoordinates,
    formatDistance,
    formatMoney,
    formatTime,
    joinDetails,
} from "../../Config/formatters";
import { VISIT_OUTCOME_LABELS } from "../../Config/labels";
import { isPlacedOrder, sumOrderValue } from "../../Domain/figures";
import { useRecord } from "../../Stores/useRecords";
import BottomSheet from "../BottomSheet";
import Button from "../Button";
import DetailRow from "../DetailRow";

const listDetails = visit =>
    [
        { label: "Checked in", value: formatTime(visit.checkInAt) },
        {
            label: "Checked out",
            value: visit.checkOutAt ? formatTime(visit.checkOutAt) : "Not yet",
        },
        {
            label: "Position",
            value: Number.isFinite(visit.checkInLat)
                ? formatCoordinates({ lat: visit.checkInLat, lng: visit.checkInLng })
                : "Not recorded",
        },
        {
            label: "From the shop",
            value:
                Number.isFinite(visit.distanceFromCustomerM) &&
                formatDistance(visit.distanceFromCustomerM),
        },
        {
            label: "Outcome",
            value: joinDetails(VISIT_OUTCOME_LABELS[visit.outcome], visit.outcomeReason),
        },
        {
            label: "Order value",
            value: visit.orders.some(isPlacedOrder) && formatMoney(sumOrderValue(visit.orders)),
        },
        { label: "Reason given at check-in", value: visit.offSiteReason, isStacked: true },
        { label: "Discussion", value: visit.discussion, isStacked: true },
    ].filter(({ value }) => value);

const VisitSheet = ({ visit, onClose }) => {
    const navigation = useNavigation();
    const customer = useRecord("customers", visit.customerId);

    const openCustomer = () => {
        onClose();
        navigation.navigate("CustomerDetail", { customerId: customer.id });
    };

    return (
        <BottomSheet
            title={visit.customerName}
            subtitle={`Visit ${visit.number}`}
            onClose={onClose}
            footer={
                customer && (
                    <Button variant="outline" label="Open customer" onPress={openCustomer} />
                )
            }
        >
            {listDetails(visit).map(detail => (
                <DetailRow key={detail.label} {...detail} />
            ))}
        </BottomSheet>
    );
};

export default VisitSheet;
