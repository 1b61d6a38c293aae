import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { MAX_REASON_LENGTH } from "../Config/constants";
import { spacing } from "../Config/theme";
import AppText from "./AppText";
import BottomSheet from "./BottomSheet";
import Button from "./Button";
import Chip from "./Chip";
import TextBox from "./TextBox";
import useOverlay from "./useOverlay";
import { DISCARD_PROMPT } from "./useUnsavedChangesGuard";

const OpenReasonSheet = ({
    message,
    reasons = [],
    inputLabel = "Reason",
    submitLabel = "Save",
    isRequired = true,
    isDestructive = false,
    onSubmit,
    onClose,
    ...sheetProps
}) => {
    const { confirmAction } = useOverlay();
    const [text, setText] = useState("");
    const [hasSubmitted, setHasSubmitted] = useState(false);
    const reason = text.trim();
    const isMissing = isRequired && !reason;
    const missingMessage = reasons.length > 0 ? "Choose or type a reason." : "Type a reason.";

    const submitReason = () => {
        setHasSubmitted(true);
        return isMissing ? undefined : onSubmit(reason);
    };

    const requestClose = async () => {
        const hasTypedText = reason !== "" && !reasons.includes(reason);
        if (!hasTypedText || (await confirmAction(DISCARD_PROMPT))) {
            onClose();
        }
    };

    return (
        <BottomSheet
            {...sheetProps}
            onClose={requestClose}
            footer={
                <Button
                    label={submitLabel}
                    variant={isDestructive ? "danger" : "primary"}
                    onPress={submitReason}
                />
            }
        >
            {message ? <AppText color="textSecondary">{message}</AppText> : null}
            {reasons.length > 0 && (
                <View role="radiogroup" aria-label="Common answers" style={styles.presets}>
                    {reasons.map(preset => (
                        <Chip
                            key={preset}
                            label={preset}
                            isSelected={preset === reason}
                            onPress={() => setText(preset)}
                        />
                    ))}
                </View>
            )}
            <TextBox
                isMultiline
                label={inputLabel}
                isOptional={!isRequired}
                value={text}
                onChangeText={setText}
                maxLength={MAX_REASON_LENGTH}
                error={hasSubmitted && isMissing ? missingMessage : undefined}
            />
        </BottomSheet>
    );
};

/** Asks for a preset or typed reason. The caller closes the sheet once `onSubmit` has succeeded. */
const ReasonSheet = ({ isVisible = true, ...sheetProps }) =>
    isVisible ? <OpenReasonSheet {...sheetProps} /> : null;

const styles = StyleSheet.create({
    presets: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});

export default ReasonSheet;
