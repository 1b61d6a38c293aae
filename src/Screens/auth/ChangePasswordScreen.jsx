import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useChangePassword } from "../../Api/password";
import Banner from "../../Components/Banner";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import OfflineBanner from "../../Components/OfflineBanner";
import Screen from "../../Components/Screen";
import TextField from "../../Components/TextField";
import useErrorToast from "../../Components/useErrorToast";
import useOverlay from "../../Components/useOverlay";
import useUnsavedChangesGuard from "../../Components/useUnsavedChangesGuard";
import { MIN_PASSWORD_LENGTH } from "../../Config/constants";
import { getErrorMessage } from "../../Config/errorMessages";
import { PASSWORD_SCHEMA } from "../../Domain/forms/accountForms";
import { closeScreen } from "../../Routes/closeScreen";
import { useIsOnline } from "../../Stores/useSyncStatus";

const ChangePasswordScreen = ({ navigation }) => {
    const changePassword = useChangePassword();
    const isOnline = useIsOnline();
    const withErrorToast = useErrorToast();
    const { showToast } = useOverlay();
    const { control, handleSubmit, formState, setError } = useForm({
        resolver: zodResolver(PASSWORD_SCHEMA),
        defaultValues: { currentPassword: "", newPassword: "", repeatedPassword: "" },
    });
    const disableGuard = useUnsavedChangesGuard(formState.isDirty);

    const savePassword = async ({ currentPassword, newPassword }) => {
        try {
            await changePassword({ currentPassword, newPassword });
        } catch (error) {
            if (error.code !== "wrong_password") {
                throw error;
            }
            setError("currentPassword", { message: getErrorMessage(error) });
            return;
        }
        showToast("Password changed");
        disableGuard();
        closeScreen(navigation);
    };

    return (
        <Screen
            title="Change password"
            banner={<OfflineBanner message="You're offline. Connect to change your password." />}
            footer={
                <Button
                    label="Save password"
                    isDisabled={!isOnline}
                    onPress={handleSubmit(withErrorToast(savePassword))}
                />
            }
        >
            <Card>
                <TextField
                    isPassword
                    control={control}
                    name="currentPassword"
                    label="Current password"
                    autoComplete="current-password"
                />
                <TextField
                    isPassword
                    control={control}
                    name="newPassword"
                    label="New password"
                    hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
                    autoComplete="new-password"
                />
                <TextField
                    isPassword
                    control={control}
                    name="repeatedPassword"
                    label="Repeat new password"
                    autoComplete="new-password"
                />
            </Card>
            <Banner icon="shield" message="Any other phone that uses your login is signed out." />
        </Screen>
    );
};

export default ChangePasswordScreen;
