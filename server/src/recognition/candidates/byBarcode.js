import { groupBy } from "@tagworth/rules/lists";
import {
    barcodeKey,
    withAddOn,
    withoutAddOn,
} from "../../catalogue/barcodes.js";
import { foundListing } from "./listings.js";
import {
    agreedProduct,
    isSpecific,
    listingsWith,
    weightOf,
} from "./products.js";

const MAX_TITLES = 60;

/**
 * The products that were sold under the barcodes, the most sold first, each with its `barcode` and `issue`.
 *
 * @returns {Promise<Candidate[]>}
 */
export async function productsByBarcode(db, barcodes) {
    const listings = await Promise.all(
        [...new Set(barcodes)].map(barcode => listingsByBarcode(db, barcode)),
    );
    return similarlyNamed(listings.flat())
        .flatMap(splitSeries)
        .sort((a, b) => weightOf(b) - weightOf(a))
        .map(group => ({
            ...agreedProduct(group),
            barcode: group[0].barcode,
            issue: issueOf(group[0]),
        }));
}

/**
 * The listings sold under a barcode, the most sold first, each with the `barcode` that it has.
 * Where the photo or the store lacks the add-on, these are the listings of every issue.
 *
 * @returns {Promise<FoundListing[]>}
 */
async function listingsByBarcode(db, barcode) {
    const digits = withoutAddOn(barcode);
    const exact = await listingsBetween(db, barcode, barcode);
    if (exact.length > 0) return exact;
    return listingsBetween(
        db,
        digits,
        digits === barcode ? withAddOn(digits, "99999") : digits,
    );
}

async function listingsBetween(db, first, last) {
    const rows = await db.rows(
        `select title, category, split_part(barcode, '+', 2) as add_on, count(*)::integer as weight
         from comp_sales join comp_titles on id = title_id
         where barcode between $1 and $2
         group by id, barcode order by weight desc, length(title), title limit $3`,
        [barcodeKey(first), barcodeKey(last), MAX_TITLES],
    );
    return rows.map(row =>
        foundListing({
            ...row,
            barcode: withAddOn(withoutAddOn(first), row.addOn),
        }),
    );
}

function similarlyNamed(listings) {
    const groups = [];
    for (const listing of listings) {
        const group = groups.find(([first]) => areSimilar(first, listing));
        if (group) group.push(listing);
        else groups.push([listing]);
    }
    return groups;
}

/** Under one barcode, half of the shorter name is enough, unless the two are numbered differently. */
function areSimilar(first, second) {
    const issues = [first, second].map(issueOf);
    const words = first.nameTerms.filter(term =>
        second.nameTerms.includes(term),
    );
    const shorter = Math.min(first.nameTerms.length, second.nameTerms.length);
    return (
        words.length >= shorter / 2 &&
        (issues.includes(null) || issues[0] === issues[1])
    );
}

function issueOf({ tokens }) {
    const number = tokens.find(
        ({ role, text }) =>
            ["model", "variant"].includes(role) && /^\d{1,3}$/.test(text),
    );
    return number ? Number(number.text) : null;
}

/** A maker can give a whole series one barcode, and their names then differ by as little as a word. */
function splitSeries(listings) {
    for (const term of new Set(listings.flatMap(properNamesOf))) {
        const some = listingsWith([term], listings);
        const rest = listings.filter(listing => !some.includes(listing));
        if (haveOwnName(some, rest) && haveOwnName(rest, some))
            return [some, rest].flatMap(splitSeries);
    }
    if (isSpecific(agreedProduct(listings))) return [listings];

    // Listings that agree only on "Hot Wheels" are of different cars.
    const byName = groupBy(listings, each => properNamesOf(each).sort().join());
    return [...byName.values()];
}

/** Whether each of the listings has a word that the `others` never use. One sale's word may be chatter. */
function haveOwnName(listings, others) {
    const isOwn = term =>
        weightOf(listingsWith([term], listings)) > 1 &&
        listingsWith([term], others).length === 0;
    return (
        listings.length > 0 &&
        listings.every(listing => properNamesOf(listing).some(isOwn))
    );
}

/** The terms of a listing's name other than its brand, kind, colour and the like. */
const properNamesOf = ({ tokens, nameTerms }) =>
    tokens
        .filter(({ role, term }) => role === "name" && nameTerms.includes(term))
        .map(({ term }) => term);
