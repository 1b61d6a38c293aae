import Button from "../../Components/Button";
import OfflineBanner from "../../Components/OfflineBanner";
import Screen from "../../Components/Screen";
import { useIsOnline } from "../../Stores/useSyncStatus";

/** The header and Save button of the form for `record`, which is undefined for a new one. */
const AdminFormFrame = ({ noun, record, onSubmit, children }) => (
    <Screen
        title={`${record ? "Edit" : "New"} ${noun}`}
        subtitle={record?.name}
        banner={<OfflineBanner message="You're offline. Connect to save changes." />}
        footer={<Button label={`Save ${noun}`} isDisabled={!useIsOnline()} onPress={onSubmit} />}
    >
        {children}
    </Screen>
);

export default AdminFormFrame;
