// Stands in for the look model, which needs a hub. It goes by the colour of a picture's ground:
// each colour is a kind of thing, and only pictures of one colour, or of a pair, look alike.
import sharp from "sharp";
import { KIND_PHRASES } from "../../src/recognition/kinds.js";
import { edit } from "../../src/recognition/pixels.js";
import { meanOf } from "../../src/recognition/vectors.js";
import { plain } from "./drawings.js";

export const DRESS = "pink";
export const OTHER_DRESS = "violet";
export const WOOL_SHIRT = "tan";
export const FILM_CAMERA = "silver";
export const CAMERA_IN_SHADE = "lightgreen";
export const DVD = "skyblue";
export const JUICE = "orange";
export const JUICE_ON_SHELF = "gold";
export const CARE_LABEL = "yellow";
export const WALL = "white";

const KINDS = [
    [DRESS, "dress"],
    [OTHER_DRESS, "dress"],
    [WOOL_SHIRT, "wool shirt"],
    [FILM_CAMERA, "film camera"],
    [CAMERA_IN_SHADE, "film camera"],
    [DVD, "DVD"],
    [JUICE, "juice carton"],
    [JUICE_ON_SHELF, "juice carton"],
    [CARE_LABEL, "clothing care label"],
    [WALL, "blank wall"],
];
/** The second colour of each pair looks 0.9 like the first. */
const PAIRS = [
    [JUICE, JUICE_ON_SHELF],
    [FILM_CAMERA, CAMERA_IN_SHADE],
];
/** The film whose cover every DVD has. */
export const FILM_ON_COVER = "Winter Harbour Lights";
// About what the real model gives a picture and a phrase that describes it.
const LIKENESS_TO_PHRASE = 0.16;

const groundOf = async image => JSON.stringify((await image.stats()).dominant);
const GROUNDS = await Promise.all(
    KINDS.map(async ([colour]) => groundOf(sharp(await plain(colour)))),
);
export const axisOf = kind =>
    KIND_PHRASES.findIndex(([phrase]) => phrase.endsWith(` a ${kind}.`));

export function vectorOf(valuesByAxis) {
    return Object.assign(
        new Float32Array(KIND_PHRASES.length + KINDS.length),
        valuesByAxis,
    );
}

function vectorOfColour(colour) {
    const place = KINDS.findIndex(([each]) => each === colour);
    // The real model is surer of a label than of most things.
    const toKind = LIKENESS_TO_PHRASE + (colour === CARE_LABEL ? 0.05 : 0);
    return vectorOf({
        [axisOf(KINDS[place][1])]: toKind,
        [KIND_PHRASES.length + place]: Math.sqrt(1 - toKind ** 2),
    });
}

export const colourLook = {
    name: "colours",
    kindVectors: KIND_PHRASES.map((_, axis) => vectorOf({ [axis]: 1 })),

    async embedPicture(picture) {
        const [colour] = KINDS[GROUNDS.indexOf(await groundOf(edit(picture)))];
        const [twin] = PAIRS.find(([, second]) => second === colour) ?? [
            colour,
        ];
        return meanOf([twin, twin, colour].map(vectorOfColour));
    },

    async embedPhrase(title) {
        if (title.startsWith(FILM_ON_COVER))
            return vectorOf({ [axisOf("DVD")]: 1 });
        return vectorOf(
            title.endsWith("Juice") ? { [axisOf("juice carton")]: 1 } : {},
        );
    },
    close() {},
};
