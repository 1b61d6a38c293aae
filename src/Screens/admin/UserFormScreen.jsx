import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTeamSize } from "../../Api/administration";
import Card from "../../Components/Card";
import ChoiceField from "../../Components/ChoiceField";
import SelectField from "../../Components/SelectField";
import TextField from "../../Components/TextField";
import { MAX_EMAIL_LENGTH } from "../../Config/constants";
import { ROLE_LABELS, toOptions } from "../../Config/labels";
import { createUserSchema, needsSuccessor, toUserValues } from "../../Domain/forms/userForm";
import { useProfile } from "../../Stores/useRecords";
import AdminFormFrame from "./AdminFormFrame";
import { CodeField, NameField } from "./IdentityFields";
import LoginDetailsSheet from "./LoginDetailsSheet";
import RecordLoader from "./RecordLoader";
import { RESOURCES } from "./resources";
import SuccessorField from "./SuccessorField";
import SupervisorField from "./SupervisorField";
import useAdminForm from "./useAdminForm";
import UserAccessCard from "./UserAccessCard";
import { useTreeOptions } from "./useTree";

const ROLE_OPTIONS = toOptions(ROLE_LABELS);
const ROLE_HINTS = {
    SE: "Visits customers and takes orders.",
    HEAD: "Also plans, follows and approves leave for their team.",
    ADMIN: "Sees everything, and manages users, customers and items.",
};

const UserForm = ({ user }) => {
    const navigation = useNavigation();
    const isOwnAccount = useProfile().user.id === user?.id;
    const territoryOptions = useTreeOptions("territories");
    const teamSize = useTeamSize(user?.id).data ?? 0;
    const [createdUser, setCreatedUser] = useState(null);
    const { control, submitForm } = useAdminForm({
        resource: RESOURCES.users,
        record: user,
        schema: createUserSchema(teamSize),
        initialValues: toUserValues(user),
        onCreated: setCreatedUser,
    });
    const role = useWatch({ control, name: "role" });

    const closeForm = () => {
        setCreatedUser(null);
        navigation.goBack();
    };

    return (
        <AdminFormFrame noun="user" record={user} onSubmit={submitForm}>
            <Card>
                <NameField control={control} />
                <CodeField control={control} name="employeeCode" label="Employee ID" />
                <TextField
                    isOptional
                    control={control}
                    name="email"
                    label="E-mail"
                    inputMode="email"
                    autoCapitalize="none"
                    autoCorrect={false}
                    maxLength={MAX_EMAIL_LENGTH}
                />
            </Card>
            <Card>
                <ChoiceField
                    control={control}
                    name="role"
                    label="Role"
                    options={ROLE_OPTIONS}
                    hint={ROLE_HINTS[role]}
                />
                {needsSuccessor(role, teamSize) && (
                    <SuccessorField {...{ control, user, teamSize }} />
                )}
                <SupervisorField
                    isOptional
                    control={control}
                    name="supervisorId"
                    label="Reports to"
                    placeholder="Nobody"
                    excludedUserId={user?.id}
                />
                <SelectField
                    isOptional
                    isMultiple
                    control={control}
                    name="territoryIds"
                    label="Territories"
                    placeholder="None"
                    hint={role === "SE" && "An executive sees only these territories' customers."}
                    options={territoryOptions}
                    searchPlaceholder="Search territories"
                    emptyMessage="Add a territory first."
                />
            </Card>
            {user && !isOwnAccount && <UserAccessCard user={user} />}
            {createdUser && (
                <LoginDetailsSheet title="Login created" user={createdUser} onClose={closeForm} />
            )}
        </AdminFormFrame>
    );
};

const UserFormScreen = () => (
    <RecordLoader resource={RESOURCES.users}>{user => <UserForm user={user} />}</RecordLoader>
);

export default UserFormScreen;
