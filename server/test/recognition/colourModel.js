// Stands in for the image model, which needs a hub. It goes by the colour of a picture's ground:
// each colour is a thing of some kind, and only colours of one kind look alike.
import sharp from "sharp";
import { LABEL_PHRASES } from "../../src/recognition/evidence/labels.js";
import { edit } from "../../src/recognition/pixels.js";
import { plain } from "./drawings.js";

export const DRESS = "pink";
export const OTHER_DRESS = "violet";
export const WOOL_SHIRT = "tan";
export const FILM_CAMERA = "silver";
export const CONSOLE = "lightgreen";
export const CONSOLE_IN_SHADE = "mediumaquamarine";
export const GAME_CASE = "orange";
export const DVD = "skyblue";
export const OTHER_DVD = "lavender";
export const CARTON = "lime";
export const LABEL = "yellow";
export const PAGE = "wheat";
export const WALL = "white";

/** Each kind, its colours, and how similar two of those are. */
const KINDS = [
    ["dress", [DRESS, OTHER_DRESS], 0.68],
    ["wool shirt", [WOOL_SHIRT]],
    ["film camera", [FILM_CAMERA]],
    ["game console", [CONSOLE, CONSOLE_IN_SHADE], 0.88],
    ["video game disc", [GAME_CASE]],
    ["DVD", [DVD, OTHER_DVD], 0.68],
    ["carton, which no label fits", [CARTON]],
    ["clothing care label", [LABEL]],
    ["page of text", [PAGE]],
    ["blank wall", [WALL]],
];
const COLOURS = KINDS.flatMap(([, colours]) => colours);
/** The film whose cover every DVD has. */
export const FILM_ON_COVER = "Winter Harbour Lights";
// About what the real model gives a picture and a phrase that describes it.
const SIMILARITY_TO_PHRASE = 0.16;

const groundOf = async image => JSON.stringify((await image.stats()).dominant);
const GROUNDS = await Promise.all(
    COLOURS.map(async colour => groundOf(sharp(await plain(colour)))),
);

export const axisOf = kind =>
    LABEL_PHRASES.findIndex(([phrase]) => phrase.endsWith(` of a ${kind}.`));

/** An embedding has an axis for each label, then for each of the kinds here, then for each colour. */
export function embeddingOf(valuesByAxis) {
    return Object.assign(
        new Float32Array(LABEL_PHRASES.length + KINDS.length + COLOURS.length),
        valuesByAxis,
    );
}

export const colourModel = {
    labelEmbeddings: LABEL_PHRASES.map((_, axis) => embeddingOf({ [axis]: 1 })),

    async embedImage(picture) {
        const colour = GROUNDS.indexOf(await groundOf(edit(picture)));
        const place = KINDS.findIndex(([, colours]) =>
            colours.includes(COLOURS[colour]),
        );
        const [kind, , similarity = 1] = KINDS[place];
        return embeddingOf({
            [axisOf(kind)]: SIMILARITY_TO_PHRASE,
            [LABEL_PHRASES.length + place]: Math.sqrt(
                similarity - SIMILARITY_TO_PHRASE ** 2,
            ),
            [LABEL_PHRASES.length + KINDS.length + colour]: Math.sqrt(
                1 - similarity,
            ),
        });
    },

    async embedText(name) {
        return embeddingOf(
            name.startsWith(FILM_ON_COVER) ? { [axisOf("DVD")]: 1 } : {},
        );
    },
    close() {},
};
