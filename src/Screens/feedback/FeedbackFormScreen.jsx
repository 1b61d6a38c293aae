import Card from "../../Components/Card";
import ChoiceField from "../../Components/ChoiceField";
import PhotoField from "../../Components/photos/PhotoField";
import CachedRecordField from "../../Components/records/CachedRecordField";
import RecordFormFrame from "../../Components/records/RecordFormFrame";
import { FEEDBACK } from "../../Components/records/recordTypes";
import useRecordForm from "../../Components/records/useRecordForm";
import TextField from "../../Components/TextField";
import { MAX_NOTES_LENGTH } from "../../Config/constants";
import { FEEDBACK_KIND_LABELS, toOptions } from "../../Config/labels";
import { FEEDBACK_SCHEMA } from "../../Domain/forms/fieldRecordForms";

const KIND_OPTIONS = toOptions(FEEDBACK_KIND_LABELS);

const FeedbackFormScreen = ({ route }) => {
    const customerId = route.params?.customerId ?? null;
    const form = useRecordForm({
        type: FEEDBACK,
        schema: FEEDBACK_SCHEMA,
        emptyValues: { customerId, itemId: null, kind: "COMPLAINT", text: "", photoUrls: [] },
    });
    const { control } = form;

    return (
        <RecordFormFrame form={form}>
            <Card>
                <CachedRecordField
                    control={control}
                    name="customerId"
                    label="Customer"
                    collection="customers"
                />
                <CachedRecordField
                    control={control}
                    name="itemId"
                    label="Item"
                    collection="items"
                    isOptional
                />
                <ChoiceField control={control} name="kind" label="Kind" options={KIND_OPTIONS} />
                <TextField
                    control={control}
                    name="text"
                    label="Description"
                    placeholder="What did the customer say?"
                    isMultiline
                    maxLength={MAX_NOTES_LENGTH}
                />
            </Card>
            <Card>
                <PhotoField form={form} />
            </Card>
        </RecordFormFrame>
    );
};

export default FeedbackFormScreen;
