import { useCallback, useMemo } from "react";
import { collectSubtreeIds } from "../../Domain/tree";
import { useRecords } from "../../Stores/useRecords";
import RecordLoader from "./RecordLoader";
import { RESOURCES } from "./resources";
import TreeNodeForm from "./TreeNodeForm";
import { useTreeOptions } from "./useTree";

const TerritoryForm = ({ territory }) => {
    const territories = useRecords("territories");
    const subtreeIds = useMemo(
        () => new Set(territory && collectSubtreeIds(territory.id, territories)),
        [territory, territories],
    );
    const isOutsideSubtree = useCallback(({ id }) => !subtreeIds.has(id), [subtreeIds]);
    const parentField = {
        label: "Part of",
        hint: "Whoever covers the larger territory also sees this one's customers.",
        options: useTreeOptions("territories", isOutsideSubtree),
    };

    return (
        <TreeNodeForm resource={RESOURCES.territories} node={territory} parentField={parentField} />
    );
};

const TerritoryFormScreen = () => (
    <RecordLoader resource={RESOURCES.territories}>
        {territory => <TerritoryForm territory={territory} />}
    </RecordLoader>
);

export default TerritoryFormScreen;
