import Banner from "../Banner";
import Button from "../Button";
import OfflineBanner from "../OfflineBanner";
import Screen from "../Screen";

/** Frames the fields of `form`, the result of `useRecordForm`. */
const RecordFormFrame = ({ form, children }) => (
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

export default RecordFormFrame;
