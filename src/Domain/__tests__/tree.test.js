import { flattenTree } from "../tree";

test("flattenTree lists each node after its parent, with siblings by name", () => {
    const nodes = flattenTree([
        { id: "mysuru", name: "Mysuru", parentId: null },
        { id: "south", name: "South", parentId: "bengaluru" },
        { id: "bengaluru", name: "Bengaluru", parentId: null },
        { id: "jayanagar", name: "Jayanagar", parentId: "south" },
    ]);

    expect(nodes.map(node => [...node.ancestorNames, node.name].join("/"))).toEqual([
        "Bengaluru",
        "Bengaluru/South",
        "Bengaluru/South/Jayanagar",
        "Mysuru",
    ]);
});
