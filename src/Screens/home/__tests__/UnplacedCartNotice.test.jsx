import { screen } from "@testing-library/react-native";
import { buildItem } from "../../../../test/helpers/factories";
import { startVisit } from "../../../../test/helpers/fieldActions";
import { renderApp } from "../../../../test/helpers/renderApp";
import { pressButton } from "../../../../test/helpers/userActions";
import { createLine } from "../../../Domain/cart";
import { addDays, getToday } from "../../../Domain/dates";
import { getUnplacedCartKey } from "../../../Services/field/unplacedCarts";

const saveUnplacedCart = account =>
    account.drafts.save(getUnplacedCartKey("customer-1"), {
        customerId: "customer-1",
        customerName: "Balaji Stores",
        date: addDays(getToday(), -1),
        lines: [createLine(buildItem({ price: "100.00" }), 4)],
    });

test("Review lists the lines of an unplaced cart", async () => {
    await renderApp({ prepare: saveUnplacedCart });

    await pressButton("Review");

    expect(screen.getByText("Masala Tea")).toBeOnTheScreen();
    expect(screen.getByText("× 4")).toBeOnTheScreen();
});

test("Discard removes the notice", async () => {
    await renderApp({ prepare: saveUnplacedCart });

    await pressButton("Review");
    await pressButton("Discard");

    expect(screen.queryByText("Cart not ordered")).toBeNull();
});

test("the customer's next visit offers the lines at the current price", async () => {
    await renderApp({
        route: "Visit",
        params: { customerId: "customer-1" },
        sync: { items: [buildItem({ price: "110.00" })] },
        prepare: account => saveUnplacedCart(account).then(() => startVisit(account)),
    });

    expect(await screen.findByRole("button", { name: "Add these items · ₹440" })).toBeOnTheScreen();
});
