// Slips between JavaScript and the native projects that otherwise show only on a phone.
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { basename } from "node:path";
import { name as appName } from "../../app.json";
import { fonts } from "../../src/Config/theme";

const read = path => readFileSync(path, "utf8");
const kotlin = name =>
    read(`android/app/src/main/java/com/tagworth/app/${name}.kt`);
const swift = name => read(`ios/Tagworth/${name}.swift`);

const xcodeProject = read("ios/Tagworth.xcodeproj/project.pbxproj");
const xcodePaths = xcodeProject.match(/(?<=path = "?)(Tagworth|\.\.)\/[^";]+/g);

test.each(Object.values(fonts))("Android links %s", font => {
    expect(read("android/app/fonts.gradle")).toContain(`"${font}"`);
});

// iOS finds a font by the name inside its file, which is big-endian UTF-16.
test.each(Object.values(fonts))("iOS links %s", font => {
    const name = Buffer.from(font, "utf16le").swap16();
    const file = xcodePaths
        .filter(path => path.endsWith(".ttf"))
        .find(path => readFileSync(`ios/${path}`).includes(name));

    expect(read("ios/Tagworth/Info.plist")).toContain(basename(file));
});

test("every file that the Xcode project names exists", () => {
    expect(xcodePaths.filter(path => !existsSync(`ios/${path}`))).toEqual([]);
});

test("Xcode compiles every source file", () => {
    const leftOut = readdirSync("ios/Tagworth", { recursive: true })
        .filter(path => /\.(swift|m)$/.test(path))
        .filter(path => !xcodeProject.includes(`${basename(path)} in Sources`));

    expect(leftOut).toEqual([]);
});

test("both projects start the component that the entries register", () => {
    expect(kotlin("MainActivity")).toContain(`String = "${appName}"`);
    expect(swift("SceneDelegate")).toContain(`withModuleName: "${appName}"`);
});

test("debug builds of both projects ask Metro for the debug entry", () => {
    expect(kotlin("MainApplication")).toContain('"dev/phone/main"');
    expect(swift("AppDelegate")).toContain('"dev/phone/main"');
});

test("nothing is built as a framework module, where React's headers can't be imported", () => {
    expect(read("ios/Podfile")).not.toContain("use_frameworks!");
    expect(xcodeProject).not.toContain("DEFINES_MODULE = YES");
});

test("patches change only iOS files, since only the Podfile applies them", () => {
    const patched = readdirSync("patches").flatMap(name =>
        read(`patches/${name}`).match(/(?<=^\+\+\+ b\/).+/gm),
    );

    expect(patched.filter(path => !/\/ios\/|\.podspec$/.test(path))).toEqual(
        [],
    );
});
