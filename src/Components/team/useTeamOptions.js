import { useMemo } from "react";
import { useRecords } from "../../Stores/useRecords";

/** Returns the user's team as picker options. */
const useTeamOptions = () => {
    const members = useRecords("teamMembers");
    return useMemo(
        () =>
            members.map(({ id, name, employeeCode }) => ({
                value: id,
                label: name,
                description: employeeCode,
            })),
        [members],
    );
};

export default useTeamOptions;
