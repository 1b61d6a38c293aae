import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useSaveRecord, useTeamSize } from "../../Api/administration";
import AppText from "../../Components/AppText";
import Banner from "../../Components/Banner";
import BottomSheet from "../../Components/BottomSheet";
import Button from "../../Components/Button";
import QueryState from "../../Components/QueryState";
import useErrorToast from "../../Components/useErrorToast";
import useOverlay from "../../Components/useOverlay";
import { createDisablingSchema } from "../../Domain/forms/userForm";
import { ADMIN_MESSAGES } from "./adminMessages";
import SuccessorField from "./SuccessorField";

const DisableUserSheet = ({ user, onClose }) => {
    const { showToast } = useOverlay();
    const withErrorToast = useErrorToast(ADMIN_MESSAGES);
    const saveUser = useSaveRecord("users");
    const teamSizeQuery = useTeamSize(user.id);
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(createDisablingSchema(teamSizeQuery.data)),
        defaultValues: { successorId: null },
    });

    const disableUser = withErrorToast(async ({ successorId }) => {
        await saveUser(user.id, { active: false, successorId: successorId ?? undefined });
        onClose();
        showToast(`${user.name} is disabled`);
    });

    return (
        <BottomSheet
            title="Disable this account?"
            subtitle={user.name}
            onClose={onClose}
            footer={
                <Button
                    variant="danger"
                    label="Disable"
                    isDisabled={teamSizeQuery.data === undefined}
                    onPress={handleSubmit(disableUser)}
                />
            }
        >
            <AppText color="textSecondary">
                They will be signed out. Their visits, orders and reports are kept.
            </AppText>
            <Banner
                tone="warning"
                message="Unsent work on their phone will wait there until you enable the account again."
            />
            <QueryState query={teamSizeQuery} skeleton="card">
                {teamSize => teamSize > 0 && <SuccessorField {...{ control, user, teamSize }} />}
            </QueryState>
        </BottomSheet>
    );
};

export default DisableUserSheet;
