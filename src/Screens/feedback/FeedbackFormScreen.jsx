import Card from "../../Components/Card";
import ChoiceField from "../../Components/ChoiceField";
import TextField from "../../Components/TextField";
import { MAX_NOTES_LENGTH } from "../../Config/constants";
import { FEEDBACK_KIND_LABELS, toOptions } from "../../Config/labels";
import { feedbackSchema } from "../../Domain/fieldRecordSchemas";
import PhotoField from "../photos/PhotoField";
import CachedRecordField from "../records/CachedRecordField";
import RecordFormScreen from "../records/RecordFormScreen";
import { FEEDBACK } from "../records/recordTypes";
import useRecordForm from "../records/useRecordForm";

const KIND_OPTIONS = toOptions(FEEDBACK_KIND_LABELS);

const FeedbackFormScreen = ({ route }) => {
    const customerId = route.params?.customerId ?? null;
    const form = useRecordForm({
        type: FEEDBACK,
        schema: feedbackSchema,
        emptyValues: { customerId, itemId: null, kind: "COMPLAINT", text: "", photoUrls: [] },
    });
    const { control } = form;

    return (
        <RecordFormScreen form={form}>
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
        </RecordFormScreen>
    );
};

export default FeedbackFormScreen;
