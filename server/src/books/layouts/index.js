// A layout has:
// - `signature`: column names that only its files have together;
// - `columns`: how to read each row into named values, which are null where the file has none;
// - `readOrder(rows)`: the entries for the rows that share an `orderOf(row)`, or for one row;
// - for a marketplace, its `platform` and perhaps a `usualDateOrder(currency)`, and the
//   `currency` if it has only one and its files don't name it.
import { indexesOf } from "../columns.js";
import { depop } from "./depop.js";
import { ebayOrders } from "./ebayOrders.js";
import { ebayTransactions } from "./ebayTransactions.js";
import { etsy } from "./etsy.js";
import { mercari } from "./mercari.js";
import { poshmark } from "./poshmark.js";
import { tagworth } from "./tagworth.js";
import { vendoo } from "./vendoo.js";

const LAYOUTS = [
    depop,
    ebayOrders,
    ebayTransactions,
    etsy,
    mercari,
    poshmark,
    tagworth,
    vendoo,
];

export function knownLayout(names) {
    return LAYOUTS.find(({ signature }) =>
        signature.every(name => indexesOf(name, names).length > 0),
    );
}
