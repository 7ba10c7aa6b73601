// The parts that every sample photo shares, as SVG: a wall, a shelf, a box and a barcode.
import { readFile } from "node:fs/promises";
import { prepareZXingModule, writeBarcode } from "zxing-wasm/writer";

const WIDTH = 900;
const HEIGHT = 1200;
const SHELF_TOP = 860;
const SHELF_EDGE = 1020;
const BOX_FOOT = 965;

prepareZXingModule({
    overrides: {
        wasmBinary: await readFile(
            new URL(import.meta.resolve("zxing-wasm/writer/zxing_writer.wasm")),
        ),
    },
});

/** A whole picture: `content` before a painted wall, under one ceiling lamp. */
export function beforeWall(colour, content = "") {
    return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" font-family="Liberation Sans, Arial">
        <defs>
            <filter id="plaster">
                <feTurbulence type="fractalNoise" baseFrequency="0.09" numOctaves="3"/>
                <feColorMatrix type="saturate" values="0"/>
            </filter>
            <filter id="grain" x="0" y="0" width="1" height="1">
                <feTurbulence type="fractalNoise" baseFrequency="0.003 0.16" numOctaves="3"/>
                <feColorMatrix values="0 0 0 0 0.25  0 0 0 0 0.13  0 0 0 0 0.04  1.4 0 0 0 -0.45"/>
            </filter>
            <filter id="soft" x="-0.5" y="-2" width="2" height="5"><feGaussianBlur stdDeviation="16"/></filter>
            <filter id="unfocused"><feGaussianBlur stdDeviation="5"/></filter>
            <radialGradient id="lamp" cx="0.42" cy="0.36" r="0.85">
                <stop offset="0.35" stop-opacity="0"/>
                <stop offset="1" stop-opacity="0.5"/>
            </radialGradient>
            <linearGradient id="sheen" x2="1" y2="1">
                <stop stop-color="#fff" stop-opacity="0.16"/>
                <stop offset="0.45" stop-color="#888" stop-opacity="0"/>
                <stop offset="1" stop-opacity="0.16"/>
            </linearGradient>
        </defs>
        <rect width="100%" height="100%" fill="${colour}"/>
        <rect width="100%" height="100%" filter="url(#plaster)" opacity="0.16"/>
        ${content}
        <rect width="100%" height="100%" fill="url(#lamp)"/>
    </svg>`;
}

/** `item` on a wooden shelf among old books, seen through a phone held `tilt` degrees off level. */
export function onShelf(tilt, item) {
    const plank = (y, height, colour) =>
        `<rect x="-100" y="${y}" width="1100" height="${height}" fill="${colour}"/>
         <rect x="-100" y="${y}" width="1100" height="${height}" filter="url(#grain)"/>`;
    const books = [
        [-50, 70, 520, "#5c6f62"],
        [24, 52, 460, "#8d4a3c"],
        [80, 64, 495, "#c4a86e"],
        [770, 58, 440, "#47566e"],
        [832, 46, 505, "#a8763e"],
        [882, 70, 470, "#6b4a58"],
    ].map(
        ([x, width, height, colour]) =>
            `<g transform="translate(${x} ${SHELF_TOP + 25 - height})">
                <rect width="${width}" height="${height}" rx="5" fill="${colour}"/>
                <path d="M0 50h${width}M0 70h${width}M0 ${height - 60}h${width}" stroke="#ead9a8" stroke-width="5" opacity="0.6"/>
            </g>`,
    );
    return `<g transform="rotate(${tilt} ${WIDTH / 2} ${HEIGHT / 2})">
        <rect x="-100" y="${SHELF_EDGE}" width="1100" height="300" opacity="0.5" filter="url(#soft)"/>
        ${plank(SHELF_TOP, SHELF_EDGE - SHELF_TOP, "#c59a68")}
        ${plank(SHELF_EDGE, 52, "#94683c")}
        <g filter="url(#unfocused)">${books.join("")}</g>
        ${item}
    </g>`;
}

/** A box that stands in the middle of the shelf. `face` is drawn from the front's top left corner. */
export function box({ width, height, depth, colour }, face) {
    const rise = depth * 0.75;
    const top = `M0 0l${depth} ${-rise}h${width}l${-depth} ${rise}z`;
    const side = `M${width} 0l${depth} ${-rise}v${height}l${-depth} ${rise}z`;
    return `<g transform="translate(${(WIDTH - width - depth) / 2} ${BOX_FOOT - height})">
        <path d="M-8 ${height + 14}h${width + 30}l${depth + 40} ${-rise - 20}V20H60z" opacity="0.5" filter="url(#soft)"/>
        <path d="${top}${side}" fill="${colour}"/>
        <path d="${top}" fill="#fff" opacity="0.2"/>
        <path d="${side}" opacity="0.35"/>
        <rect width="${width}" height="${height}" fill="${colour}"/>
        <svg width="${width}" height="${height}">${face}</svg>
        <rect width="${width}" height="${height}" fill="url(#sheen)" stroke="#fff" stroke-opacity="0.3" stroke-width="2"/>
    </g>`;
}

/** An EAN-13 on a white label, 360 by 190. */
export async function barcodeLabel(digits, x, y) {
    const { symbol } = await writeBarcode(digits, { format: "EAN13" });
    const modules = [...symbol.data.subarray(0, symbol.width)];
    const bars = modules.map((shade, column) =>
        shade === 0 ? `M${38 + column * 3} 20h3v120h-3z` : "",
    );
    return `<g transform="translate(${x} ${y})">
        <rect width="360" height="190" rx="6" fill="#fdfdfa"/>
        <path d="${bars.join("")}" fill="#151515"/>
        <text x="180" y="172" font-size="27" letter-spacing="7" text-anchor="middle">${digits}</text>
    </g>`;
}

export function priceSticker(price, x, y) {
    return `<g transform="translate(${x} ${y}) rotate(-9)">
        <circle r="50" cx="2" cy="3" opacity="0.25"/>
        <circle r="50" fill="#f7dc4a"/>
        <text y="13" font-size="38" font-weight="bold" text-anchor="middle" fill="#26241c">${price}</text>
    </g>`;
}
