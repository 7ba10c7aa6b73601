import { readFile } from "node:fs/promises";
import { scan } from "../../server/test/support/scans.js";

const ISBN = "9780000000002";

/** Scans one of the sample photos for `user`, and gives the result. */
export async function scanSample(user, name) {
    const photo = await readFile(
        new URL(`../../dev/samples/photos/${name}.jpg`, import.meta.url),
    );
    return scan(user, { photos: [photo] });
}

/** Stores two results that no sample gives without the image model: look-alikes, and an unknown ISBN. */
export async function addUncertainScans(db, user) {
    const bowl = await scanSample(user, "pyrex-box");
    await db.run(
        `update scans set title = 'Mixing bowl', title_source = 'uncertain', doubt = 'photo', next_photo = 'label',
                          comps = replace(comps::text, '"same"', '"similar"')::jsonb
         where id = $1`,
        [bowl.id],
    );
    const book = await scanSample(user, "blank-wall");
    await db.run(
        "update scans set barcode = $2, suggested_title = $2 where id = $1",
        [book.id, ISBN],
    );
}
