import { memoize } from "../core/memoize.js";
import { storedPhotos } from "../photos/store.js";
import { appraise } from "./appraise.js";
import { findCorrectedTitle } from "./corrections.js";
import { priceChoices } from "./price.js";
import { scopeOf } from "./scope.js";
import { settleScan } from "./settle.js";

/** Identifies and prices a pending scan, and ends it. Only one with photos needs the `recogniser`. */
export async function runScan({ db, clock, recogniser }, scan) {
    const { userId, photoIds } = scan;
    const photos =
        photoIds.length > 0 ? await storedPhotos(db, userId, photoIds) : [];
    const scope = scopeOf({ db, clock }, scan);
    const found = await appraise(
        { db, recogniser },
        {
            ...scope,
            title: photos.length > 0 ? null : scan.title,
            barcode: scan.sentBarcode,
            photos: photos.map(photo => photo.image),
            correctedTitle: memoize(barcode =>
                findCorrectedTitle(db, userId, barcode),
            ),
        },
    );
    await settleScan(db, scan, {
        ...found,
        // A later photo need not show the barcode again.
        barcode: found.barcode ?? scan.barcode,
        choices: await priceChoices(db, found.choices, scope),
        failure: found.title ? null : "unrecognised",
    });
}
