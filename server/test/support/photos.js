import sharp from "sharp";
import { NOTHING_SEEN } from "../../src/recognition/answer.js";

/** A JPEG whose metadata says what `captionReader` is to see in it. */
export function photoOf(seen) {
    const caption = `caption(${encodeURIComponent(JSON.stringify(seen))})`;
    return plainImage(64, 48)
        .withExif({ IFD0: { ImageDescription: caption } })
        .jpeg()
        .toBuffer();
}

export function plainImage(width, height) {
    return sharp({
        create: { width, height, channels: 3, background: "teal" },
    });
}

/** Stands in for the models, which have tests of their own, by reading the captions of `photoOf`. */
export const captionReader = {
    async recognise({ photos, correctedTitle }) {
        const captions = photos.map(photo => {
            const [, caption = "{}"] =
                photo.toString("latin1").match(/caption\((.*?)\)/) ?? [];
            return JSON.parse(decodeURIComponent(caption));
        });
        const seen = Object.assign({}, NOTHING_SEEN, ...captions);
        const corrected = seen.barcode && (await correctedTitle(seen.barcode));
        const title = corrected ?? seen.title;
        const { isCertain = Boolean(title) } = captions.at(-1);
        return { ...seen, title, isCertain };
    },
};

export function formOf(photos, fields = {}) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields))
        form.append(name, value);
    for (const photo of photos)
        form.append("photo", new Blob([photo]), "photo.jpg");
    return form;
}
