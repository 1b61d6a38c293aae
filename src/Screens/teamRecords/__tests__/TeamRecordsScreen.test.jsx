import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderApp } from "../../../../test/helpers/renderApp";

const EMPTY_PAGE = { items: [], nextCursor: null };

const openTeamRecords = routes =>
    renderApp({
        route: "TeamRecords",
        params: { userId: "user-2", date: "2027-01-05" },
        user: { role: "HEAD" },
        routes: { "GET /reports": EMPTY_PAGE, "GET /feedback": EMPTY_PAGE, ...routes },
    });

test("the filters carry over to another kind of record", async () => {
    const { stubApi } = await openTeamRecords();

    fireEvent.press(screen.getByRole("radio", { name: "Feedback" }));

    await waitFor(() =>
        expect(stubApi.getRequests("GET /feedback")[0].query).toEqual({
            userId: "user-2",
            from: "2027-01-05",
            to: "2027-01-05",
        }),
    );
});

test("the reports name who has not filed one", async () => {
    const items = [{ userId: "user-2", userName: "Arjun Shetty", date: "2027-01-05" }];

    await openTeamRecords({ "GET /team/missing-reports": { items } });

    expect(await screen.findByText("Arjun Shetty")).toBeOnTheScreen();
});
