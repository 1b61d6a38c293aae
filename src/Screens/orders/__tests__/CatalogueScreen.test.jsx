import { fireEvent, screen } from "@testing-library/react-native";
import { buildItem, buildOrder } from "../../../../test/helpers/factories";
import { startVisit } from "../../../../test/helpers/fieldActions";
import { renderApp } from "../../../../test/helpers/renderApp";
import { pressButton } from "../../../../test/helpers/userActions";
import ListRow from "../../../Components/ListRow";
import Screen from "../../../Components/Screen";

// Spies on the real components, to count their renders.
jest.mock("../../../Components/ListRow", () =>
    jest.fn(jest.requireActual("../../../Components/ListRow").default),
);
jest.mock("../../../Components/Screen", () =>
    jest.fn(jest.requireActual("../../../Components/Screen").default),
);

const ITEMS = [
    buildItem({ id: "tea", name: "Masala Tea" }),
    buildItem({ id: "coffee", name: "Filter Coffee" }),
];

test("a stepper tap renders its own row and the cart bar only", async () => {
    await renderApp({ route: "Catalogue", sync: { items: ITEMS }, prepare: startVisit });
    await pressButton("Add Masala Tea");
    await screen.findByText("1 item");
    [ListRow, Screen].forEach(component => component.mockClear());

    fireEvent.press(screen.getByRole("button", { name: "Increase Masala Tea" }));

    expect(screen.getByText("₹241.00")).toBeOnTheScreen();
    expect(ListRow.mock.calls.map(([props]) => props.title)).toEqual(["Masala Tea"]);
    expect(Screen).not.toHaveBeenCalled();
});

test("a row shows the quantity of the customer's last order", async () => {
    const orders = [buildOrder({ lines: [{ itemId: "coffee", qty: 24 }] })];
    const histories = [
        { bucket: 0, customers: [{ customerId: "customer-1", orders, visits: [] }] },
    ];

    await renderApp({ route: "Catalogue", sync: { items: ITEMS, histories }, prepare: startVisit });

    expect(await screen.findByText("Last time 24")).toBeOnTheScreen();
});

test("without an open visit, items cannot be added", async () => {
    await renderApp({ route: "Catalogue", sync: { items: ITEMS } });

    expect(await screen.findByText("Masala Tea")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Add Masala Tea" })).toBeNull();
});
