import { z } from "zod";
import { requireText } from "./rules";

/** The rules of a territory or a category, which must differ in name from its siblings. */
export const createNodeSchema = (nodes, editedNode) => {
    const hasDuplicateName = ({ name, parentId }) =>
        nodes.some(
            node =>
                node.id !== editedNode?.id &&
                node.parentId === parentId &&
                node.name.toLowerCase() === name.toLowerCase(),
        );
    return z
        .object({ name: requireText("Enter a name."), parentId: z.string().nullable() })
        .refine(values => !hasDuplicateName(values), {
            path: ["name"],
            message: "That name is already in use here.",
        });
};

export const toNodeValues = node => ({ name: node?.name ?? "", parentId: node?.parentId ?? null });
