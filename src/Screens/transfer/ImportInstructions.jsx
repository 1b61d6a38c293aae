import AppText from "../../Components/AppText";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import ListRow from "../../Components/ListRow";
import useErrorToast from "../../Components/useErrorToast";
import { shareTemplate } from "../../Services/transfer/spreadsheetFiles";
import { useAccount } from "../../Stores/ServicesContext";
import { useIsOnline } from "../../Stores/useSyncStatus";
import { IMPORT_KINDS } from "./importKinds";

const ImportInstructions = ({ kind }) => {
    const account = useAccount();
    const isOnline = useIsOnline();
    const withErrorToast = useErrorToast();
    const { noun, columns } = IMPORT_KINDS[kind];

    return (
        <>
            <Card variant="list">
                <ListRow
                    icon="file-text"
                    tone="green"
                    title="Start from your own Excel or CSV file"
                    subtitle="Up to 50,000 rows and 10 MB. You'll see a preview before anything is saved."
                />
            </Card>
            <Card variant="list" title="Columns, in any order">
                {columns.map(({ names, rule }) => (
                    <ListRow key={names} title={names} subtitle={rule} />
                ))}
            </Card>
            <Button
                variant="tint"
                icon="download"
                label="Get the template"
                isDisabled={!isOnline}
                onPress={withErrorToast(() => shareTemplate(account, kind))}
            />
            <AppText
                variant="caption"
                color="textSecondary"
                align="center"
            >{`A code that already exists updates that ${noun}. Columns you leave out stay as they are.`}</AppText>
        </>
    );
};

export default ImportInstructions;
