import { useMemo } from "react";
import { flattenTree } from "../../Domain/tree";
import { useRecords } from "../../Stores/useRecords";

/** Returns the synced `collection` in the order and shape of `flattenTree`. */
export const useTree = collection => {
    const nodes = useRecords(collection);
    return useMemo(() => flattenTree(nodes), [nodes]);
};

/** "Bengaluru › South" for a node inside South. */
export const formatPath = node => node.ancestorNames.join(" › ");

/** Returns the picker options of the nodes that satisfy `isEligible`. */
export const useTreeOptions = (collection, isEligible = Boolean) => {
    const nodes = useTree(collection);
    return useMemo(
        () =>
            nodes
                .filter(isEligible)
                .map(node => ({ value: node.id, label: node.name, description: formatPath(node) })),
        [nodes, isEligible],
    );
};
