import { isIsbn } from "../catalogue/barcodes.js";
import { listedKind } from "../catalogue/lexicon.js";
import { readProduct } from "../catalogue/listing.js";

const MAX_LENGTH = 100;

/** The kind of thing that a scan's postage is remembered for, such as "skillet", or null. */
export function postageKindOf({ title, titleSource, kind, category, barcode }) {
    if (barcode && isIsbn(barcode)) return "book";

    // A film's title can name any kind of thing, so the photo counts first unless the user overruled it.
    const isTyped = ["typed", "remembered"].includes(titleSource);
    const listed = (isTyped ? [title, kind] : [kind, title])
        .map(words => words && listedKind(readProduct(words).kind))
        .find(Boolean);
    if (listed) return listed.name;
    return (
        category
            ?.toLowerCase()
            .replaceAll(".", "")
            .slice(0, MAX_LENGTH)
            .trim() || null
    );
}
