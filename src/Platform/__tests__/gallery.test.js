import { launchImageLibrary } from "react-native-image-picker";
import { gallery } from "../gallery";

jest.mock("react-native-image-picker", () => ({ launchImageLibrary: jest.fn() }));

test("pickPhotos asks for at most `limit` photos", async () => {
    launchImageLibrary.mockResolvedValue({ assets: [] });

    await gallery.pickPhotos(2);

    expect(launchImageLibrary).toHaveBeenCalledWith({ mediaType: "photo", selectionLimit: 2 });
});

test("pickPhotos enforces `limit` when the picker does not", async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: "file:///a" }, { uri: "file:///b" }] });

    expect(await gallery.pickPhotos(1)).toEqual([{ uri: "file:///a" }]);
});

test("pickPhotos returns no photo when cancelled", async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await gallery.pickPhotos(3)).toEqual([]);
});

test("pickPhotos rejects when the picker reports an error", async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: "others", errorMessage: "no activity" });

    await expect(gallery.pickPhotos(3)).rejects.toThrow("errorCode=others no activity");
});
