import { useWatch } from "react-hook-form";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import StatRow from "../../Components/StatRow";
import { formatNumber, formatRoundedMoney } from "../../Config/formatters";
import { parseValueTarget } from "../../Domain/forms/targetForm";

/** Sums the form's current values. Without `onCopyPrevious` there is nothing to copy. */
const TargetTotalsCard = ({ control, onCopyPrevious }) => {
    const targets = Object.values(useWatch({ control }));
    const sumTargets = parse => targets.reduce((sum, target) => sum + parse(target), 0);
    const valueTotal = sumTargets(({ valueTarget }) => parseValueTarget(valueTarget));
    const visitTotal = sumTargets(({ visitTarget }) => Number(visitTarget) || 0);

    return (
        <Card>
            <StatRow
                stats={[
                    { label: "Team order value", value: formatRoundedMoney(valueTotal) },
                    { label: "Team visits", value: formatNumber(visitTotal) },
                ]}
            />
            {onCopyPrevious && (
                <Button
                    isCompact
                    variant="tint"
                    icon="copy"
                    label="Copy last month"
                    onPress={onCopyPrevious}
                />
            )}
        </Card>
    );
};

export default TargetTotalsCard;
