import Card from "../../Components/Card";
import PhotoField from "../../Components/photos/PhotoField";
import CachedRecordField from "../../Components/records/CachedRecordField";
import RecordFormFrame from "../../Components/records/RecordFormFrame";
import { COMPETITOR_RECORD } from "../../Components/records/recordTypes";
import useRecordForm from "../../Components/records/useRecordForm";
import TextField from "../../Components/TextField";
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_REMARKS_LENGTH } from "../../Config/constants";
import { COMPETITOR_RECORD_SCHEMA } from "../../Domain/forms/fieldRecordForms";

const EMPTY_VALUES = { brand: "", product: "", price: "", scheme: "", notes: "", photoUrls: [] };

const CompetitorFormScreen = ({ route }) => {
    const form = useRecordForm({
        type: COMPETITOR_RECORD,
        schema: COMPETITOR_RECORD_SCHEMA,
        emptyValues: { ...EMPTY_VALUES, customerId: route.params?.customerId ?? null },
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
                    isOptional
                />
                <TextField
                    control={control}
                    name="brand"
                    label="Brand"
                    autoCapitalize="words"
                    maxLength={MAX_NAME_LENGTH}
                />
                <TextField
                    control={control}
                    name="product"
                    label="Product"
                    placeholder="Name and pack size"
                    maxLength={MAX_NAME_LENGTH}
                />
                <PhotoField form={form} />
            </Card>
            <Card>
                <TextField
                    control={control}
                    name="price"
                    label="Price"
                    inputMode="decimal"
                    isOptional
                />
                <TextField
                    control={control}
                    name="scheme"
                    label="Scheme"
                    placeholder="Such as 1 free with 12"
                    maxLength={MAX_REMARKS_LENGTH}
                    isOptional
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
        </RecordFormFrame>
    );
};

export default CompetitorFormScreen;
