import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { keyValueStorage } from "../keyValueStorage";

jest.mock("@react-native-async-storage/async-storage", () => {
    const storage = {
        getMany: jest.fn(async keys => Object.fromEntries(keys.map(key => [key, `${key}!`]))),
        setMany: jest.fn(),
        removeMany: jest.fn(),
    };
    return { createAsyncStorage: () => storage };
});

const storage = createAsyncStorage();
const keys = Array.from({ length: 1001 }, (_, index) => `key${index}`);
const getBatchSizes = method => method.mock.calls.map(([batch]) => batch.length);

beforeEach(() => jest.clearAllMocks());

test("getMany reads at most 500 keys per statement", async () => {
    await keyValueStorage.getMany(keys);

    expect(getBatchSizes(storage.getMany)).toEqual([500, 500, 1]);
});

test("getMany merges its batches", async () => {
    const values = await keyValueStorage.getMany(keys);

    expect(Object.values(values)).toEqual(keys.map(key => `${key}!`));
});

test("removeMany removes at most 500 keys per statement", async () => {
    await keyValueStorage.removeMany(keys);

    expect(getBatchSizes(storage.removeMany)).toEqual([500, 500, 1]);
});

test("setMany stays one transaction above 500 keys", async () => {
    const entries = Object.fromEntries(keys.map(key => [key, "value"]));

    await keyValueStorage.setMany(entries);

    expect(storage.setMany.mock.calls).toEqual([[entries]]);
});
