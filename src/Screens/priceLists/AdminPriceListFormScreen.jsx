import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { v4 as createId } from "uuid";
import { usePublishPriceList } from "../../Api/priceLists";
import Banner from "../../Components/Banner";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import DateField from "../../Components/DateField";
import OfflineBanner from "../../Components/OfflineBanner";
import Screen from "../../Components/Screen";
import SelectBox from "../../Components/SelectBox";
import TextField from "../../Components/TextField";
import useErrorToast from "../../Components/useErrorToast";
import useOverlay from "../../Components/useOverlay";
import useUnsavedChangesGuard from "../../Components/useUnsavedChangesGuard";
import { formatMonth } from "../../Config/formatters";
import { MAX_VERSION_LENGTH, PRICE_LIST_SCHEMA } from "../../Domain/forms/priceListForm";
import { closeScreen } from "../../Routes/closeScreen";
import { PDF_MIME_TYPE, uploadPdf } from "../../Services/records/priceListFiles";
import { useAccount } from "../../Stores/ServicesContext";
import { useToday } from "../../Stores/useNow";
import { useIsOnline } from "../../Stores/useSyncStatus";

const NOT_A_PDF_MESSAGE = "That file isn't a complete PDF. Choose another.";
const UPLOAD_ERROR_MESSAGES = {
    invalid_file: NOT_A_PDF_MESSAGE,
    validation_failed: NOT_A_PDF_MESSAGE,
    payload_too_large: "That file is over 20 MB. Choose a smaller PDF.",
};

const AdminPriceListFormScreen = ({ navigation }) => {
    const account = useAccount();
    const today = useToday();
    const isOnline = useIsOnline();
    const publishPriceList = usePublishPriceList();
    const withErrorToast = useErrorToast(UPLOAD_ERROR_MESSAGES);
    const { showToast } = useOverlay();
    // One ID for every attempt, so that a retry after a lost reply publishes one list.
    const [id] = useState(() => createId());
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(PRICE_LIST_SCHEMA),
        defaultValues: { pdf: null, version: "", effectiveFrom: today },
    });
    const { field, fieldState } = useController({ control, name: "pdf" });
    const disableGuard = useUnsavedChangesGuard(formState.isDirty);

    const pickDocument = withErrorToast(async () => {
        const pdf = await account.platform.documentPicker.pickDocument([PDF_MIME_TYPE]);
        if (pdf) {
            field.onChange({ ...pdf, mediaId: createId() });
        }
    });

    const savePriceList = withErrorToast(async ({ pdf, ...fields }) => {
        await publishPriceList({ id, ...fields, pdfUrl: await uploadPdf(account, pdf) });
        showToast(fields.effectiveFrom > today ? "Price list scheduled" : "Price list published");
        disableGuard();
        closeScreen(navigation);
    });

    return (
        <Screen
            title="Upload price list"
            banner={<OfflineBanner message="You're offline. Connect to upload." />}
            footer={
                <Button
                    label="Publish"
                    isDisabled={!isOnline}
                    onPress={handleSubmit(savePriceList)}
                />
            }
        >
            <Card>
                <SelectBox
                    label="PDF"
                    icon="paperclip"
                    placeholder="Choose a file"
                    hint="Up to 20 MB."
                    text={field.value?.name}
                    error={fieldState.error?.message}
                    onPress={pickDocument}
                />
                <TextField
                    control={control}
                    name="version"
                    label="Version"
                    placeholder={`Such as ${formatMonth(today)}`}
                    maxLength={MAX_VERSION_LENGTH}
                />
                <DateField
                    control={control}
                    name="effectiveFrom"
                    label="Effective from"
                    hint="The current list stays until this date."
                />
            </Card>
            <Banner message="Orders use the prices under Items. Uploading a PDF doesn't change them." />
        </Screen>
    );
};

export default AdminPriceListFormScreen;
