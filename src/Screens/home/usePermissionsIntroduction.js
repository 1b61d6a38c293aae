import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { isAdmin } from "../../Config/roles";
import { findMissingDutyPermission } from "../../Services/field/duty";
import { useAccount } from "../../Stores/ServicesContext";

const INTRODUCTION_KEY = "hasSeenPermissions";

/** Opens the Permissions screen once after sign-in, if field staff lack a permission for duty. */
const usePermissionsIntroduction = () => {
    const { drafts, platform, records } = useAccount();
    const navigation = useNavigation();

    useEffect(() => {
        const introducePermissions = async () => {
            if (await findMissingDutyPermission(platform.permissions)) {
                navigation.navigate("Permissions");
                await drafts.save(INTRODUCTION_KEY, true);
            }
        };
        if (!isAdmin(records.getProfile().user) && !drafts.get(INTRODUCTION_KEY)) {
            // Start day checks the permissions again, so a failure here costs nothing.
            introducePermissions().catch(() => {});
        }
    }, [drafts, navigation, platform, records]);
};

export default usePermissionsIntroduction;
