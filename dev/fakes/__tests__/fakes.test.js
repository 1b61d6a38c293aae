import { createFakePlatform } from "../createFakePlatform";

test("key-value storage refuses a value above 2 MB and writes none of its batch", async () => {
    const { keyValueStorage } = createFakePlatform();

    // One million characters of three bytes each.
    const write = keyValueStorage.setMany({ small: "1", large: "க".repeat(1_000_000) });

    await expect(write).rejects.toThrow("key=large");
    expect(await keyValueStorage.getAllKeys()).toEqual([]);
});

test("a moved file keeps its content and leaves its area", async () => {
    const { fileSystem } = createFakePlatform();
    await fileSystem.copyFile("data:text/plain,photo", "cache", "a.jpg");

    await fileSystem.moveFile(await fileSystem.getFileUri("cache", "a.jpg"), "outbox", "b.jpg");

    expect(await fileSystem.readBlob("outbox", "b.jpg").text()).toBe("photo");
    expect(await fileSystem.listFiles("cache")).toEqual([]);
});
