/** Packages that ship ES modules or JSX, which Babel must transform. */
const UNTRANSPILED_PACKAGES = [
    "(jest-)?react-native[^/]*",
    "@react-native[^/]*",
    "@react-navigation",
    "@shopify",
    "@notifee",
    "@bam.tech",
    "@dr.pogodin",
    "standard-navigation",
    "uuid",
];

const sharedOptions = {
    transform: { "\\.jsx?$": "babel-jest" },
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")})/)`],
    modulePathIgnorePatterns: ["<rootDir>/server"],
};

const createPhoneProject = platformName => ({
    ...sharedOptions,
    displayName: platformName,
    preset: "@react-native/jest-preset",
    haste: { defaultPlatform: platformName, platforms: ["android", "ios", "native"] },
    testMatch: ["<rootDir>/src/**/*.test.{js,jsx}"],
    setupFiles: ["react-native-gesture-handler/jestSetup", "@shopify/flash-list/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/helpers/setupScreens.js"],
});

module.exports = {
    testTimeout: 60_000,
    projects: [
        createPhoneProject("android"),
        createPhoneProject("ios"),
        {
            ...sharedOptions,
            displayName: "integration",
            testEnvironment: "node",
            testMatch: ["<rootDir>/{dev,test}/**/*.test.js"],
        },
    ],
};
