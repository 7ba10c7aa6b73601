// Redraws dev/samples/photos: node dev/samples/drawing/draw.js
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import {
    barcodeLabel,
    beforeWall,
    box,
    onShelf,
    priceSticker,
} from "./scene.js";

const cameraBox = box(
    { width: 620, height: 660, depth: 64, colour: "#1b1b1e" },
    `<text x="44" y="122" font-family="URW Bookman, Georgia" font-size="104" font-weight="bold" fill="#e5382f">Canon</text>
    <text x="46" y="222" font-size="88" font-weight="bold" fill="#f4f1ea">AE-1</text>
    <g transform="translate(110 320)">
        <path d="M140 4l26-52h88l26 52z" fill="#d9dadc"/>
        <path d="M30-18h56v20H30zM330-14h44v16h-44z" fill="#a4a6aa"/>
        <rect width="400" height="206" rx="20" fill="#c9cbce"/>
        <rect y="52" width="400" height="134" fill="#303034"/>
        <circle cx="210" cy="112" r="96" fill="#111" stroke="#b9bbbf" stroke-width="7"/>
        <circle cx="210" cy="112" r="76" fill="none" stroke="#45454b" stroke-width="12" stroke-dasharray="3 3"/>
        <circle cx="210" cy="112" r="56" fill="#23365a"/>
        <circle cx="210" cy="112" r="26" fill="#0a0e18"/>
        <path d="M170 104a42 42 0 0 1 34-33" fill="none" stroke="#b9d2f5" stroke-width="8" stroke-linecap="round"/>
    </g>
    <rect y="566" width="620" height="94" fill="#c9a452"/>
    <text x="310" y="630" font-size="50" font-weight="bold" text-anchor="middle" fill="#1b1b1e">35mm Film Camera</text>
    ${priceSticker("$25", 536, 196)}`,
);

const wheatSheaf = x =>
    `<path transform="translate(${x} 410)" d="M0 40V-34M0 22q-22-12-24-42M0 22q22-12 24-42M-14 40h28" fill="none" stroke="#2a9d9f" stroke-width="7" stroke-linecap="round"/>`;

const bowlBox = box(
    { width: 640, height: 640, depth: 76, colour: "#f3ead3" },
    `<rect width="640" height="160" fill="#1f8a8c"/>
    <text x="320" y="118" font-family="URW Bookman, Georgia" font-size="108" font-weight="bold" text-anchor="middle" fill="#fffaf0">PYREX</text>
    <text x="320" y="240" font-size="62" font-weight="bold" text-anchor="middle" fill="#b5452f">Butterprint</text>
    <ellipse cx="330" cy="524" rx="150" ry="14" opacity="0.15"/>
    <path d="M110 312q10 160 126 206h168q116-46 126-206z" fill="#fff" stroke="#c9c2ae" stroke-width="3"/>
    <ellipse cx="320" cy="312" rx="212" ry="32" fill="#e9ecea" stroke="#c9c2ae" stroke-width="3"/>
    ${[200, 280, 360, 440].map(wheatSheaf).join("")}
    <text x="320" y="602" font-size="54" font-weight="bold" text-anchor="middle" fill="#175f61">403 Mixing Bowl</text>
    ${priceSticker("$8", 574, 478)}`,
);

const gameScene = (colour, place) =>
    `<g transform="translate(${36 + place * 160} 150)">
        <rect width="148" height="170" rx="10" fill="#bfe4f7"/>
        <rect y="96" width="148" height="74" rx="10" fill="${colour}"/>
        <circle cx="60" cy="62" r="20" fill="#f2c9a0"/>
        <rect x="42" y="84" width="36" height="54" rx="14" fill="#d9463b"/>
        <circle cx="116" cy="${44 + place * 44}" r="11" fill="#fff"/>
    </g>`;

