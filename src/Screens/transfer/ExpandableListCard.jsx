import { useState } from "react";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import ListRow from "../../Components/ListRow";
import { formatNumber } from "../../Config/formatters";

/** Lists `entries`, the first ones of `totalCount`. Renders nothing when there are none. */
const ExpandableListCard = ({ title, entries, totalCount, renderEntry, collapsedCount = 5 }) => {
    const [isExpanded, setIsExpanded] = useState(false);
    if (entries.length === 0) {
        return null;
    }
    const visibleEntries = isExpanded ? entries : entries.slice(0, collapsedCount);
    const canExpand = visibleEntries.length < entries.length;

    return (
        <Card variant="list" title={title} trailing={formatNumber(totalCount)}>
            {visibleEntries.map(renderEntry)}
            {canExpand && (
                <Button
                    variant="text"
                    label="Show more"
                    accessibilityLabel={`Show more: ${title}`}
                    onPress={() => setIsExpanded(true)}
                />
            )}
            {!canExpand && totalCount > entries.length && (
                <ListRow title={`and ${formatNumber(totalCount - entries.length)} more`} />
            )}
        </Card>
    );
};

export default ExpandableListCard;
