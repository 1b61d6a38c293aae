import { screen } from "@testing-library/react-native";
import { buildCustomer } from "../../../../test/helpers/factories";
import { renderApp } from "../../../../test/helpers/renderApp";
import { pressButton } from "../../../../test/helpers/userActions";
import { getToday, getWeekday } from "../../../Domain/dates";

// 0.01 degrees of latitude are 1.11 km.
const CUSTOMERS = [
    buildCustomer({ id: "south", name: "South", lat: 12.9 }),
    buildCustomer({ id: "middle", name: "Middle", lat: 12.91 }),
    buildCustomer({ id: "north", name: "North", lat: 12.92 }),
    buildCustomer({ id: "closed", name: "Closed", active: false }),
];

const renderEditor = async customerIds => {
    const stops = customerIds.map(customerId => ({ customerId }));
    const plans = [{ id: "plan-1", date: null, weekday: getWeekday(getToday()), stops }];
    await renderApp({
        route: "PlanEditor",
        user: { role: "HEAD" },
        sync: { customers: CUSTOMERS },
        routes: { "GET /plans/schedule": { plans, territoryIds: ["territory-1"] } },
    });
    await screen.findByRole("button", { name: "Add customers" });
};

const getStopNames = () =>
    screen
        .getAllByRole("button", { name: /^Remove / })
        .map(button => button.props.accessibilityLabel.replace("Remove ", ""));

test("Shorten route shows the saving and reorders on confirmation", async () => {
    await renderEditor(["south", "north", "middle"]);

    await pressButton("Shorten route");
    expect(screen.getByText("1.1 km")).toBeOnTheScreen();
    await pressButton("Use this route");

    expect(getStopNames()).toEqual(["South", "Middle", "North"]);
});

test("declining the shorter route keeps the order", async () => {
    await renderEditor(["south", "north", "middle"]);

    await pressButton("Shorten route");
    await pressButton("Keep as is");

    expect(getStopNames()).toEqual(["South", "North", "Middle"]);
});

test("Shorten route says when the route is already the shortest", async () => {
    await renderEditor(["south", "middle", "north"]);

    await pressButton("Shorten route");

    expect(screen.getByText("This route is already the shortest")).toBeOnTheScreen();
});

test("a stop whose customer is inactive is left out with a notice", async () => {
    await renderEditor(["south", "closed"]);

    expect(getStopNames()).toEqual(["South"]);
    expect(screen.getByText(/^Saving removes 1 stop /)).toBeOnTheScreen();
});
