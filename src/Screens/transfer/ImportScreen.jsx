import { useState } from "react";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import ErrorState from "../../Components/ErrorState";
import IconButton from "../../Components/IconButton";
import ListRow from "../../Components/ListRow";
import OfflineBanner from "../../Components/OfflineBanner";
import Screen from "../../Components/Screen";
import SegmentedControl from "../../Components/SegmentedControl";
import useErrorToast from "../../Components/useErrorToast";
import { getErrorMessage } from "../../Config/errorMessages";
import { formatCount } from "../../Config/formatters";
import { useIsOnline } from "../../Stores/useSyncStatus";
import ImportInstructions from "./ImportInstructions";
import { IMPORT_KIND_OPTIONS, IMPORT_KINDS } from "./importKinds";
import ImportOutcome from "./ImportOutcome";
import { REQUEST_ERROR_MESSAGES } from "./importProblems";
import ImportProgress from "./ImportProgress";
import useImport from "./useImport";

const ImportScreen = ({ navigation, route }) => {
    const [kind, setKind] = useState(route.params?.kind ?? "customers");
    const isOnline = useIsOnline();
    const withErrorToast = useErrorToast();
    const { spreadsheet, isPreview, uploadPercent, error, result, ...actions } = useImport(kind);
    const { noun } = IMPORT_KINDS[kind];
    const isSending = uploadPercent !== undefined;
    const changedCount =
        result?.status === "PREVIEW" ? result.createdCount + result.updatedCount : 0;

    const getMainAction = () => {
        if (result?.status === "APPLIED") {
            return { label: "Done", onPress: () => navigation.goBack(), isDisabled: false };
        }
        if (changedCount > 0) {
            return {
                label: `Import ${formatCount(changedCount, noun)}`,
                onPress: actions.confirmImport,
            };
        }
        return {
            label: spreadsheet ? "Choose another file" : "Choose a file",
            icon: "upload",
            variant: error ? "outline" : "primary",
            onPress: withErrorToast(actions.chooseFile),
        };
    };

    return (
        <Screen
            title={spreadsheet ? `Import ${noun}s` : "Import"}
            header={
                !spreadsheet && (
                    <SegmentedControl
                        variant="header"
                        label="What to import"
                        options={IMPORT_KIND_OPTIONS}
                        value={kind}
                        onChange={setKind}
                    />
                )
            }
            banner={<OfflineBanner message="You're offline. Connect to import." />}
            footer={!isSending && <Button isDisabled={!isOnline} {...getMainAction()} />}
        >
            {spreadsheet ? (
                <Card variant="list">
                    <ListRow
                        icon="file-text"
                        tone="green"
                        title={spreadsheet.name}
                        subtitle={result?.sheetName && `Sheet: ${result.sheetName}`}
                        action={
                            !isSending && (
                                <IconButton
                                    icon="x"
                                    label="Close this file"
                                    onPress={actions.clearFile}
                                />
                            )
                        }
                    />
                </Card>
            ) : (
                <ImportInstructions kind={kind} />
            )}
            {isSending && <ImportProgress uploadPercent={uploadPercent} isPreview={isPreview} />}
            {error && (
                <ErrorState
                    title={isPreview ? "The file wasn't checked" : "The import wasn't confirmed"}
                    message={getErrorMessage(error, REQUEST_ERROR_MESSAGES)}
                    onRetry={actions.retryRequest}
                />
            )}
            {result && <ImportOutcome kind={kind} result={result} />}
        </Screen>
    );
};

export default ImportScreen;
