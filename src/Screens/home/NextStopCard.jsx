import { useNavigation } from "@react-navigation/native";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import ListRow from "../../Components/ListRow";
import { formatDistance, formatTime, joinDetails } from "../../Config/formatters";
import { selectStops } from "../../Domain/beat";
import { findDistanceM } from "../../Domain/geo";
import { useActiveSession, useLastPing, useOpenVisit } from "../../Stores/useDuty";

/** The open visit, or else the next pending stop of `stops`. */
const NextStopCard = ({ stops }) => {
    const navigation = useNavigation();
    const isOnDuty = useActiveSession() !== null;
    const openVisit = useOpenVisit();
    const lastPing = useLastPing();
    const [nextStop] = selectStops(stops, "PENDING");

    const getRowProps = () => {
        if (openVisit) {
            const continueVisit = () =>
                navigation.navigate("Visit", { customerId: openVisit.customerId });
            return {
                icon: "shopping-bag",
                tone: "success",
                overline: `In a visit since ${formatTime(openVisit.checkInAt)}`,
                title: openVisit.customerName,
                action: <Button label="Continue" onPress={continueVisit} />,
            };
        }
        if (!nextStop) {
            return {
                icon: stops.length > 0 ? "check-circle" : "map",
                tone: stops.length > 0 ? "success" : "primary",
                title: stops.length > 0 ? "Today's beat is complete" : "No beat planned today",
                subtitle: "You can still visit any customer",
                onPress: () => navigation.navigate("Customers"),
            };
        }
        const { id: stopId, customer } = nextStop;
        const distanceM = findDistanceM(lastPing, customer);
        const checkIn = () => navigation.navigate("Visit", { customerId: customer.id, stopId });
        return {
            icon: "map-pin",
            tone: "primary",
            overline: joinDetails(
                "Next stop",
                distanceM !== null && `${formatDistance(distanceM)} away`,
            ),
            title: customer.name,
            onPress: () => navigation.navigate("CustomerDetail", { customerId: customer.id }),
            action: isOnDuty && <Button label="Check in" onPress={checkIn} />,
        };
    };

    return (
        <Card variant="rows">
            <ListRow {...getRowProps()} />
        </Card>
    );
};

export default NextStopCard;
