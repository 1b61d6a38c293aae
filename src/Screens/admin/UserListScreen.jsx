import Avatar from "../../Components/Avatar";
import StatusChip from "../../Components/StatusChip";
import { joinDetails } from "../../Config/formatters";
import { ROLE_LABELS } from "../../Config/labels";
import PagedListScreen from "./PagedListScreen";
import { RESOURCES } from "./resources";

const FILTERS = [
    { label: "Executives", params: { role: "SE" } },
    { label: "Heads", params: { role: "HEAD" } },
    { label: "Administrators", params: { role: "ADMIN" } },
    { label: "Disabled", params: { active: false } },
];
const ROLE_TONES = { SE: "primary", HEAD: "violet", ADMIN: "amber" };

const findStatusChip = user => {
    if (!user.active) {
        return <StatusChip label="Disabled" tone="neutral" />;
    }
    const seesNoCustomers = user.role === "SE" && user.territoryIds.length === 0;
    return seesNoCustomers ? <StatusChip label="No territory" tone="warning" /> : null;
};

const getRowProps = user => ({
    leading: <Avatar name={user.name} tone={user.active ? ROLE_TONES[user.role] : "neutral"} />,
    subtitle: [
        joinDetails(user.employeeCode, ROLE_LABELS[user.role]),
        ...(user.supervisorName ? [`Reports to ${user.supervisorName}`] : []),
    ].join("\n"),
    trailing: findStatusChip(user),
});

const UserListScreen = () => (
    <PagedListScreen resource={RESOURCES.users} filters={FILTERS} getRowProps={getRowProps} />
);

export default UserListScreen;
