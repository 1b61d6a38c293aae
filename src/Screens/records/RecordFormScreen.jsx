import Banner from "../../Components/Banner";
import Button from "../../Components/Button";
import OfflineBanner from "../../Components/OfflineBanner";
import Screen from "../../Components/Screen";

/** Frames the fields of `form`, the result of `useRecordForm`. */
const RecordFormScreen = ({ form, children }) => (
    <Screen
        title={form.type.createLabel}
        banner={<OfflineBanner message="You're offline. Save now and it uploads later." />}
        footer={
            <Button
                label={form.type.saveLabel}
                isDisabled={form.isBlocked}
                onPress={form.submitForm}
            />
        }
    >
        {form.isRestored && <Banner icon="edit-3" message="Your unfinished draft is back." />}
        {children}
    </Screen>
);

export default RecordFormScreen;
