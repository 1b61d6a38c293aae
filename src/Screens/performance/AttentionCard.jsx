import { useNavigation } from "@react-navigation/native";
import { useAttentionSummary } from "../../Api/attention";
import Card from "../../Components/Card";
import ListRow from "../../Components/ListRow";
import { ATTENTION_KINDS } from "../../Config/attentionKinds";
import { formatCount } from "../../Config/formatters";

const MAX_KIND_COUNT = 2;

const describeKinds = kinds => {
    const counts = kinds
        .slice(0, MAX_KIND_COUNT)
        .map(({ kind, count }) => formatCount(count, ATTENTION_KINDS[kind].noun))
        .join(", ");
    return kinds.length > MAX_KIND_COUNT ? `${counts}…` : counts;
};

/** Links to the unreviewed exceptions. Renders nothing when there are none. */
const AttentionCard = () => {
    const navigation = useNavigation();
    const { data: summary } = useAttentionSummary();

    return summary?.totalCount ? (
        <Card variant="list">
            <ListRow
                icon="alert-circle"
                tone="warning"
                title={`${formatCount(summary.totalCount, "thing needs", "things need")} attention`}
                subtitle={describeKinds(summary.kinds)}
                onPress={() => navigation.navigate("Attention")}
            />
        </Card>
    ) : null;
};

export default AttentionCard;
