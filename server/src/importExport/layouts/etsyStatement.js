import { sumOf } from "@tagworth/rules/lists";
import { MONTH_FIRST } from "../../csv/cells.js";
import { amount, currency, date, label, required } from "../reading/columns.js";
import { noItem } from "../reading/entries.js";
import { NET_COLUMN } from "../reading/reconcile.js";
import { movement } from "./movements.js";

const ORDER_NUMBER = /\border(?: #|: )(\d+)/i;
// The buyer pays these, and Etsy passes them on.
const BUYERS_TAX = /^(tax|buyer fee)$/i;
const SALE = /^sale$/i;
const FEE = /^(fee|marketing|vat|transaction|listing)$/i;
const NO_ITEMS =
    "This doesn't say what was sold. Import Etsy's sold order items for the sale.";

/** The monthly statement has the fees, labels and refunds that the sold order items lack. */
export const etsyStatement = {
    name: "Etsy monthly statement",
    platform: "Etsy",
    signature: ["type", "info", "fees_taxes", "net"],
    columns: {
        soldDate: required(date("date")),
        type: label("type"),
        title: required(label("title", "description")),
        info: label("info"),
        currency: currency("currency"),
        fees: amount("fees_taxes"),
        gross: amount("amount"),
        net: amount("net"),
    },
    ownTotal: NET_COLUMN,
    usualDateOrder: () => MONTH_FIRST,
    orderOf: row => ORDER_NUMBER.exec(`${row.info} ${row.title}`)?.[1],

    readOrder(rows) {
        // The fees and tax that come back with a refund have rows of their own, on its day.
        const refundOf = ({ type, net, soldDate }) =>
            net > 0 &&
            (FEE.test(type) || BUYERS_TAX.test(type)) &&
            rows.find(
                row => /^refund/i.test(row.type) && row.soldDate === soldDate,
            );
        const credits = rows.filter(refundOf);
        return rows
            .filter(row => !credits.includes(row))
            .map(row =>
                entryIn(
                    row,
                    credits.filter(credit => refundOf(credit) === row),
                ),
            )
            .concat(rows.filter(hasOwnFee).map(ownFeeIn));
    },
};

// Older statements put the processing fee in the payment's row, and its credit in the refund's.
const hasOwnFee = ({ type, fees }) => SALE.test(type) && fees < 0;
const ownFeeIn = row =>
    entryIn(
        { ...row, type: "Fee", title: "Processing fee", net: row.fees },
        [],
    );
const ownCreditIn = ({ gross, fees }) => (gross && fees > 0 ? fees : 0);

function entryIn(row, credits) {
    if (SALE.test(row.type)) return noItem(row, NO_ITEMS);
    if (BUYERS_TAX.test(row.type) && /buyer|delivery/i.test(row.title))
        return noItem(row, "Not a sale: the buyer's tax.");

    const entry = movement(
        { ...row, type: typeOf(row), description: row.title },
        {
            net: sumOf([row, ...credits], ({ net }) => net),
            feesBack:
                ownCreditIn(row) +
                sumOf(credits, ({ type, net }) => (FEE.test(type) ? net : 0)),
            reference: [row.soldDate, row.net, row.title, row.info],
        },
    );
    if (
        entry.adjustment?.fees > 0 &&
        /^(transaction|processing) fee/i.test(row.title)
    )
        entry.adjustment.isSellingFee = true;
    // "Refund to buyer for Order #1" is no item's title.
    delete entry.adjustment?.title;
    return entry;
}

/** Etsy's types in the words of the other marketplaces. */
function typeOf({ type }) {
    if (/^(deposit|payment)$/i.test(type)) return "Transfer";
    return FEE.test(type) ? "Fee" : type;
}
