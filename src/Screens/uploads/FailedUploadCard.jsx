import { StyleSheet, View } from "react-native";
import AppText from "../../Components/AppText";
import Button from "../../Components/Button";
import ButtonRow from "../../Components/ButtonRow";
import Card from "../../Components/Card";
import ListRow from "../../Components/ListRow";
import UploadChip from "../../Components/UploadChip";
import useErrorToast from "../../Components/useErrorToast";
import useOverlay from "../../Components/useOverlay";
import { getErrorMessage } from "../../Config/errorMessages";
import { formatCount } from "../../Config/formatters";
import { spacing } from "../../Config/theme";

const MAX_NAMED_DEPENDANT_COUNT = 6;

const describeDiscard = dependantTitles => {
    const names = dependantTitles.slice(0, MAX_NAMED_DEPENDANT_COUNT).map(title => `• ${title}`);
    const unnamedCount = dependantTitles.length - names.length;
    return [
        "It will be deleted from this phone and never sent.",
        names.length > 0 && "\nThese need it and will be deleted too:",
        ...names,
        unnamedCount > 0 && `• ${formatCount(unnamedCount, "more item")}`,
    ]
        .filter(Boolean)
        .join("\n");
};

/** `row` holds the `ListRow` props of the upload that the server refused with `error`. */
const FailedUploadCard = ({ row, error, messages, dependantTitles = [], onRetry, onDiscard }) => {
    const { confirmAction } = useOverlay();
    const withErrorToast = useErrorToast();

    const discardUpload = withErrorToast(async () => {
        const isConfirmed = await confirmAction({
            title: `Discard “${row.title}”?`,
            message: describeDiscard(dependantTitles),
            confirmLabel: "Discard",
            cancelLabel: "Keep",
            isDestructive: true,
        });
        if (isConfirmed) {
            await onDiscard();
        }
    });

    return (
        <Card variant="rows">
            <ListRow {...row} tone="error" trailing={<UploadChip uploadStatus="FAILED" />} />
            <View style={styles.details}>
                <AppText>{getErrorMessage(error, messages)}</AppText>
                <ButtonRow>
                    <Button variant="dangerTint" label="Discard" onPress={discardUpload} />
                    <Button variant="outline" label="Retry" onPress={onRetry} />
                </ButtonRow>
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({ details: { gap: spacing.md, paddingBottom: spacing.md } });

export default FailedUploadCard;
