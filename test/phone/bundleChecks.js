const assert = require("node:assert/strict");
const { execFileSync } = require("node:child_process");
const path = require("node:path");
const { dependencies } = require("../../package.json");
const { ROOT_DIRECTORY, hasFile, listFiles, readText, resolvePath } = require("./project");

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
const HERMESC_PATH_BY_OS = {
    darwin: "osx-bin/hermesc",
    linux: "linux64-bin/hermesc",
    win32: "win64-bin/hermesc.exe",
};
const NON_RELEASE_SOURCE_PATTERN = /^(dev|test|benchmarks)\/|^src\/.*__tests__\//;

const runCommand = (command, args) =>
    execFileSync(command, args, {
        cwd: ROOT_DIRECTORY,
        encoding: "utf8",
        maxBuffer: MAX_OUTPUT_BYTES,
        stdio: "pipe",
    });

const runReactNative = args =>
    runCommand(process.execPath, [resolvePath("node_modules/react-native/cli.js"), ...args]);

const checkAutolinking = () => {
    const linkedPackages = JSON.parse(runReactNative(["config"])).dependencies;
    const unlinkedNames = Object.keys(dependencies)
        .filter(name => hasFile(`node_modules/${name}/android/build.gradle`))
        .filter(name => {
            const platforms = linkedPackages[name]?.platforms;
            return !platforms?.android || !platforms?.ios;
        });
    assert.deepEqual(unlinkedNames, []);
};

/** Returns the checks of one platform, in order: the later ones read the bundle. */
const createPlatformChecks = (platform, outputDirectory) => {
    const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
    const sourceMapPath = `${bundlePath}.map`;

    const checkCodegen = () => {
        const codegenDirectory = path.join(outputDirectory, `${platform}-codegen`);
        runReactNative(["codegen", `--platform=${platform}`, `--outputPath=${codegenDirectory}`]);
        assert.notDeepEqual(listFiles(codegenDirectory), []);
    };

    const buildBundle = () =>
        runReactNative([
            "bundle",
            `--platform=${platform}`,
            "--dev=false",
            // As in the native release builds, where Hermes optimises the code instead.
            "--minify=false",
            "--entry-file=index.js",
            `--bundle-output=${bundlePath}`,
            `--sourcemap-output=${sourceMapPath}`,
            `--assets-dest=${path.join(outputDirectory, `${platform}-assets`)}`,
        ]);

    const checkSources = () => {
        const sources = JSON.parse(readText(sourceMapPath)).sources.map(source =>
            path.relative(ROOT_DIRECTORY, resolvePath(source)).replaceAll(path.sep, "/"),
        );
        assert.ok(sources.includes("src/App.jsx"), "the source map does not list src/App.jsx");
        const nonReleaseSources = sources.filter(source => NON_RELEASE_SOURCE_PATTERN.test(source));
        assert.deepEqual(nonReleaseSources, []);
    };

    const compileBundle = () =>
        runCommand(
            resolvePath(
                "node_modules/hermes-compiler/hermesc",
                HERMESC_PATH_BY_OS[process.platform],
            ),
            ["-emit-binary", "-O", "-w", "-out", `${bundlePath}.hbc`, bundlePath],
        );

    return {
        [`${platform} build: codegen generates the native interfaces`]: checkCodegen,
        [`${platform} build: Metro builds the release bundle`]: buildBundle,
        [`${platform} build: the bundle holds no development or test code`]: checkSources,
        [`${platform} build: Hermes compiles the bundle`]: compileBundle,
    };
};

const createBundleChecks = outputDirectory => ({
    "Every native library is autolinked on both platforms": checkAutolinking,
    ...createPlatformChecks("android", outputDirectory),
    ...createPlatformChecks("ios", outputDirectory),
});

module.exports = { createBundleChecks };
