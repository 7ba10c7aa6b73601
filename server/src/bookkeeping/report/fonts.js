// A PDF carries its own fonts, and pdfkit draws a box for any letter that the chosen one lacks.
import { createRequire } from "node:module";
import { openSync } from "fontkit";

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
