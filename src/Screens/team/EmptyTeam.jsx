import { useNavigation } from "@react-navigation/native";
import EmptyState from "../../Components/EmptyState";
import { ADMIN_ROLES } from "../../Config/roles";
import { useProfile } from "../../Stores/useRecords";

const EmptyTeam = () => {
    const navigation = useNavigation();
    const isAdmin = ADMIN_ROLES.includes(useProfile().user.role);

    return (
        <EmptyState
            icon="users"
            title="Nobody reports to you yet"
            message={!isAdmin && "Ask your administrator to make you your executives' supervisor."}
            action={
                isAdmin && { label: "Add users", onPress: () => navigation.navigate("AdminUsers") }
            }
        />
    );
};

export default EmptyTeam;
