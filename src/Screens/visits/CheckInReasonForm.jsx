import { useState } from "react";
import Banner from "../../Components/Banner";
import Button from "../../Components/Button";
import ButtonRow from "../../Components/ButtonRow";
import CustomerPinMap from "../../Components/customers/CustomerPinMap";
import ReasonSheet from "../../Components/ReasonSheet";
import Screen from "../../Components/Screen";
import { formatDistance } from "../../Config/formatters";
import { findDistanceM } from "../../Domain/geo";

const OFF_SITE_REASONS = [
    "The pin is wrong",
    "Met the owner elsewhere",
    "Order by phone",
    "Weak GPS",
];
const NO_POSITION_REASONS = ["No GPS indoors", "Location isn't working"];

/** Explains why a check-in needs a reason, and asks for it. `position` is null without a fix. */
const CheckInReasonForm = ({ customer, position, onSubmit, onRetry, ...screenProps }) => {
    const [isAskingReason, setIsAskingReason] = useState(false);
    const problem = position
        ? `You're ${formatDistance(findDistanceM(position, customer))} from the shop`
        : "We couldn't find your position";

    return (
        <Screen
            {...screenProps}
            footer={
                <ButtonRow>
                    <Button variant="outline" label="Try again" onPress={onRetry} />
                    <Button label="Give a reason" onPress={() => setIsAskingReason(true)} />
                </ButtonRow>
            }
        >
            <Banner
                tone="warning"
                icon="map-pin"
                title={problem}
                message={`${position ? "Move closer" : "Step outside"} and try again, or check in here with a reason that your head will see.`}
            />
            <CustomerPinMap customer={customer} position={position} />
            <ReasonSheet
                isVisible={isAskingReason}
                title="Why check in here?"
                subtitle={problem}
                reasons={position ? OFF_SITE_REASONS : NO_POSITION_REASONS}
                submitLabel="Check in"
                onSubmit={onSubmit}
                onClose={() => setIsAskingReason(false)}
            />
        </Screen>
    );
};

export default CheckInReasonForm;