const gameCase = box(
    { width: 540, height: 740, depth: 30, colour: "#f6f7f8" },
    `<path d="M0 0h540v96q-270 56-540 10z" fill="#1e9fd8"/>
    <text x="36" y="78" font-size="60" font-weight="bold" fill="#fff">Wii Sports</text>
    ${["#5fae55", "#d9a866", "#3f8f63"].map(gameScene).join("")}
    <text x="36" y="376" font-size="32" font-weight="bold" fill="#1578a6">Get off the couch and play</text>
    <path d="M36 412h468M36 438h440M36 464h300" stroke="#c3c8cd" stroke-width="9"/>
    <rect y="504" width="540" height="236" fill="#dfe3e7"/>
    ${await barcodeLabel("2000000000015", 156, 526)}
    ${priceSticker("$4", 78, 620)}`,
);

const cassettePack = box(
    { width: 660, height: 620, depth: 44, colour: "#b9232b" },
    `<text x="36" y="102" font-size="88" font-weight="bold" fill="#fff">maxell</text>
    <text x="624" y="102" font-size="76" font-weight="bold" text-anchor="end" fill="#f3d27a">UR-90</text>
    <g transform="translate(36 140)">
        <rect width="588" height="230" rx="18" fill="#232326"/>
        <rect x="26" y="22" width="536" height="50" rx="6" fill="#efe9da"/>
        <rect x="110" y="96" width="368" height="104" rx="52" fill="#4a3a31"/>
        <g fill="#232326" stroke="#efe9da" stroke-width="14" stroke-dasharray="22 9.4">
            <circle cx="166" cy="148" r="30"/>
            <circle cx="422" cy="148" r="30"/>
        </g>
    </g>
    ${await barcodeLabel("2000000000022", 264, 402)}
    ${priceSticker("$1", 130, 498)}`,
);

// It has no text or barcode, so only its picture can name it.
const teapot = `<g transform="translate(450 770)">
    <radialGradient id="glaze" gradientUnits="userSpaceOnUse" cx="-70" cy="-70" r="330">
        <stop stop-color="#6fd6d2"/>
        <stop offset="0.5" stop-color="#1f9fa3"/>
        <stop offset="1" stop-color="#0b5258"/>
    </radialGradient>
    <ellipse cx="30" cy="186" rx="210" ry="26" opacity="0.55" filter="url(#soft)"/>
    <circle cx="226" cy="-10" r="84" fill="none" stroke="url(#glaze)" stroke-width="36"/>
    <g fill="url(#glaze)">
        <path d="M-170 96q-96-20-118-130q-10-56-62-96l50-16q52 30 70 84q14 36 54 24z"/>
        <rect x="-118" y="140" width="236" height="52" rx="16"/>
        <ellipse rx="212" ry="176"/>
        <path d="M-108-150q108-96 216 0q-108 30-216 0z" stroke="#0b5258" stroke-width="4"/>
        <circle cy="-218" r="28"/>
    </g>
    <path d="M-172-102q172 56 344 0M-186-82q186 60 372 0M-197-62q197 64 394 0" fill="none" stroke="#0b5258" stroke-width="4" opacity="0.5"/>
    <ellipse cx="-104" cy="10" rx="20" ry="38" fill="#fff" opacity="0.55" filter="url(#unfocused)"/>
</g>`;

const PHOTOS = {
    "canon-box": beforeWall("#d9d2c3", onShelf(-2, cameraBox)),
    "pyrex-box": beforeWall("#b9c2bd", onShelf(1.5, bowlBox)),
    "wii-barcode": beforeWall("#b8b1a6", onShelf(2, gameCase)),
    "cassette-barcode": beforeWall("#cfd3d6", onShelf(-1.5, cassettePack)),
    teapot: beforeWall("#d8cdbd", onShelf(-1, teapot)),
    // The picture on the teapot's sales, taken from its other side.
    "teapot-listing": beforeWall(
        "#f2f2f2",
        `<g transform="translate(900 -150) scale(-1 1)">${teapot}</g>`,
    ),
    "blank-wall": beforeWall("#d9d2c3"),
};

for (const [name, svg] of Object.entries(PHOTOS)) {
    await sharp(Buffer.from(svg))
        .blur(0.5)
        .jpeg({ quality: 78, mozjpeg: true })
        .toFile(
            fileURLToPath(new URL(`../photos/${name}.jpg`, import.meta.url)),
        );
}
