import { pick } from "@react-native-documents/picker";
import { Platform } from "react-native";
import { documentPicker } from "../documentPicker";

jest.mock("@react-native-documents/picker", () => ({
    errorCodes: { OPERATION_CANCELED: "OPERATION_CANCELED" },
    isKnownType: ({ value }) => ({ UTType: value === "application/pdf" ? "com.adobe.pdf" : null }),
    pick: jest.fn(async () => [{ uri: "content://document/7", name: "Prices.pdf", size: 10 }]),
}));

test("pickDocument filters by the platform's own type names", async () => {
    await documentPicker.pickDocument(["application/pdf", "application/x-unknown"]);

    expect(pick).toHaveBeenCalledWith({
        type: Platform.select({
            android: ["application/pdf", "application/x-unknown"],
            ios: ["com.adobe.pdf"],
        }),
    });
});

test("pickDocument returns the URI and the file name", async () => {
    expect(await documentPicker.pickDocument(["application/pdf"])).toEqual({
        uri: "content://document/7",
        name: "Prices.pdf",
    });
});

test("pickDocument returns null when cancelled", async () => {
    pick.mockRejectedValueOnce({ code: "OPERATION_CANCELED" });

    expect(await documentPicker.pickDocument(["application/pdf"])).toBeNull();
});

test("pickDocument rejects on any other error", async () => {
    pick.mockRejectedValueOnce(new Error("no presenter"));

    await expect(documentPicker.pickDocument(["application/pdf"])).rejects.toThrow("no presenter");
});
