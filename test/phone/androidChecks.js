const assert = require("node:assert/strict");
const path = require("node:path");
const { version } = require("../../package.json");
const { hasFile, listFiles, readText, readXml } = require("./project");

const MAIN_DIRECTORY = "android/app/src/main";
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const REQUIRED_PERMISSIONS = [
    "ACCESS_BACKGROUND_LOCATION",
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "CAMERA",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_LOCATION",
    "INTERNET",
    "POST_NOTIFICATIONS",
    "WAKE_LOCK",
];

const readManifest = () => readXml(MANIFEST_PATH).manifest[0];

/** Returns the "type/name" of each resource that the file at `filePath` defines. */
const listDefinedResources = filePath => {
    const [type] = path.basename(path.dirname(filePath)).split("-");
    if (type !== "values") {
        return [`${type}/${path.parse(filePath).name}`];
    }
    return Object.entries(readXml(filePath).resources[0])
        .filter(([, elements]) => Array.isArray(elements))
        .flatMap(([tag, elements]) => elements.map(element => `${tag}/${element.name}`));
};

const checkPermissions = () => {
    const declaredNames = readManifest()
        ["uses-permission"].filter(permission => permission["tools:node"] !== "remove")
        .map(permission => permission["android:name"].replace("android.permission.", ""));
    assert.deepEqual(declaredNames.sort(), REQUIRED_PERMISSIONS);
};

const checkForegroundService = () => {
    const service = readManifest().application[0].service.find(element =>
        element["android:name"].endsWith(".RNBackgroundActionsTask"),
    );
    assert.equal(service["android:foregroundServiceType"], "location");
};

const checkComponentClasses = () => {
    const [application] = readManifest().application;
    for (const component of [application, ...application.activity]) {
        const className = component["android:name"].slice(1);
        const sourcePath = `${MAIN_DIRECTORY}/java/com/beatbook/app/${className}.kt`;
        assert.ok(hasFile(sourcePath), `the manifest names a missing class: ${sourcePath}`);
    }
};

const checkResourceReferences = () => {
    const resourcePaths = listFiles(`${MAIN_DIRECTORY}/res`);
    const definedResources = new Set(resourcePaths.flatMap(listDefinedResources));
    const xmlPaths = [MANIFEST_PATH, ...resourcePaths.filter(file => file.endsWith(".xml"))];
    const references = xmlPaths
        .flatMap(filePath => [...JSON.stringify(readXml(filePath)).matchAll(/"@(\w+\/\w+)"/g)])
        .map(([, reference]) => reference)
        // AppCompat defines the abc_ resources.
        .filter(reference => !reference.includes("/abc_"));
    // JavaScript looks the notification icon up by name.
    const missingResources = [...references, "drawable/ic_notification"].filter(
        reference => !definedResources.has(reference),
    );
    assert.deepEqual(missingResources, []);
};

const checkVersion = () => {
    const [, versionName] = readText("android/app/build.gradle").match(/versionName "(.+)"/);
    assert.equal(versionName, version);
};

module.exports = {
    "Android: the manifest declares exactly the required permissions": checkPermissions,
    "Android: the duty service has the location type": checkForegroundService,
    "Android: the manifest's classes exist": checkComponentClasses,
    "Android: resources parse and their references resolve": checkResourceReferences,
    "Android: the version equals package.json's": checkVersion,
};
