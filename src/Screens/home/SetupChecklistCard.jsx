import { useNavigation } from "@react-navigation/native";
import Card from "../../Components/Card";
import TimelineRow from "../../Components/TimelineRow";
import { useIsCached, useRecords } from "../../Stores/useRecords";

const STEPS = [
    {
        collection: "territories",
        title: "Create territories",
        hint: "The areas that your team covers",
        route: "AdminTerritories",
    },
    {
        collection: "customers",
        title: "Add your customers",
        hint: "One by one, or from a spreadsheet",
        route: "AdminCustomers",
    },
    {
        collection: "items",
        title: "Add what you sell",
        hint: "Items, with their categories and prices",
        route: "AdminItems",
    },
    {
        collection: "teamMembers",
        title: "Give your team logins",
        hint: "Heads first, then their executives",
        route: "AdminUsers",
    },
];

/** Leads an administrator through an empty company. Renders nothing once every step is done. */
const SetupChecklistCard = () => {
    const navigation = useNavigation();
    const isCached = useIsCached("items");
    const collections = {
        territories: useRecords("territories"),
        customers: useRecords("customers"),
        items: useRecords("items"),
        teamMembers: useRecords("teamMembers"),
    };
    const isDone = step => collections[step.collection].length > 0;
    const nextStep = STEPS.find(step => !isDone(step));

    if (!isCached || !nextStep) {
        return null;
    }
    return (
        <Card
            variant="rows"
            title="Set up your company"
            trailing={`${STEPS.filter(isDone).length} of ${STEPS.length} done`}
        >
            {STEPS.map((step, index) => (
                <TimelineRow
                    key={step.route}
                    marker={index + 1}
                    title={step.title}
                    subtitle={isDone(step) ? "Done" : step.hint}
                    {...(isDone(step) && { icon: "check", tone: "success" })}
                    {...(step === nextStep && { isFilled: true, tone: "primary" })}
                    isFirst={index === 0}
                    isLast={index === STEPS.length - 1}
                    hasChevron
                    onPress={() => navigation.navigate(step.route)}
                />
            ))}
        </Card>
    );
};

export default SetupChecklistCard;
