import { formatCount } from "../../Config/formatters";
import SupervisorField from "./SupervisorField";

const SuccessorField = ({ control, user, teamSize }) => (
    <SupervisorField
        control={control}
        name="successorId"
        label="Who takes over the team?"
        hint={`${formatCount(teamSize, "person reports", "people report")} to ${user.name}. Their pending leave requests move too.`}
        excludedUserId={user.id}
    />
);

export default SuccessorField;
