import { withoutStickers } from "@tagworth/rules/barcodes";
import {
    barcodesPrintedAs,
    isbnIn,
    isIsbn,
    issueNumberOf,
    withoutAddOn,
} from "../../catalogue/barcodes.js";
import { productsByBarcode } from "../candidates/byBarcode.js";
import { listingsWith } from "../candidates/products.js";

// A lone sale beside this many of another product is a seller's slip.
const SALES_TO_OUTVOTE_ONE = 3;
const PERIODICALS = ["comic", "magazine"];

/**
 * What an item's barcodes say: those `scanned` from its bars, and any that its `lines` of text spell out.
 * Gives the product that is `certain`, or else those `sharing` a barcode, and the item's own `barcode`.
 */
export async function decideByBarcode(
    db,
    { scanned, lines = [], correctedTitle },
) {
    const isbns = lines.map(line => isbnIn(line.text)).filter(Boolean);
    const read = productBarcodes([...scanned, ...isbns]);
    const printed = lines.flatMap(line => barcodesPrintedAs(line.text));
    const possible = [...new Set([...read, ...printed])];

    for (const barcode of possible) {
        const name = await correctedTitle?.(barcode);
        if (name) return { certain: { name }, sharing: [], barcode };
    }

    // The digits under a barcode that was scanned would only count its sales twice.
    const known = await productsByBarcode(db, read);
    const sharing =
        known.length > 0 ? known : await productsByBarcode(db, printed);

    const certain = certainByBarcode(sharing, possible);
    const unshared = read.find(
        barcode => sharing.length === 0 || barcode !== withoutAddOn(barcode),
    );
    return { certain, sharing, barcode: certain?.barcode ?? unshared ?? null };
}

/**
 * Leaves out a shop's sticker beside a maker's barcode, and a reading that missed its add-on.
 * An ISBN comes first, since some shops' stickers are numbered like a maker's.
 */
function productBarcodes(barcodes) {
    const distinct = [...new Set(barcodes)].filter(
        barcode => !barcodes.some(other => other.startsWith(`${barcode}+`)),
    );
    return withoutStickers(distinct).sort((a, b) => isIsbn(b) - isIsbn(a));
}

/** The one of the `products` that the barcodes name for certain, or null. */
function certainByBarcode(products, barcodes) {
    const [first, ...others] = products;
    if (!first) return null;

    const barcode = barcodes.find(
        each => withoutAddOn(each) === withoutAddOn(first.barcode),
    );
    const issue = issueNumberOf(barcode);
    if (issueNumberOf(first.barcode) !== null) {
        if (issue === null) return null;
    } else if (isPeriodical(first, barcode)) {
        const numbered = products.find(
            product => issue !== null && product.issue === issue,
        );
        return numbered ? { ...numbered, barcode } : null;
    }

    const isSlip = other =>
        other.weight === 1 &&
        first.weight >= SALES_TO_OUTVOTE_ONE &&
        other.barcode === first.barcode;
    return others.every(isSlip) ? first : null;
}

/** Whether other issues share the barcode's digits. A collected edition has an ISBN of its own. */
function isPeriodical({ listings, issue }, barcode) {
    const isNumbered = issue !== null && issueNumberOf(barcode) !== null;
    return (
        isNumbered ||
        (PERIODICALS.some(term => listingsWith([term], listings).length > 0) &&
            !isIsbn(barcode))
    );
}
