import { withoutAddOn } from "../catalogue/barcodes.js";
import { NOTHING_SEEN } from "../recognition/answer.js";
import { decideByBarcode } from "../recognition/decide/byBarcode.js";

const MAX_CANDIDATES = 6;

/** What a barcode's digits alone say of an item. @returns {Promise<Recognition>} */
export async function recogniseDigits(db, digits, correctedTitle) {
    const { certain, sharing, barcode } = await decideByBarcode(db, {
        scanned: [digits],
        correctedTitle,
    });
    if (certain) {
        const { name: title, category = null } = certain;
        return { ...NOTHING_SEEN, title, category, barcode, isCertain: true };
    }
    const names = [...new Set(sharing.map(({ name }) => name))];
    return {
        ...NOTHING_SEEN,
        barcode,
        candidates: names.slice(0, MAX_CANDIDATES),
        suggestedTitle: names.length === 0 ? withoutAddOn(digits) : null,
        nextPhoto: "cover",
    };
}
