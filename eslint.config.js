const reactNativeConfig = require("@react-native/eslint-config/flat");
const globals = require("globals");

const OUTSIDE_APP = ["**/dev/**", "**/test/**", "**/Platform/**"];
const UI_LAYERS = ["**/Screens/**", "**/Routes/**", "**/Components/**"];
const IO_LAYERS = ["**/Api/**", "**/Services/**", "**/Stores/**", "axios"];
const REACT_PACKAGES = ["react", "react-native", "react-native-*", "@react-navigation/*"];

const OTHER_SCREEN_AREA = {
    regex: "^\\.\\./[a-z]",
    message: "Move the shared part to Components.",
};

const restrictImports = (files, group, ...otherPatterns) => ({
    files,
    ignores: ["**/__tests__/**"],
    rules: { "no-restricted-imports": ["error", { patterns: [{ group }, ...otherPatterns] }] },
});

module.exports = [
    { ignores: ["android", "ios", "server", "dev/.data", "test-results", "**/*.d.ts"] },
    ...reactNativeConfig,
    {
        files: ["**/*.{js,jsx,mjs}"],
        languageOptions: {
            parser: require("@babel/eslint-parser"),
            globals: globals["shared-node-browser"],
        },
        rules: { "no-unused-vars": ["error", { ignoreRestSiblings: true }] },
    },
    {
        files: ["dev/**", "test/**", "benchmarks/**", "*.config.js"],
        languageOptions: { globals: { ...globals.node, ...globals.browser } },
    },
    {
        files: ["**/__tests__/**", "test/**"],
        languageOptions: { globals: globals.jest },
    },
    restrictImports(["index.js", "src/Platform/**"], ["**/dev/**", "**/test/**"]),
    restrictImports(["src/App.jsx", "src/Routes/**"], OUTSIDE_APP),
    restrictImports(["src/Screens/**"], OUTSIDE_APP, OTHER_SCREEN_AREA),
    restrictImports(
        ["src/{Api,Components,Stores}/**"],
        [...OUTSIDE_APP, "**/Screens/**", "**/Routes/**"],
    ),
    restrictImports(["src/Services/**"], [...OUTSIDE_APP, ...UI_LAYERS, ...REACT_PACKAGES]),
    restrictImports(
        ["src/Domain/**"],
        [...OUTSIDE_APP, ...UI_LAYERS, ...REACT_PACKAGES, ...IO_LAYERS],
    ),
];
