// Draws the app icon and the launch screens' picture from one shape: npm run icons
import { readFile, writeFile } from "node:fs/promises";
import sharp from "sharp";
import { colors } from "../../src/Config/theme.js";

const IOS_ASSETS = "ios/Tagworth/Images.xcassets";
const LAUNCH_PICTURE_POINTS = 192;

// On Android's 108-unit icon canvas, of which a launcher shows the middle 72.
// The last two lines are cut out of it: the string's hole and a tick.
const TAG = [
    "M39 35 H53.3 A4 4 0 0 1 56.2 36.2 L74.2 54.2 A4 4 0 0 1 74.2 59.8 L59.8 74.2",
    "A4 4 0 0 1 54.2 74.2 L36.2 56.2 A4 4 0 0 1 35 53.3 V39 A4 4 0 0 1 39 35 Z",
    "M40 43 A3 3 0 1 0 46 43 A3 3 0 1 0 40 43 Z",
    "M47.2 56.4 L49.5 54.1 L53.6 58.2 L61.6 50.2 L63.9 52.5 L53.6 62.8 Z",
].join(" ");

const GRADIENT = `
    <linearGradient id="blue" x2="1" y2="1">
        <stop stop-color="${colors.primaryLight}" />
        <stop offset="1" stop-color="${colors.primaryDark}" />
    </linearGradient>
    <rect x="18" y="18" width="72" height="72" fill="url(#blue)" />`;

const ANDROID_TAG = `<!-- Written by dev/phone/drawIcons.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="${colors.inverse}"
        android:fillType="evenOdd"
        android:pathData="${TAG}" />
</vector>
`;

function drawTag(pixels, background = "") {
    const svg = `
        <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="18 18 72 72">
            ${background}
            <path d="${TAG}" fill="${colors.inverse}" fill-rule="evenodd" />
        </svg>`;
    return sharp(Buffer.from(svg));
}

async function fillImageSet(name, draw) {
    const folder = `${IOS_ASSETS}/${name}`;
    const { images } = JSON.parse(await readFile(`${folder}/Contents.json`));
    for (const image of images)
        await draw(image).toFile(`${folder}/${image.filename}`);
}

// The App Store refuses an icon with an alpha channel, and Play asks for one.
await fillImageSet("AppIcon.appiconset", ({ size, scale }) =>
    drawTag(parseFloat(size) * parseFloat(scale), GRADIENT).removeAlpha(),
);
await drawTag(512, GRADIENT).toFile("android/play-store-icon.png");

await fillImageSet("PriceTag.imageset", ({ scale }) =>
    drawTag(LAUNCH_PICTURE_POINTS * parseFloat(scale)),
);
await writeFile("android/app/src/main/res/drawable/price_tag.xml", ANDROID_TAG);
