import AppText from "../../Components/AppText";
import Banner from "../../Components/Banner";
import EmptyState from "../../Components/EmptyState";
import ListRow from "../../Components/ListRow";
import { formatCount, formatNumber } from "../../Config/formatters";
import ExpandableListCard from "./ExpandableListCard";
import { IMPORT_KINDS } from "./importKinds";
import ImportPreview from "./ImportPreview";
import { formatProblemLocation, getProblemMessage } from "./importProblems";

const COLLAPSED_PROBLEM_COUNT = 20;

const renderProblem = (problem, index) => (
    <ListRow key={index} title={formatProblemLocation(problem)}>
        <AppText color="textSecondary">{getProblemMessage(problem)}</AppText>
    </ListRow>
);

const ImportProblems = ({ result }) => (
    <>
        <Banner
            tone="error"
            title="Nothing was imported"
            message={`Fix ${formatCount(result.errorCount, "problem")} in the file, then choose it again.`}
        />
        <ExpandableListCard
            title="Problems"
            entries={result.errors}
            totalCount={result.errorCount}
            collapsedCount={COLLAPSED_PROBLEM_COUNT}
            renderEntry={renderProblem}
        />
    </>
);

/** Shows the server's `result` for a file: its preview, its problems, or what was saved. */
const ImportOutcome = ({ kind, result }) => {
    const { status, createdCount, updatedCount, ignoredColumns } = result;
    if (status === "APPLIED") {
        return (
            <EmptyState
                icon="check"
                tone="success"
                title="Import complete"
                message={`${formatCount(createdCount, IMPORT_KINDS[kind].noun)} added and ${formatNumber(updatedCount)} changed. Phones get them at their next sync.`}
            />
        );
    }
    return (
        <>
            {status === "REJECTED" && <ImportProblems result={result} />}
            {ignoredColumns.length > 0 && (
                <Banner
                    tone="warning"
                    title="Columns that aren't imported"
                    message={ignoredColumns.join(", ")}
                />
            )}
            {status === "PREVIEW" && <ImportPreview kind={kind} result={result} />}
        </>
    );
};

export default ImportOutcome;
