const { expect, pressButton, test } = require("./support");
const { takePhoto } = require("./support/recordSteps");

test.use({ hasTouch: true });

const CENTRE = { x: 195, y: 400 };

const openPhoto = async page => {
    await pressButton(page, "Feedback");
    await pressButton(page, "New feedback");
    await takePhoto(page);
    await pressButton(page, /^Open photo/);
    const photo = page.getByRole("dialog").getByLabel("Photo 1 of 1");
    await expect(photo).toBeVisible();
    return async () => (await photo.boundingBox()).width / page.viewportSize().width;
};

/** Moves two fingers apart about the centre, through each of `distances` in pixels. */
const pinchScreen = async (page, distances) => {
    const session = await page.context().newCDPSession(page);
    for (const [index, distance] of distances.entries()) {
        await session.send("Input.dispatchTouchEvent", {
            type: index === 0 ? "touchStart" : "touchMove",
            touchPoints: [-1, 1].map(side => ({ ...CENTRE, x: CENTRE.x + (side * distance) / 2 })),
        });
    }
    await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
};

test("a pinch zooms a full-screen photo", async ({ company, openApp }) => {
    const page = await openApp(company.executive);
    const getScale = await openPhoto(page);

    await pinchScreen(page, [60, 80, 100, 140, 180, 220, 260, 300]);

    await expect.poll(getScale).toBeGreaterThan(1.5);
});

test("a double tap zooms a full-screen photo", async ({ company, openApp }) => {
    const page = await openApp(company.executive);
    const getScale = await openPhoto(page);

    await page.mouse.dblclick(CENTRE.x, CENTRE.y);

    await expect.poll(getScale).toBeCloseTo(2.5);
});
