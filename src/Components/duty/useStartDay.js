import { useNavigation } from "@react-navigation/native";
import { getErrorMessage } from "../../Config/errorMessages";
import { useAccount } from "../../Stores/ServicesContext";
import useOverlay from "../useOverlay";

/** Returns `startDay()`, which resolves with whether duty started, and otherwise shows the remedy. */
const useStartDay = () => {
    const { duty, platform } = useAccount();
    const navigation = useNavigation();
    const { confirmAction, showToast } = useOverlay();

    const startDay = async () => {
        try {
            await duty.startDay();
            showToast("Your day has started");
            return true;
        } catch (error) {
            return showRemedy(error);
        }
    };

    const showRemedy = async error => {
        const prompt = { title: "Your day can't start yet", message: getErrorMessage(error) };
        if (error.code === "permission_required") {
            navigation.navigate("Permissions", { isStartingDay: true });
        } else if (error.code === "location_disabled") {
            if (await confirmAction({ ...prompt, confirmLabel: "Open settings" })) {
                await platform.permissions.openLocationSettings();
            }
        } else if (await confirmAction({ ...prompt, confirmLabel: "Try again" })) {
            return startDay();
        }
        return false;
    };

    return startDay;
};

export default useStartDay;
