import { signInToStub } from "../../../test/helpers/signInToStub";
import { replyWithError } from "../../../test/helpers/stubApi";

const EXPIRED_TOKEN_REPLY = replyWithError(401, "invalid_token");

test("a refused refresh is reported as such, whatever its status", async () => {
    const routes = {
        "POST /orders": EXPIRED_TOKEN_REPLY,
        "POST /auth/refresh": replyWithError(422, "validation_failed"),
    };
    const { account } = await signInToStub({ routes });

    await expect(account.api.post("/orders", {})).rejects.toMatchObject({
        status: 401,
        code: "invalid_refresh_token",
    });
});

test("a download that finishes after the sign-out leaves no file", async () => {
    const { account, platform, services } = await signInToStub();
    const { fileSystem } = platform;
    fileSystem.downloadFile = async ({ area, name }) => {
        await services.signOut();
        await fileSystem.writeFile(area, name, "photo");
        return { statusCode: 200, headers: { "x-api-name": "beatbook" } };
    };

    const download = account.api.downloadFile("/media/1", { area: "cache", name: "1.jpg" });

    await expect(download).rejects.toMatchObject({ code: "network_error" });
    expect(await fileSystem.listFiles("cache")).toEqual([]);
});
