import { useNavigation } from "@react-navigation/native";
import EmptyState from "../../Components/EmptyState";

const AdminListEmptyState = ({ resource, isFiltered, onClearFilters }) => {
    const navigation = useNavigation();
    const importAction = {
        icon: "upload",
        label: "Import a spreadsheet",
        variant: "outline",
        onPress: () => navigation.navigate("Import", { kind: resource.name }),
    };

    return isFiltered ? (
        <EmptyState
            icon="search"
            title={`No ${resource.name} match`}
            message="Try a different search, or show them all."
            action={{ label: "Show all", variant: "outline", onPress: onClearFilters }}
        />
    ) : (
        <EmptyState
            icon={resource.icon}
            title={`No ${resource.name} yet`}
            message={resource.emptyMessage}
            action={resource.isTransferable ? importAction : undefined}
        />
    );
};

export default AdminListEmptyState;
