const assert = require("node:assert/strict");
const path = require("node:path");
const { parse: parsePbxproj } = require("@bacons/xcode/json");
const plist = require("plist");
const { version } = require("../../package.json");
const { hasFile, listFiles, readText, readXml, resolvePath } = require("./project");

const USAGE_DESCRIPTION_KEYS = [
    "NSCameraUsageDescription",
    "NSLocationAlwaysAndWhenInUseUsageDescription",
    "NSLocationAlwaysUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSPhotoLibraryUsageDescription",
];
// The icon library's pod copies this directory into the app.
const ICON_FONT_DIRECTORY = "node_modules/@react-native-vector-icons/feather/fonts";

const readPlist = name => plist.parse(readText(`ios/Beatbook/${name}`));

const readProject = () => parsePbxproj(readText("ios/Beatbook.xcodeproj/project.pbxproj"));

const listObjects = (project, isa) =>
    Object.values(project.objects).filter(object => object.isa === isa);

/** Returns the absolute paths of the repository's files below the group or file `objectId`. */
const listReferencedPaths = (project, objectId, directory) => {
    const object = project.objects[objectId];
    // `pod install` and the build create the rest.
    if (object.sourceTree !== "<group>" || object.path === "Pods") {
        return [];
    }
    const objectPath = resolvePath(directory, object.path ?? "");
    return object.children
        ? object.children.flatMap(childId => listReferencedPaths(project, childId, objectPath))
        : [objectPath];
};

const listBuildPhaseFileNames = (project, isa) =>
    listObjects(project, isa)[0].files.map(buildFileId =>
        path.basename(project.objects[project.objects[buildFileId].fileRef].path),
    );

const listFileNames = (directory, extension) =>
    listFiles(directory)
        .filter(filePath => filePath.endsWith(extension))
        .map(filePath => path.basename(filePath));

const checkProjectFiles = () => {
    const project = readProject();
    const { mainGroup } = project.objects[project.rootObject];
    const missingPaths = listReferencedPaths(project, mainGroup, "ios").filter(
        filePath => !hasFile(filePath),
    );
    assert.deepEqual(missingPaths, []);
};

const checkSwiftSources = () => {
    const compiledNames = listBuildPhaseFileNames(readProject(), "PBXSourcesBuildPhase");
    assert.deepEqual(compiledNames.sort(), listFileNames("ios/Beatbook", ".swift").sort());
};

const checkFonts = () => {
    const bundledNames = [
        ...listBuildPhaseFileNames(readProject(), "PBXResourcesBuildPhase"),
        ...listFileNames(ICON_FONT_DIRECTORY, ".ttf"),
    ].filter(name => name.endsWith(".ttf"));
    assert.deepEqual(readPlist("Info.plist").UIAppFonts.sort(), bundledNames.sort());
};

const checkInfoPlist = () => {
    const info = readPlist("Info.plist");
    const emptyKeys = USAGE_DESCRIPTION_KEYS.filter(key => !info[key]);
    assert.deepEqual(emptyKeys, []);
    assert.deepEqual(info.UIBackgroundModes, ["location"]);
    assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
    const [scene] =
        info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    assert.equal(scene.UISceneDelegateClassName, "$(PRODUCT_MODULE_NAME).SceneDelegate");
};

const checkPrivacyManifest = () => {
    const collectedTypes = readPlist("PrivacyInfo.xcprivacy").NSPrivacyCollectedDataTypes.map(
        entry => entry.NSPrivacyCollectedDataType,
    );
    assert.ok(collectedTypes.includes("NSPrivacyCollectedDataTypePreciseLocation"));
};

const checkImages = () => {
    const catalogDirectory = "ios/Beatbook/Images.xcassets";
    const catalogImagePaths = listFiles(catalogDirectory)
        .filter(filePath => filePath.endsWith("Contents.json"))
        .flatMap(filePath =>
            (JSON.parse(readText(filePath)).images ?? []).map(image =>
                path.join(path.dirname(filePath), image.filename),
            ),
        );
    const [storyboard] = readXml("ios/Beatbook/LaunchScreen.storyboard").document;
    const launchImagePaths = storyboard.resources[0].image.map(
        image => `${catalogDirectory}/${image.name}.imageset`,
    );
    const missingPaths = [...catalogImagePaths, ...launchImagePaths].filter(file => !hasFile(file));
    assert.deepEqual(missingPaths, []);
};

const checkVersion = () => {
    const versions = listObjects(readProject(), "XCBuildConfiguration")
        .map(configuration => configuration.buildSettings.MARKETING_VERSION)
        .filter(Boolean);
    assert.deepEqual(versions, [version, version]);
};

module.exports = {
    "iOS: the Xcode project references existing files": checkProjectFiles,
    "iOS: every Swift file is compiled": checkSwiftSources,
    "iOS: Info.plist lists exactly the bundled fonts": checkFonts,
    "iOS: Info.plist declares permissions, background mode and scene": checkInfoPlist,
    "iOS: the privacy manifest declares precise location": checkPrivacyManifest,
    "iOS: the app icon and launch images exist": checkImages,
    "iOS: the version equals package.json's": checkVersion,
};
