// What becomes of the items that an earlier version made of a file's rows (see matching/oldReadings.js).
import { BLANK_ITEM, ITEMS } from "@tagworth/rules/items";
import { groupBy } from "@tagworth/rules/lists";
import { withoutBlanks } from "@tagworth/rules/records/values";
import { byKey } from "../matching/entryKeys.js";
import { CANCELLED, SHEET } from "../reading/entries.js";

const NO_ITEM = "An earlier import took this row for an item.";
const SECOND_ITEM = "An earlier import made a second item of this row.";

/**
 * @typedef {object} Deletion
 * @property {number} line
 * @property {object} item
 * @property {object} oldReading The entry that made it.
 * @property {string} reason
 */

/**
 * Gives the `deletions` of items that nobody has touched since, the `keptReadings` of those that the
 * seller wants anyway, and `toMend`, a Map from the key of each entry that takes over an item to its
 * old reading.
 */
export function sortMisreadItems({ entries, oldReadings }, known, { keptIds }) {
    const deletions = [];
    const keptReadings = [];
    const toMend = new Map();
    if (oldReadings.size === 0) return { deletions, keptReadings, toMend };

    const items = new Map(known.items.map(item => [item.id, item]));
    const earlier = byKey(known.earlier);
    const importsByItem = groupBy(known.earlier, entry => entry.itemId);
    const returnedIds = new Set(known.returns.map(each => each.itemId));
    const reread = entries.filter(({ line }) => oldReadings.has(line));
    const bought = new Set(
        reread.filter(entry => entry.isPurchase).map(entry => entry.plainTitle),
    );

    for (const [line, [entry]] of groupBy(reread, each => each.line)) {
        const oldReading = oldReadings.get(line);
        const item = items.get(oldReading.itemId);
        if (
            !item ||
            item.deletedAt ||
            item.currency !== known.currency ||
            returnedIds.has(item.id)
        )
            continue;

        const otherImports = importsByItem
            .get(item.id)
            .filter(({ key }) => ![oldReading.key, entry.key].includes(key));
        const ownItemId = earlier.get(entry.key)?.itemId ?? item.id;
        // A ledger's purchase and its sale are one item, which is the purchase's.
        const isSaleOfPurchase =
            entry.fields?.status === "sold" && bought.has(entry.plainTitle);
        const reason =
            whyNoItem(entry) ??
            (ownItemId !== item.id || isSaleOfPurchase ? SECOND_ITEM : null);

        if (keptIds.includes(item.id)) keptReadings.push(oldReading);
        else if (reason) {
            if (
                otherImports.length === 0 &&
                isUntouched(item, oldReading, known.platforms)
            )
                deletions.push({ line, item, oldReading, reason });
        } else if (
            isReadAnew(entry, oldReading) &&
            item.status === oldReading.fields.status &&
            !otherImports.some(({ order }) => order)
        )
            toMend.set(entry.key, oldReading);
    }
    return { deletions, keptReadings, toMend };
}

function whyNoItem({ adjustment, isNoItem, reversed }) {
    return adjustment || isNoItem || reversed === CANCELLED ? NO_ITEM : null;
}

/** A sheet's other rows correct their own earlier readings. */
function isReadAnew({ key, fields, origin, isPurchase }, oldReading) {
    return fields && key !== oldReading.key && (origin !== SHEET || isPurchase);
}

/** Whether all that an item holds came from that entry. */
function isUntouched(item, { fields, estimates }, platforms) {
    const platformId = platforms.find(
        ({ name }) => name === fields.platform,
    )?.id;
    const imported = {
        ...fields,
        ...estimates,
        platformId,
        currency: item.currency,
    };
    return Object.entries(withoutBlanks(ITEMS, item)).every(
        ([field, value]) =>
            ITEMS.fields[field].isDerived || value === imported[field],
    );
}

/** What is `known` of an account, as if those items had never been made. */
export function withoutDeleted(known, deletions) {
    const ids = new Set(deletions.map(({ item }) => item.id));
    return {
        ...known,
        items: known.items.filter(({ id }) => !ids.has(id)),
        earlier: known.earlier.filter(({ itemId }) => !ids.has(itemId)),
    };
}

/** The changes that empty each field in which an item still has its old reading. A flat cost was the seller's choice. */
export function readingUndone(item, { fields, estimates }) {
    const imported = { ...fields, fees: estimates?.fees ?? fields.fees };
    const misread = Object.keys(imported).filter(
        field => field !== "title" && item[field] === imported[field],
    );
    return Object.fromEntries(
        misread.map(field => [field, BLANK_ITEM[field] ?? null]),
    );
}
