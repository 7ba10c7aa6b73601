// Decides which sales are comps. Five recent comps make a confident verdict, so sales that only
// resemble the product are never given as more than four. `npm run bench:prices` measures it.
import { CONFIDENT_COMP_COUNT, compFigures } from "@tagworth/rules/compFigures";
import { daysBetween } from "@tagworth/rules/dates";
import { closeSales, isOwn } from "./closeSales.js";
import { compare } from "./likeness.js";
import { saysAll } from "./name.js";
import { areOneProduct } from "./oneProduct.js";
import { isVague } from "./vague.js";

// Prices move: a sale loses a tenth of its score in a week and a fifth in two months.
const AGEING = 0.05;
// A sale that scores a tenth less counts about half as much in a sample.
const SAMPLE_FOCUS = 6;

/** The comps among `sales`, best first. `wanted` and each sale's `listing` come from readListing. */
export function chooseComps(
    wanted,
    sales,
    { isGuess, barcode, rarityOf, today, limit },
) {
    const matches = closeSales(
        wanted,
        rate(wanted, sales, { barcode, rarityOf }),
        today,
    )
        .map(sale => ({
            score: sale.likeness * freshnessOf(sale, today),
            ...sale,
        }))
        .sort((a, b) => isOwn(b) - isOwn(a) || b.score - a.score)
        .slice(0, limit);
    if (compFigures(matches, today).confidence === "low") return matches;

    const isNamed =
        matches.some(sale => sale.hasBarcode) || !isVague(wanted, sales);
    return isNamed && !isGuess && areOneProduct(wanted, matches)
        ? matches
        : sampleOf(matches);
}

/** Adds each sale's `likeness`, and whether it `isVariant`, `hasBarcode` and `saysItAll` in words or by that barcode. */
function rate(wanted, sales, { barcode, rarityOf }) {
    const isKnownBarcode =
        Boolean(barcode) && sales.some(sale => sale.barcode === barcode);
    const isOtherEdition = sale =>
        isKnownBarcode && sale.barcode && sale.barcode !== barcode;

    return sales
        .filter(sale => !isOtherEdition(sale))
        .map(sale => {
            const { likeness, isVariant } = compare(
                wanted,
                sale.listing,
                rarityOf,
            );
            const hasBarcode = isKnownBarcode && sale.barcode === barcode;
            return {
                likeness: hasBarcode && !isVariant ? 1 : likeness,
                isVariant,
                hasBarcode,
                saysItAll:
                    !isVariant &&
                    (hasBarcode || saysAll(sale.listing, wanted.words)),
                ...sale,
            };
        });
}

function freshnessOf(sale, today) {
    return (
        1 - AGEING * Math.log1p(Math.max(0, daysBetween(sale.soldDate, today)))
    );
}

/** A few of the user's own sales, then others from cheap to dear, so that the range stays as wide as it is. */
function sampleOf(sales) {
    const size = CONFIDENT_COMP_COUNT - 1;
    const own = sales.filter(isOwn).slice(0, size / 2);
    const rest = sales
        .filter(sale => !own.includes(sale))
        .sort((a, b) => a.soldPrice - b.soldPrice);

    let total = 0;
    const weightUpTo = rest.map(sale => (total += sale.score ** SAMPLE_FOCUS));
    const saleAt = share =>
        rest[weightUpTo.findIndex(weight => weight >= share * total)];
    const steps = size - own.length;
    const picked = Array.from({ length: steps }, (_, step) =>
        saleAt((step + 0.5) / steps),
    );
    return sales.filter(sale => own.includes(sale) || picked.includes(sale));
}
