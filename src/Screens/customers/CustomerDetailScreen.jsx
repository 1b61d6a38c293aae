import Banner from "../../Components/Banner";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import CustomerPinMap from "../../Components/customers/CustomerPinMap";
import MissingCustomerScreen from "../../Components/customers/MissingCustomerScreen";
import useCustomerContact from "../../Components/customers/useCustomerContact";
import useCustomerSubtitle from "../../Components/customers/useCustomerSubtitle";
import DetailRow from "../../Components/DetailRow";
import OfflineBanner from "../../Components/OfflineBanner";
import Screen from "../../Components/Screen";
import UploadChip from "../../Components/UploadChip";
import { formatCoordinates, joinDetails } from "../../Config/formatters";
import { hasCoordinates } from "../../Domain/geo";
import { useOpenVisit } from "../../Stores/useDuty";
import { useRecord } from "../../Stores/useRecords";
import { useRefreshAll } from "../../Stores/useSyncStatus";
import CustomerHistory from "./CustomerHistory";

const describePin = customer =>
    hasCoordinates(customer)
        ? joinDetails(formatCoordinates(customer), customer.isPinFromField && "set in the field")
        : "Set at the first check-in";

const CustomerDetail = ({ customer, navigation }) => {
    const refreshAll = useRefreshAll();
    const { callCustomer, openDirections } = useCustomerContact(customer);
    const isInVisit = useOpenVisit()?.customerId === customer.id;
    const openVisit = () =>
        navigation.navigate("Visit", { customerId: customer.id }, { pop: isInVisit });

    return (
        <Screen
            title={customer.name}
            subtitle={useCustomerSubtitle(customer)}
            actions={[
                callCustomer && { icon: "phone", label: "Call", onPress: callCustomer },
                openDirections && {
                    icon: "navigation",
                    label: "Open in Maps",
                    onPress: openDirections,
                },
            ]}
            banner={<OfflineBanner />}
            onRefresh={refreshAll}
            footer={
                (customer.active || isInVisit) && (
                    <Button
                        icon="map-pin"
                        label={isInVisit ? "Continue visit" : "Check in"}
                        onPress={openVisit}
                    />
                )
            }
        >
            {!customer.active && (
                <Banner tone="warning" message="This customer is no longer active." />
            )}
            <CustomerPinMap customer={customer} />
            <Card title="Contact" trailing={<UploadChip uploadStatus={customer.uploadStatus} />}>
                {customer.code && <DetailRow label="Code" value={customer.code} />}
                <DetailRow label="Phone" value={customer.phone ?? "Not recorded"} />
                <DetailRow label="Address" value={customer.address ?? "Not recorded"} />
                <DetailRow label="Pin" value={describePin(customer)} />
            </Card>
            <CustomerHistory customer={customer} />
        </Screen>
    );
};

const CustomerDetailScreen = ({ navigation, route }) => {
    const customer = useRecord("customers", route.params.customerId);
    return customer ? (
        <CustomerDetail customer={customer} navigation={navigation} />
    ) : (
        <MissingCustomerScreen />
    );
};

export default CustomerDetailScreen;
