/**
 * Orders `nodes` ({id, name, parentId}) depth first, with siblings by name. Each result also has
 * `ancestorNames`, from the root down, and `childCount`.
 */
export const flattenTree = nodes => {
    const childrenByParentId = new Map();
    for (const node of [...nodes].sort((first, second) => first.name.localeCompare(second.name))) {
        if (!childrenByParentId.has(node.parentId)) {
            childrenByParentId.set(node.parentId, []);
        }
        childrenByParentId.get(node.parentId).push(node);
    }
    const getChildren = parentId => childrenByParentId.get(parentId) ?? [];
    const flattenChildren = (parentId, ancestorNames) =>
        getChildren(parentId).flatMap(node => [
            { ...node, ancestorNames, childCount: getChildren(node.id).length },
            ...flattenChildren(node.id, [...ancestorNames, node.name]),
        ]);
    return flattenChildren(null, []);
};

/** Returns `rootId` and the IDs of its descendants among `nodes` ({id, parentId}). */
export const collectSubtreeIds = (rootId, nodes) => [
    rootId,
    ...nodes
        .filter(node => node.parentId === rootId)
        .flatMap(({ id }) => collectSubtreeIds(id, nodes)),
];
