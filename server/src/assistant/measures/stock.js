import { percentile } from "@tagworth/rules/compFigures";
import { estimatedProfit } from "@tagworth/rules/itemFigures";
import { isSold } from "@tagworth/rules/itemStatus";
import { platformFor } from "@tagworth/rules/platforms";
import { portfolioOf } from "@tagworth/rules/portfolio";
import { daysListed } from "@tagworth/rules/staleStock";
import { has } from "../patterns.js";
import { daysHeld } from "../selecting/filters.js";
import { LISTINGS, PURCHASES, REMOVALS, STOCK } from "../selecting/kinds.js";
import { countOf } from "../selecting/select.js";
import { percentOf, sumOfKnown, WAIT } from "./sales.js";

const IF_SOLD = "if sell|soldPrice listPrice? &goods|items|held|list";

const COUNT = { unit: "count", isSum: true, of: countOf };
const MONEY = { unit: "money", isSum: true };
const COST = {
    ...MONEY,
    label: "Cost",
    of: sumOfKnown(item => item.cost),
    isCost: true,
    needsField: "cost",
    saysOfOne: "You paid {value} for {title}.",
};

export const STOCK_MEASURES = {
    boughtCount: {
        ...COUNT,
        kind: PURCHASES,
        forms: "&howMany|most|fewest buy, howMany+buy:plural make, item+buy, howMany noCost",
        label: "Items bought",
        says: "You bought {rows}.",
        shows: "spend",
    },
    listedCount: {
        ...COUNT,
        kind: LISTINGS,
        forms: "list &listedIn|period|unit|weekday, howMany list:verb",
        allows: "howMuch",
        label: "Items listed",
        says: "You listed {rows}.",
    },
    spend: {
        ...COST,
        kind: PURCHASES,
        forms: `pay|cost buy? !period:afterVerb+cost,
            buy cost, price buy !group|vs, &howMuch|money|total buy,
            highest|lowest+buy, highest|lowest+price !group|vs`,
        phrase: "{value} spent",
        says: "You spent {value} on {rows}.",
        shows: "boughtCount",
    },
    soldShare: {
        kind: PURCHASES,
        unit: "percent",
        forms: "percent+goods|buy|stock+sell+edge",
        label: "Share sold",
        of: ({ rows }) => percentOf(rows.filter(isSold).length, rows.length),
        says: "You have sold {value} of the {rows}.",
        shows: "boughtCount",
    },
    removedCount: {
        ...COUNT,
        kind: REMOVALS,
        forms: "gone",
        label: "Items",
        says: "You have {rows}.",
        shows: "removedCost",
    },
    removedCost: {
        ...COST,
        kind: REMOVALS,
        forms: "pay|cost|worth? gone pay|cost|worth?",
        says: "You paid {value} for {rows}.",
    },
    stockCount: {
        ...COUNT,
        kind: STOCK,
        forms: "&howMany|most|fewest held|list, total+list",
        label: "Items",
        says: "You have {rows}.",
        shows: "stockValue stockCost",
    },
    potential: {
        ...MONEY,
        kind: STOCK,
        forms: `potential make?,
            profit? will? make|profit ${IF_SOLD},
            ${IF_SOLD} will? make|profit? will+make?,
            &held|list|listPrice|named profit? will make|profit listPrice?`,
        allows: "afterFees",
        label: "Estimated profit",
        of: sumOfKnown((item, { platforms, defaultPlatformId }) =>
            estimatedProfit(
                item,
                platformFor(platforms, item.platformId, defaultPlatformId),
            ),
        ),
        says: "You'd make about {value} on {rows}. That's at list price, after cost, the usual fees and any shipping that you've set.",
        needsField: "listPrice",
        shows: "listPrice stockCost",
    },
    stockCost: {
        ...COST,
        kind: STOCK,
        forms: "&held|list pay|cost !list:listing, worth cost, cost+worth, money+held !left",
        phrase: "{value} tied up",
        says: "You have {value} tied up in {rows}.",
        shows: "stockValue",
    },
    listPrice: {
        ...MONEY,
        kind: STOCK,
        forms: "listPrice, &held|list price, howMuch named list, howMuch+list+goods",
        label: "List price",
        needsField: "listPrice",
        of: sumOfKnown(item => item.listPrice),
        phrase: "{value} in list prices",
        says: "You're asking {value} for {rows}.",
        shows: "stockCost",
    },
    age: {
        ...WAIT,
        kind: STOCK,
        forms: "howLong &held|list|goods !list:verb !held:did, howManyDays+goods|items, highest+howLong !group",
        allows: "average median",
        label: "Typical wait",
        of({ rows, filters, summary }) {
            const daysOf = has(filters, "listed") ? daysListed : daysHeld;
            const waits = rows.map(item => daysOf(item, summary.today));
            return percentile(waits, 0.5);
        },
        phrase: "a typical wait of {value}",
        says: "Things have typically been waiting {value}. That's the median of {rows}.",
        saysOfOne: "{title} has been waiting {value}.",
    },
    stockValue: {
        ...MONEY,
        kind: STOCK,
        forms: "held !money+left, worth listPrice? !worth:i, list !listedIn !list:did",
        label: "Value",
        of: ({ rows }) => portfolioOf(rows).value,
        phrase: "{value} of stock",
        says: "You have {rows}, worth {value}. That's at list price, or at cost where there is none.",
        saysOfOne:
            "{title} is in your books at {value}. Scan it to see what it sells for now.",
        shows: "stockCost",
    },
};
