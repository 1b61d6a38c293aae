import AppText from "../../Components/AppText";
import Banner from "../../Components/Banner";
import Card from "../../Components/Card";
import ListRow from "../../Components/ListRow";
import StatRow from "../../Components/StatRow";
import { formatNumber } from "../../Config/formatters";
import { CUSTOMER_TYPE_LABELS } from "../../Config/labels";
import ExpandableListCard from "./ExpandableListCard";
import { IMPORT_KINDS } from "./importKinds";

const formatValue = (column, value) =>
    (column === "type" && CUSTOMER_TYPE_LABELS[value]) || value || "(empty)";

const renderRow = ({ row, code, name, changes }) => (
    <ListRow key={row} title={name} subtitle={`${code} · Row ${row}`}>
        {changes.length > 0 &&
            changes.map(({ column, previousValue, value }) => (
                <AppText key={column} variant="caption" color="textSecondary">
                    {`${column}: from ${formatValue(column, previousValue)} to `}
                    <AppText variant="captionStrong">{formatValue(column, value)}</AppText>
                </AppText>
            ))}
    </ListRow>
);

const ImportPreview = ({ kind, result }) => {
    const { createdCount, updatedCount, unchangedCount } = result;
    const { noun, groupTitle } = IMPORT_KINDS[kind];

    return (
        <>
            <Card title="Preview" trailing="Nothing saved yet">
                <StatRow
                    stats={[
                        { label: "New", value: formatNumber(createdCount), color: "success" },
                        { label: "Changed", value: formatNumber(updatedCount), color: "primary" },
                        { label: "Unchanged", value: formatNumber(unchangedCount) },
                    ]}
                />
            </Card>
            {createdCount + updatedCount === 0 && (
                <Banner tone="success" message="Beatbook already matches this file." />
            )}
            <ExpandableListCard
                title={groupTitle}
                entries={result.newGroups}
                totalCount={result.newGroupCount}
                renderEntry={name => <ListRow key={name} title={name} />}
            />
            <ExpandableListCard
                title={`Changed ${noun}s`}
                entries={result.updated}
                totalCount={updatedCount}
                renderEntry={renderRow}
            />
            <ExpandableListCard
                title={`New ${noun}s`}
                entries={result.created}
                totalCount={createdCount}
                renderEntry={renderRow}
            />
        </>
    );
};

export default ImportPreview;
