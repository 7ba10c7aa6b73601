// "Xbox 500GB controller" may be a controller, or a console that comes with one. Its price tells which.
import { isTerse } from "../catalogue/compare.js";
import { listedBrand, listedKind } from "../catalogue/lexicon.js";
import { areUnrelated } from "../catalogue/unrelated.js";
import { medianOf, priceAt } from "./prices.js";

// Beside the devices' middle half, a worn one sells for this much less, and one with extras for this much more.
const MARGIN = { below: 0.8, above: 1.5 };
// Few of a device's listings are worded so. An accessory that sells more often than this has a price of its own.
const MAX_SHARE = 0.1;

/** An accessory's RatedSales, without those that are really of the device that it belongs to. */
export function withoutDevices(rated, { wanted, candidates }) {
    if (!isTerse(wanted.product)) return rated;

    const deviceTerms = linesAndModelsOf(wanted.product);
    const devices = candidates
        .filter(
            ({ product }) =>
                isDevice(product, deviceTerms) &&
                areUnrelated(wanted.product, product),
        )
        .flatMap(({ product, sales }) =>
            sales.map(sale => ({ product, sale })),
        );
    if (devices.length === 0) return rated;

    const least = MARGIN.below * priceAt(0.25, devices);
    const asDear = rated.filter(
        ({ sale, hasBarcode }) => !hasBarcode && sale.soldPrice >= least,
    );
    // Beside an accessory's own name, a word is the device's only if its listings use it too.
    const mayBeOfDevice = (term, { measures }) =>
        wanted.product.names.length === 0 ||
        measures.includes(term) ||
        devices.some(({ product }) => product.terms.includes(term));
    const suspect = asDear.filter(sale => {
        const term = termAfterDevice(sale, deviceTerms);
        return sale.isOther || (term && mayBeOfDevice(term, sale.product));
    });
    const areDevices =
        asDear.length <= MAX_SHARE * devices.length &&
        suspect.length >= asDear.length / 2 &&
        medianOf(asDear) <= MARGIN.above * priceAt(0.75, devices);
    return areDevices ? rated.filter(sale => !asDear.includes(sale)) : rated;
}

function linesAndModelsOf({ brands, models, variants }) {
    const lines = brands.filter(brand => listedBrand(brand).maker);
    return [...lines, ...models, ...variants];
}

function isDevice({ terms, kind, parts, forms }, deviceTerms) {
    return (
        listedKind(kind)?.knownBy === "model" &&
        parts.length + forms.length === 0 &&
        deviceTerms.some(term => terms.includes(term))
    );
}

/** The term of its own, if any, with which a listing goes on from the device's name before it comes to the accessory. */
function termAfterDevice(
    { product: { terms }, comparison: { added } },
    deviceTerms,
) {
    const nameEnd = terms.findLastIndex(term => deviceTerms.includes(term));
    const [next, ...rest] = terms.slice(nameEnd + 1);
    const isBetween =
        added.includes(next) && rest.some(term => !added.includes(term));
    return isBetween ? next : null;
}
