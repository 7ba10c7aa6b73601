// A layout has:
// - `signature`: column names that only its files have together;
// - `columns`: how to read each row into named values, which are null where the file has none;
// - `readOrder(rows, {fileFields, choices})`: the entries for the rows of one order, or for one row;
// - `orderOf(row)`, if its rows have orders but no `order` column names them;
// - `ownTotal`, if its files have a net or total to check the entries against (see reconcile.js);
// - for a marketplace, its `platform` and perhaps a `usualDateOrder(currency)`, and a
//   `currencyIn(table)` if its amounts don't show their currency.
import { indexesOf } from "../reading/columns.js";
import { amazonOrders, amazonReport, amazonView } from "./amazon.js";
import { depop } from "./depop.js";
import { ebayEarnings } from "./ebayEarnings.js";
import { ebayListings } from "./ebayListings.js";
import { ebayOrders } from "./ebayOrders.js";
import { ebayTransactions } from "./ebayTransactions.js";
import { etsy } from "./etsy.js";
import { etsyStatement } from "./etsyStatement.js";
import { mercari } from "./mercari.js";
import { poshmark } from "./poshmark.js";
import { shopGoodwill } from "./shopGoodwill.js";
import { tagworth } from "./tagworth.js";
import { vendoo } from "./vendoo.js";
import { whatnotEarnings, whatnotShow } from "./whatnot.js";

// Before version 1.2 these files were taken for home-made sheets.
const LATER_LAYOUTS = [
    amazonOrders,
    amazonReport,
    amazonView,
    ebayEarnings,
    ebayListings,
    etsyStatement,
    shopGoodwill,
    whatnotEarnings,
    whatnotShow,
];
const LAYOUTS = [
    ...LATER_LAYOUTS,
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

export function wasReadAsSheet(names) {
    const layout = knownLayout(names);
    return !layout || LATER_LAYOUTS.includes(layout);
}
