import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import AppText from "../../Components/AppText";
import BottomSheet from "../../Components/BottomSheet";
import Button from "../../Components/Button";
import ButtonRow from "../../Components/ButtonRow";
import DetailRow from "../../Components/DetailRow";
import { ATTENTION_KINDS } from "../../Config/attentionKinds";
import {
    formatCoordinates,
    formatDate,
    formatDateTime,
    formatDistance,
    formatInitials,
    formatMoney,
    formatTime,
    joinDetails,
} from "../../Config/formatters";
import { colors, radius } from "../../Config/theme";
import { parseMoney } from "../../Domain/money";
import { usePlatform } from "../../Stores/PlatformContext";
import { useRecord } from "../../Stores/useRecords";
import { useIsOnline } from "../../Stores/useSyncStatus";

const TIME_LABELS = {
    VISIT: "Checked in",
    ORDER: "Placed",
    DUTY_SESSION: "Duty started",
    CUSTOMER: "Recorded",
};

const buildMarkers = item =>
    [
        {
            id: "shop",
            lat: item.recordType === "ORDER" ? null : item.customerLat,
            lng: item.customerLng,
            kind: "pin",
            color: colors.error,
            title: "Shop's pin",
        },
        {
            id: "check-in",
            lat: item.checkInLat,
            lng: item.checkInLng,
            kind: "person",
            label: formatInitials(item.userName),
            color: colors.primary,
            title: "Check-in position",
        },
    ].filter(({ lat }) => lat !== null);

const listDetails = item =>
    [
        { label: "Customer", value: item.customerName },
        {
            label: TIME_LABELS[item.recordType],
            value: item.occurredAt && formatTime(item.occurredAt),
        },
        {
            label: "From the shop",
            value: item.distanceM !== null && formatDistance(item.distanceM),
        },
        {
            label: "Order value",
            value: item.orderTotal && formatMoney(parseMoney(item.orderTotal)),
        },
        { label: "Simulated positions", value: item.mockedPingCount },
        { label: "Reason given", value: item.reason, isStacked: true },
        {
            label: "Reviewed",
            value:
                item.reviewedAt && joinDetails(item.reviewerName, formatDateTime(item.reviewedAt)),
        },
    ].filter(({ value }) => value);

const Positions = ({ item }) => {
    const { MapView } = usePlatform();
    const markers = buildMarkers(item);

    return MapView && markers.length > 0 ? (
        <View style={styles.mapFrame}>
            <MapView
                markers={markers}
                fitKey={item.recordId}
                isInteractive={false}
                style={styles.map}
            />
        </View>
    ) : (
        markers.map(marker => (
            <DetailRow key={marker.id} label={marker.title} value={formatCoordinates(marker)} />
        ))
    );
};

/** What was recorded for one exception, with links to the day and to the order or customer. */
const EvidenceSheet = ({ item, onToggleReview, onClose }) => {
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const customer = useRecord("customers", item.customerId);
    const { title, explanation } = ATTENTION_KINDS[item.kind];
    const recordLink =
        item.recordType === "ORDER"
            ? { label: "Open order", screen: "OrderDetail", params: { orderId: item.recordId } }
            : customer && {
                  label: "Customer",
                  screen: "CustomerDetail",
                  params: { customerId: customer.id },
              };
    const links = [
        {
            label: "Full day",
            screen: "Attendance",
            params: { userId: item.userId, date: item.date },
        },
        recordLink,
    ].filter(Boolean);

    const openLink = ({ screen, params }) => {
        onClose();
        navigation.navigate(screen, params);
    };

    return (
        <BottomSheet
            title={title}
            subtitle={joinDetails(item.userName, formatDate(item.date))}
            onClose={onClose}
            footer={
                <>
                    <ButtonRow>
                        {links.map(link => (
                            <Button
                                key={link.label}
                                variant="tint"
                                label={link.label}
                                onPress={() => openLink(link)}
                            />
                        ))}
                    </ButtonRow>
                    <Button
                        label={item.reviewedAt ? "Mark not reviewed" : "Mark reviewed"}
                        variant={item.reviewedAt ? "outline" : "primary"}
                        isDisabled={!isOnline}
                        onPress={onToggleReview}
                    />
                </>
            }
        >
            <AppText color="textSecondary">{explanation}</AppText>
            <Positions item={item} />
            {listDetails(item).map(detail => (
                <DetailRow key={detail.label} {...detail} />
            ))}
        </BottomSheet>
    );
};

const styles = StyleSheet.create({
    mapFrame: { overflow: "hidden", borderRadius: radius.control },
    map: { height: 170 },
});

export default EvidenceSheet;
