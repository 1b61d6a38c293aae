import { useMemo } from "react";
import SelectField from "../../Components/SelectField";
import { toUserOption } from "../../Config/labels";
import { isSupervisor } from "../../Config/roles";
import { useProfile, useRecords } from "../../Stores/useRecords";

/** A `SelectField` of the active heads and administrators other than `excludedUserId`. */
const SupervisorField = ({ excludedUserId, ...fieldProps }) => {
    const { user: signedInUser } = useProfile();
    const otherUsers = useRecords("teamMembers");
    const options = useMemo(
        () =>
            [signedInUser, ...otherUsers]
                .filter(user => isSupervisor(user) && user.id !== excludedUserId)
                .sort((first, second) => first.name.localeCompare(second.name))
                .map(toUserOption),
        [signedInUser, otherUsers, excludedUserId],
    );

    return (
        <SelectField
            options={options}
            searchPlaceholder="Search by name or ID"
            emptyMessage="Add an area head first."
            {...fieldProps}
        />
    );
};

export default SupervisorField;
