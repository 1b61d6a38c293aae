import Card from "../../Components/Card";
import DateField from "../../Components/DateField";
import RecordFormFrame from "../../Components/records/RecordFormFrame";
import { COACHING_CALL } from "../../Components/records/recordTypes";
import useRecordForm from "../../Components/records/useRecordForm";
import SelectField from "../../Components/SelectField";
import useTeamOptions from "../../Components/team/useTeamOptions";
import TextField from "../../Components/TextField";
import { MAX_NOTES_LENGTH, MAX_REMARKS_LENGTH } from "../../Config/constants";
import { COACHING_CALL_SCHEMA } from "../../Domain/forms/fieldRecordForms";
import { useToday } from "../../Stores/useNow";
import RatingField from "./RatingField";

const EMPTY_VALUES = { seIds: [], markets: "", observations: "", rating: null, actions: "" };

const CoachingFormScreen = () => {
    const today = useToday();
    const teamOptions = useTeamOptions();
    const form = useRecordForm({
        type: COACHING_CALL,
        schema: COACHING_CALL_SCHEMA,
        emptyValues: { ...EMPTY_VALUES, date: today },
    });
    const { control } = form;

    return (
        <RecordFormFrame form={form}>
            <Card>
                <DateField control={control} name="date" label="Date" maximumDate={today} />
                <SelectField
                    control={control}
                    name="seIds"
                    label="Executives"
                    hint="They can read this call."
                    options={teamOptions}
                    isMultiple
                    emptyMessage="Nobody reports to you yet."
                />
                <TextField
                    control={control}
                    name="markets"
                    label="Markets covered"
                    autoCapitalize="words"
                    maxLength={MAX_REMARKS_LENGTH}
                />
            </Card>
            <Card>
                <RatingField control={control} name="rating" label="Rating" />
                <TextField
                    control={control}
                    name="observations"
                    label="Observations"
                    isMultiline
                    maxLength={MAX_NOTES_LENGTH}
                />
                <TextField
                    control={control}
                    name="actions"
                    label="Action points"
                    isMultiline
                    maxLength={MAX_NOTES_LENGTH}
                    isOptional
                />
            </Card>
        </RecordFormFrame>
    );
};

export default CoachingFormScreen;
