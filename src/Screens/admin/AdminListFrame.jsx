import { useNavigation } from "@react-navigation/native";
import Button from "../../Components/Button";
import OfflineBanner from "../../Components/OfflineBanner";
import Screen from "../../Components/Screen";
import SearchField from "../../Components/SearchField";
import { MAX_NAME_LENGTH } from "../../Config/constants";
import { useIsOnline } from "../../Stores/useSyncStatus";

/** The header, search box and Add button of the list of `resource`, an entry of `RESOURCES`. */
const AdminListFrame = ({ resource, search, onSearchChange, query, children }) => {
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const createTransferAction = (route, icon) => ({
        icon,
        label: `${route} ${resource.name}`,
        onPress: () => navigation.navigate(route, { kind: resource.name }),
    });
    const transferActions = [
        createTransferAction("Import", "upload"),
        createTransferAction("Export", "download"),
    ];

    return (
        <Screen
            title={resource.title}
            isScrollable={false}
            actions={resource.isTransferable ? transferActions : []}
            header={
                <SearchField
                    placeholder={resource.searchPlaceholder}
                    value={search}
                    onChangeText={text => onSearchChange(text.slice(0, MAX_NAME_LENGTH))}
                />
            }
            banner={<OfflineBanner query={query} />}
            footer={
                <Button
                    icon="plus"
                    label={`Add ${resource.noun}`}
                    isDisabled={!isOnline}
                    onPress={() => navigation.navigate(resource.formRoute)}
                />
            }
        >
            {children}
        </Screen>
    );
};

export default AdminListFrame;
