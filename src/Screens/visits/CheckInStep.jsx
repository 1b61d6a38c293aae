import { useNavigation } from "@react-navigation/native";
import Button from "../../Components/Button";
import useCustomerSubtitle from "../../Components/customers/useCustomerSubtitle";
import useStartDay from "../../Components/duty/useStartDay";
import EmptyState from "../../Components/EmptyState";
import Screen from "../../Components/Screen";
import { useActiveSession, useOpenVisit } from "../../Stores/useDuty";
import AutomaticCheckIn from "./AutomaticCheckIn";
import CheckOutButton from "./CheckOutButton";

/** Clears whatever stands before a check-in: being off duty, or another open visit. */
const CheckInStep = ({ customer, stopId }) => {
    const navigation = useNavigation();
    const isOnDuty = useActiveSession() !== null;
    const otherVisit = useOpenVisit();
    const startDay = useStartDay();
    const screenProps = { title: customer.name, subtitle: useCustomerSubtitle(customer) };

    if (!isOnDuty) {
        return (
            <Screen
                {...screenProps}
                footer={<Button label="Start day and check in" onPress={startDay} />}
            >
                <EmptyState
                    icon="sunrise"
                    title="Start your day first"
                    message="Visits are recorded while you're on duty."
                />
            </Screen>
        );
    }
    if (otherVisit) {
        const returnToVisit = () =>
            navigation.replace("Visit", { customerId: otherVisit.customerId });
        return (
            <Screen
                {...screenProps}
                footer={
                    <>
                        <CheckOutButton visit={otherVisit} label="Check out and start here" />
                        <Button
                            variant="text"
                            label="Go to the open visit"
                            onPress={returnToVisit}
                        />
                    </>
                }
            >
                <EmptyState
                    icon="shopping-bag"
                    tone="warning"
                    title={`You're still checked in at ${otherVisit.customerName}`}
                    message="Only one visit can be open at a time."
                />
            </Screen>
        );
    }
    return <AutomaticCheckIn customer={customer} stopId={stopId} {...screenProps} />;
};

export default CheckInStep;
