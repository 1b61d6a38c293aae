import { useState } from "react";
import { useResetPassword, useSaveRecord } from "../../Api/administration";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import StatusChip from "../../Components/StatusChip";
import useErrorToast from "../../Components/useErrorToast";
import useOverlay from "../../Components/useOverlay";
import { useIsOnline } from "../../Stores/useSyncStatus";
import DisableUserSheet from "./DisableUserSheet";
import LoginDetailsSheet from "./LoginDetailsSheet";

/** The account actions of `user`, which apply at once and are not part of the form. */
const UserAccessCard = ({ user }) => {
    const { confirmAction, showToast } = useOverlay();
    const withErrorToast = useErrorToast();
    const isDisabled = !useIsOnline();
    const saveUser = useSaveRecord("users");
    const resetPassword = useResetPassword();
    const [userWithPassword, setUserWithPassword] = useState(null);
    const [isDisabling, setIsDisabling] = useState(false);

    const confirmReset = withErrorToast(async () => {
        const isConfirmed = await confirmAction({
            title: "Reset the password?",
            message: `${user.name} will be signed out and will need the new password. Unsent work stays on their phone.`,
            confirmLabel: "Reset",
        });
        if (isConfirmed) {
            setUserWithPassword(await resetPassword(user.id));
        }
    });

    const enableUser = withErrorToast(async () => {
        await saveUser(user.id, { active: true });
        showToast(`${user.name} can sign in again`);
    });

    const status = user.active
        ? { label: "Active", tone: "success" }
        : { label: "Disabled", tone: "neutral" };

    return (
        <Card title="Account" trailing={<StatusChip {...status} />}>
            {user.active ? (
                <>
                    <Button
                        variant="tint"
                        icon="key"
                        label="Reset password"
                        isDisabled={isDisabled}
                        onPress={confirmReset}
                    />
                    <Button
                        variant="dangerTint"
                        icon="user-x"
                        label="Disable account"
                        isDisabled={isDisabled}
                        onPress={() => setIsDisabling(true)}
                    />
                </>
            ) : (
                <Button
                    variant="tint"
                    icon="user-check"
                    label="Enable account"
                    isDisabled={isDisabled}
                    onPress={enableUser}
                />
            )}
            {userWithPassword && (
                <LoginDetailsSheet
                    title="New password"
                    user={userWithPassword}
                    onClose={() => setUserWithPassword(null)}
                />
            )}
            {isDisabling && <DisableUserSheet user={user} onClose={() => setIsDisabling(false)} />}
        </Card>
    );
};

export default UserAccessCard;
