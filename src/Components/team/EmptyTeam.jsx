import { useNavigation } from "@react-navigation/native";
import { isAdmin } from "../../Config/roles";
import { useProfile } from "../../Stores/useRecords";
import EmptyState from "../EmptyState";

const EmptyTeam = () => {
    const navigation = useNavigation();
    const { user } = useProfile();

    return (
        <EmptyState
            icon="users"
            title="Nobody reports to you yet"
            message={
                !isAdmin(user) && "Ask your administrator to make you your executives' supervisor."
            }
            action={
                isAdmin(user) && {
                    label: "Add users",
                    onPress: () => navigation.navigate("AdminUsers"),
                }
            }
        />
    );
};

export default EmptyTeam;
