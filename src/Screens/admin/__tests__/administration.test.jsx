import { act, screen } from "@testing-library/react-native";
import { buildCustomer, buildItem, buildUser } from "../../../../test/helpers/factories";
import { renderApp } from "../../../../test/helpers/renderApp";
import { replyWithError } from "../../../../test/helpers/stubApi";
import { enterText, pressButton, pressControl } from "../../../../test/helpers/userActions";

const HEAD = buildUser({ id: "head-1", name: "Ravi Menon", role: "HEAD", supervisorId: null });
const OTHER_HEAD = { id: "head-2", name: "Hema Nair", employeeCode: "H2", role: "HEAD" };

const renderAsAdmin = options => renderApp({ user: { role: "ADMIN" }, ...options });

/** Waits for the save's confirmation and the sync after it, and returns the body sent to `route`. */
const waitForSavedBody = async ({ account, stubApi }, route) => {
    await screen.findByText(/ (saved|is disabled)$/);
    await act(account.sync.waitUntilIdle);
    return stubApi.getRequests(route)[0].body;
};

const renderCustomerForm = patchReply =>
    renderAsAdmin({
        route: "AdminCustomerForm",
        params: { customerId: "customer-1" },
        routes: {
            "GET /customers/customer-1": buildCustomer({ lat: 12.123456789 }),
            "PATCH /customers/customer-1": patchReply,
        },
    });

const renderHeadForm = () =>
    renderAsAdmin({
        route: "AdminUserForm",
        params: { userId: HEAD.id },
        sync: { teamMembers: [HEAD, OTHER_HEAD] },
        routes: {
            "GET /users/head-1": HEAD,
            "GET /users": { items: [], nextCursor: null, totalCount: 3 },
            "PATCH /users/head-1": HEAD,
        },
    });

const chooseSuccessor = async () => {
    await pressButton(/^Who takes over the team/);
    await pressControl("radio", /Hema Nair/);
};

test("an edit sends only the changed fields", async () => {
    const app = await renderCustomerForm(buildCustomer());

    await enterText("Phone", "98450 12345");
    await pressButton("Save customer");

    expect(await waitForSavedBody(app, "PATCH /customers/customer-1")).toEqual({
        phone: "98450 12345",
    });
});

test("a duplicate code is reported at its field and the input stays", async () => {
    await renderCustomerForm(replyWithError(409, "duplicate_value", { code: "in use" }));

    await enterText("Customer code", "C2");
    await pressButton("Save customer");

    expect(await screen.findByText("This is already in use. Enter another.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Customer code")).toHaveDisplayValue("C2");
});

test("leaving a form with unsaved input asks first", async () => {
    await renderCustomerForm(buildCustomer());

    await enterText("Phone", "98450 12345");
    await pressButton("Back");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

test("disabling a head requires a successor", async () => {
    const app = await renderHeadForm();
    await pressButton("Disable account");
    await screen.findByText(/^3 people report to Ravi Menon/);

    await pressButton("Disable");
    await screen.findByText("Choose who takes over the team.");
    await chooseSuccessor();
    await pressButton("Disable");

    expect(await waitForSavedBody(app, "PATCH /users/head-1")).toEqual({
        active: false,
        successorId: "head-2",
    });
});

test("making a head an executive sends the successor", async () => {
    const app = await renderHeadForm();

    await pressControl("radio", "Sales executive");
    await chooseSuccessor();
    await pressButton("Save user");

    expect(await waitForSavedBody(app, "PATCH /users/head-1")).toEqual({
        role: "SE",
        successorId: "head-2",
    });
});

test("a list that failed to load recovers on Retry", async () => {
    const { stubApi } = await renderAsAdmin({
        route: "AdminItems",
        routes: { "GET /items": replyWithError(500, "internal_error") },
    });
    await screen.findByText("Couldn't load this");

    stubApi.routes["GET /items"] = { items: [buildItem()], nextCursor: null, totalCount: 1 };
    await pressButton("Retry");

    expect(await screen.findByText("Masala Tea")).toBeOnTheScreen();
});

test("the set-up checklist counts the finished steps", async () => {
    await renderAsAdmin({ sync: { items: [], teamMembers: [] } });

    expect(await screen.findByText("2 of 4 done")).toBeOnTheScreen();
});
