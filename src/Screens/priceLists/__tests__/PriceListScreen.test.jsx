import { screen } from "@testing-library/react-native";
import { renderApp } from "../../../../test/helpers/renderApp";
import { pressButton } from "../../../../test/helpers/userActions";
import { getToday } from "../../../Domain/dates";

const PRICE_LIST = {
    id: "list-1",
    version: "Festive prices",
    effectiveFrom: getToday(),
    pdfUrl: "/media/pdf-1",
};

test("sharing a PDF that was never downloaded asks for a connection", async () => {
    const { platform } = await renderApp({
        route: "PriceList",
        sync: { priceLists: [PRICE_LIST] },
    });

    await pressButton("Share PDF");

    expect(await screen.findByText(/^Connect once to download this PDF/)).toBeOnTheScreen();
    expect(platform.shareSheet.shares).toEqual([]);
});

test("a future list cannot be shared yet", async () => {
    const priceLists = [{ ...PRICE_LIST, effectiveFrom: "2099-01-01" }];
    await renderApp({ route: "PriceList", sync: { priceLists } });

    await screen.findByText("Festive prices takes over on Thu 1 Jan 2099.");

    expect(screen.queryByRole("button", { name: "Share PDF" })).toBeNull();
});
