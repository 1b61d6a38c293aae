const { pressButton } = require("./controls");

/** Locates the test executive's marker on the team map. */
const getMarker = page => page.locator("[data-color]").and(page.getByLabel(/^Kavya Rao/));

const getMarkerTop = async page => (await getMarker(page).boundingBox()).y;

const openTeamMap = async (openApp, head, options) => {
    const page = await openApp(head, options);
    await pressButton(page, "Team map");
    return page;
};

module.exports = { getMarker, getMarkerTop, openTeamMap };
