import Share from "react-native-share";
import { shareSheet } from "../shareSheet";

jest.mock("react-native-share", () => ({ open: jest.fn() }));
jest.mock("@dr.pogodin/react-native-fs", () => ({
    CachesDirectoryPath: "/caches",
    DocumentDirectoryPath: "/app",
}));

const FILE = { name: "Price list.pdf", mimeType: "application/pdf", title: "Price list" };

test("shareFile attaches a file from the cache directory and tolerates cancelling", async () => {
    await shareSheet.shareFile({ ...FILE, area: "cache" });

    expect(Share.open).toHaveBeenLastCalledWith({
        url: "file:///caches/files/Price%20list.pdf",
        type: "application/pdf",
        title: "Price list",
        subject: "Price list",
        failOnCancel: false,
    });
});

test("shareFile refuses an area that Android cannot share", async () => {
    await expect(shareSheet.shareFile({ ...FILE, area: "documents" })).rejects.toThrow(
        'got area="documents"',
    );
});

test("shareText shares the message", async () => {
    await shareSheet.shareText({ title: "Order", message: "3 × Tea" });

    expect(Share.open.mock.lastCall[0]).toMatchObject({ message: "3 × Tea", failOnCancel: false });
});
