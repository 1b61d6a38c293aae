import Card from "../../Components/Card";
import ChoiceField from "../../Components/ChoiceField";
import DateField from "../../Components/DateField";
import PhotoField from "../../Components/photos/PhotoField";
import RecordFormFrame from "../../Components/records/RecordFormFrame";
import { PROMOTION } from "../../Components/records/recordTypes";
import useRecordForm from "../../Components/records/useRecordForm";
import TextField from "../../Components/TextField";
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from "../../Config/constants";
import { PROMOTION_TYPE_LABELS, toOptions } from "../../Config/labels";
import { PROMOTION_SCHEMA } from "../../Domain/forms/fieldRecordForms";
import { useToday } from "../../Stores/useNow";

const TYPE_OPTIONS = toOptions(PROMOTION_TYPE_LABELS);
const EMPTY_VALUES = { type: "RETAILER_MEET", place: "", attendees: "", notes: "", photoUrls: [] };

const PromotionFormScreen = () => {
    const today = useToday();
    const form = useRecordForm({
        type: PROMOTION,
        schema: PROMOTION_SCHEMA,
        emptyValues: { ...EMPTY_VALUES, date: today },
    });
    const { control } = form;

    return (
        <RecordFormFrame form={form}>
            <Card>
                <ChoiceField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
                <DateField control={control} name="date" label="Date" maximumDate={today} />
                <TextField
                    control={control}
                    name="place"
                    label="Location"
                    autoCapitalize="words"
                    maxLength={MAX_NAME_LENGTH}
                />
                <TextField
                    control={control}
                    name="attendees"
                    label="Attendees"
                    inputMode="numeric"
                    maxLength={4}
                />
                <TextField
                    control={control}
                    name="notes"
                    label="Notes"
                    isMultiline
                    maxLength={MAX_NOTES_LENGTH}
                    isOptional
                />
            </Card>
            <Card>
                <PhotoField form={form} isOptional />
            </Card>
        </RecordFormFrame>
    );
};

export default PromotionFormScreen;
