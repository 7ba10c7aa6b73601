// A PDF carries its own fonts, and pdfkit draws a box for any letter that the chosen one lacks.
import { createRequire } from "node:module";
import { openSync } from "fontkit";
import { directionalRuns } from "./textDirection.js";

const { resolve } = createRequire(import.meta.url);

export const FONTS = {
    regular: resolve(
        "@expo-google-fonts/poppins/400Regular/Poppins_400Regular.ttf",
    ),
    strong: resolve(
        "@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf",
    ),
    // Greek, Cyrillic, Vietnamese, Hebrew and Arabic.
    alphabets: resolve("dejavu-fonts-ttf/ttf/DejaVuSans.ttf"),
    // Coarse, but one small file has nearly every script, Chinese, Japanese and Korean included.
    lastResort: resolve(
        "@fontsource/unifontex/files/unifontex-latin-400-normal.woff",
    ),
};

const FIRST_CHOICES = ["regular", "alphabets"].map(name => ({
    name,
    font: openSync(FONTS[name]),
}));

const canDraw = (font, text) =>
    [...text].every(letter => font.hasGlyphForCodePoint(letter.codePointAt(0)));

/** The name of the best font that has every letter of `text`. */
export function fontFor(text) {
    const choice = FIRST_CHOICES.find(({ font }) => canDraw(font, text));
    return choice?.name ?? "lastResort";
}

/** A font for one document. fontkit gives a whole line the direction of its first letter, so it gets a mixed one in parts. */
export function openFont(name) {
    const font = openSync(FONTS[name]);
    const layOut = font.layout.bind(font);
    font.layout = (line, features) => {
        const runs = directionalRuns(line).map(({ text, direction }) =>
            layOut(text, features, null, null, direction),
        );
        return Object.assign(layOut("", features), {
            glyphs: runs.flatMap(run => run.glyphs),
            positions: runs.flatMap(run => run.positions),
        });
    };
    return font;
}
