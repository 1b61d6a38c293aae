import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import BottomSheet from "../../Components/BottomSheet";
import useCustomerContact from "../../Components/customers/useCustomerContact";
import ListRow from "../../Components/ListRow";
import ReasonSheet from "../../Components/ReasonSheet";
import useErrorToast from "../../Components/useErrorToast";
import useOverlay from "../../Components/useOverlay";
import { useAccount } from "../../Stores/ServicesContext";

const SKIP_REASONS = ["Shop closed today", "Owner away", "Ordered by phone", "Out of time"];

const StopOptionsSheet = ({ stop, onClose }) => {
    const { customer } = stop;
    const { visits } = useAccount();
    const navigation = useNavigation();
    const { showToast } = useOverlay();
    const withErrorToast = useErrorToast();
    const { callCustomer, openDirections } = useCustomerContact(customer);
    const [isSkipping, setIsSkipping] = useState(false);

    const skipStop = withErrorToast(async reason => {
        await visits.skipStop({ stop, customer, reason });
        onClose();
        showToast("Stop skipped");
    });

    const openCustomer = () => {
        onClose();
        navigation.navigate("CustomerDetail", { customerId: customer.id });
    };

    // The reason replaces the options, because iOS cannot dismiss two nested sheets at once.
    if (isSkipping) {
        return (
            <ReasonSheet
                title="Why are you skipping it?"
                subtitle={customer.name}
                reasons={SKIP_REASONS}
                submitLabel="Skip stop"
                onSubmit={skipStop}
                onClose={() => setIsSkipping(false)}
            />
        );
    }

    return (
        <BottomSheet title={customer.name} subtitle={customer.address} onClose={onClose}>
            <View>
                <ListRow icon="user" tone="green" title="Customer details" onPress={openCustomer} />
                {openDirections && (
                    <ListRow
                        icon="navigation"
                        tone="blue"
                        title="Open in Maps"
                        onPress={openDirections}
                    />
                )}
                {callCustomer && (
                    <ListRow icon="phone" tone="cyan" title="Call" onPress={callCustomer} />
                )}
                <ListRow
                    icon="skip-forward"
                    tone="amber"
                    title="Skip this stop"
                    onPress={() => setIsSkipping(true)}
                />
            </View>
        </BottomSheet>
    );
};

export default StopOptionsSheet;
