import { unguardFormula } from "../formulas.js";
import {
    item,
    platformFields,
    reversalIn,
    skipped,
    UNPAID,
} from "../reading/entries.js";
import { withRefundRecognised } from "./refundEntry.js";
import { meaningOf, NEVER_A_SALE, REMOVALS } from "./statuses.js";

// Sellers often leave one of these standing when they fill in the sale.
const BEFORE_A_SALE = ["purchase", "sourced", "listed"];

/** The entry for a row of a sheet, whose status says what its price and date are. */
export function sheetEntry(row) {
    const meaning = meaningOf(row.status);
    if (meaning === "unpaid") return skipped(row, UNPAID);
    if (meaning === "expense") return expenseIn(row);

    const outcome = isSale(row, meaning)
        ? { status: "sold", soldPrice: row.soldPrice, soldDate: row.soldDate }
        : stockFields(row, meaning);
    const entry = item(row, {
        title: unguardFormula(row.title),
        category: unguardFormula(row.category),
        source: unguardFormula(row.source),
        bin: unguardFormula(row.bin),
        sku: unguardFormula(row.sku),
        notes: unguardFormula(row.notes),
        cost: row.cost,
        purchaseDate: row.purchaseDate,
        listPrice: row.listPrice,
        listedDate: row.listedDate,
        fees: row.fees,
        shipping: row.shipping,
        shippingCharged: row.shippingCharged,
        ...outcome,
        ...platformFields(
            outcome.status,
            unguardFormula(row.listings),
            unguardFormula(row.platform),
        ),
    });
    entry.reversed = reversalIn(row.status);
    if (entry.fields.status !== "sold" && (row.soldDate || row.purchaseDate))
        entry.ifSold = {
            soldDate: row.soldDate ?? row.purchaseDate,
            soldPrice: row.soldPrice ?? row.purchasePrice,
        };
    if (row.refund) entry.refund = row.refund;
    if (row.costLeft) entry.costLeft = row.costLeft;
    if (meaning === "purchase" && row.hasOneDate) entry.isPurchase = true;
    return entry;
}

function isSale({ soldPrice, soldDate, cost, hasOneDate }, meaning) {
    if (NEVER_A_SALE.includes(meaning)) return false;
    if (BEFORE_A_SALE.includes(meaning))
        return Boolean(soldDate) && !hasOneDate;
    // A sold price of 0 alone is no sale: formulas put it in the rows of unsold items.
    if (meaning === "sold" || soldPrice) return true;
    return Boolean(soldDate) && !(hasOneDate && cost !== null);
}

function stockFields(row, meaning) {
    const price = Math.abs(row.soldPrice) || null;
    const isCost = meaning === "purchase" && row.cost === null;
    // A sheet with one price column keeps the asking price there until the item sells.
    const listPrice = row.listPrice ?? (isCost ? null : price);
    const fields = { status: stockStatus(meaning, listPrice), listPrice };
    if (isCost) fields.cost = price;

    if (REMOVALS.includes(meaning))
        return { ...fields, removalReason: meaning, removedDate: row.soldDate };
    return row.hasOneDate
        ? { ...fields, purchaseDate: row.purchaseDate ?? row.soldDate }
        : fields;
}

function stockStatus(meaning, listPrice) {
    if (meaning === "unsold") return "unsold";
    return listPrice === null || ["sourced", "purchase"].includes(meaning)
        ? "sourced"
        : "listed";
}

function expenseIn(row) {
    const amount = Math.abs(
        row.cost || row.soldPrice || row.fees || row.shipping,
    );
    if (!amount) return skipped(row, "The expense has no amount.");

    const date = row.soldDate ?? row.purchaseDate;
    const note = row.title ?? "";
    const category = /^fee/i.test(row.status)
        ? "fees"
        : /^supplies/i.test(row.status)
          ? "supplies"
          : "other";
    return withRefundRecognised({
        line: row.line,
        reference: [date, note],
        adjustment: { date, note, category, other: amount },
    });
}
