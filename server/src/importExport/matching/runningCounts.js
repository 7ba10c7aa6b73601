// A sheet can keep one row for a product, and raise its "Qty sold" with each sale. Each rise is then
// a sale of its own, so that the earlier ones keep their dates.
import { groupBy, pick, rising } from "@tagworth/rules/lists";
import { quantityNote } from "../reading/entries.js";
import { soldCountQuestion } from "../reading/questions.js";
import { plainTitle } from "../titles.js";
import { otherSheetSales } from "./earlierEntries.js";
import { byKey } from "./entryKeys.js";

const AMOUNTS = ["soldPrice", "cost", "fees", "shipping", "shippingCharged"];
const COUNTED_MORE =
    "Earlier imports counted more than this row does. Undo them to lower it.";
const COUNTED_SINCE = "A later import has counted the units left.";
const SALE_SKIPPED = "The units left are skipped with the row's sale.";

const productOf = ({ fields }) =>
    [plainTitle(fields.title), fields.purchaseDate, fields.sku].join("|");
const offerOf = entry =>
    `${productOf(entry)}|${entry.fields.soldPrice / entry.quantitySold}`;
const figuresOf = ({ fields, quantitySold }) =>
    [fields.soldDate, fields.soldPrice, quantitySold].join("|");

/** Ties each counted row to what it said when last imported. Returns the questions that this raises. */
export function followRunningCounts(entries, known, choices) {
    const counted = entries.filter(entry => entry.quantitySold);
    if (counted.length === 0) return [];

    const earlier = byKey(known.earlier);
    const takeLastCount = lastCounts(entries, known);
    let question;
    for (const entry of counted) {
        const last = !earlier.has(entry.key) && takeLastCount(entry);
        if (last) {
            if (
                entry.quantitySold !== last.quantitySold &&
                !isSameDay(entry, last)
            )
                question ??= soldCountQuestion(entry, last, choices);
            follow(entry, last, choices.soldCounts === "running");
        }
        const soldBefore =
            entry.soldBefore ?? earlier.get(entry.key)?.soldBefore;
        if (soldBefore && !exceeds(entry, soldBefore))
            entry.skip = COUNTED_MORE;
    }
    followUnitsLeft(entries, counted, earlier);
    return question ? [question] : [];
}

/** The entry with only the part of its amounts that earlier imports have not made into sales. */
export function lessSoldBefore(entry) {
    const { soldBefore, quantitySold } = entry;
    if (!soldBefore) return entry;

    const fields = { ...entry.fields };
    for (const field of AMOUNTS.filter(each => each in fields))
        fields[field] -= soldBefore[field] ?? 0;
    if (fields.notes === quantityNote(quantitySold))
        fields.notes = quantityNote(quantitySold - soldBefore.quantitySold);
    return { ...entry, fields, statedFields: entry.fields };
}

/** Makes a function that gives the earlier state of a row, and never gives the same one twice. */
function lastCounts(entries, known) {
    const taken = new Set(
        known.earlier.flatMap(({ soldBefore }) => soldBefore?.itemIds ?? []),
    );
    const sales = otherSheetSales(entries, known).filter(
        sale => sale.quantitySold,
    );
    const byOffer = groupBy(sales, offerOf);
    const byProduct = groupBy(sales, productOf);
    // These find a running row whose title has been corrected.
    const byFigures = groupBy(
        sales.filter(sale => sale.soldBefore),
        figuresOf,
    );

    function takeFrom(group = []) {
        while (taken.has(group.at(-1)?.itemId)) group.pop();
        const last = group.pop();
        if (last) taken.add(last.itemId);
        return last;
    }
    return entry =>
        takeFrom(byOffer.get(offerOf(entry))) ??
        takeFrom(
            byProduct.get(productOf(entry)) ?? byFigures.get(figuresOf(entry)),
        );
}

const isSameDay = (entry, last) =>
    entry.fields.soldDate === last.fields.soldDate;

/** A rise adds a sale. A correction of a row that has risen before goes to its last sale, whose key it takes. */
function follow(entry, last, isRunning) {
    const rise = entry.quantitySold - last.quantitySold;
    if (rise === 0 || isSameDay(entry, last)) {
        // Selling out is no correction, since the units left in stock need a sale to end them.
        if (rise > 0 && entry.isSoldOut) countAfter(entry, last);
        else if (last.soldBefore) entry.key = last.key;
    } else if (isRunning) countAfter(entry, last);
}

function countAfter(entry, last) {
    entry.sheetId = last.sheetId;
    entry.soldBefore = {
        ...pick(last.fields, AMOUNTS),
        ...pick(last, ["quantitySold", "refund"]),
        itemIds: [...(last.soldBefore?.itemIds ?? []), last.itemId],
    };
}

function exceeds({ fields, quantitySold }, soldBefore) {
    return (
        quantitySold > soldBefore.quantitySold &&
        !AMOUNTS.some(field => fields[field] < soldBefore[field])
    );
}

/** An old copy of the sheet must not bring back units that have sold since. */
function followUnitsLeft(entries, counted, earlier) {
    const salesByLine = new Map(counted.map(sale => [sale.line, sale]));
    for (const entry of entries.filter(each => each.isUnitsLeft)) {
        const sale = salesByLine.get(entry.line);
        if (!sale || sale.skip) {
            entry.skip = SALE_SKIPPED;
            continue;
        }
        entry.leftAfter = {
            soldDate: sale.fields.soldDate,
            quantitySold: sale.quantitySold,
        };
        const last = earlier.get(entry.key)?.leftAfter;
        const isRepeat =
            earlier.get(sale.key)?.quantitySold === sale.quantitySold;
        if (isRepeat && last && isBefore(entry.leftAfter, last))
            entry.skip = COUNTED_SINCE;
    }
}

const isBefore = (a, b) =>
    (rising(a.soldDate, b.soldDate) || a.quantitySold - b.quantitySold) < 0;
