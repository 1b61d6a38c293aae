import { useRoute } from "@react-navigation/native";
import { useResourceRecord } from "../../Api/administration";
import LoadState from "../../Components/LoadState";
import Screen from "../../Components/Screen";

const ExistingRecord = ({ resource, id, children }) => {
    const query = useResourceRecord(resource.name, id);

    return query.data ? (
        children(query.data)
    ) : (
        <Screen title={`Edit ${resource.noun}`}>
            <LoadState skeleton="card" error={query.error} onRetry={() => query.refetch()} />
        </Screen>
    );
};

/** Calls `children(record)` with the record that the route names, or with undefined for a new one. */
const RecordLoader = ({ resource, children }) => {
    const id = useRoute().params?.[resource.idParameter];

    return id ? <ExistingRecord key={id} {...{ resource, id, children }} /> : children();
};

export default RecordLoader;
