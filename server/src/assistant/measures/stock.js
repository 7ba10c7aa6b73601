import { percentile } from "@tagworth/rules/compFigures";
import { estimatedProfit } from "@tagworth/rules/itemFigures";
import { isSold } from "@tagworth/rules/itemStatus";
import { sumOf } from "@tagworth/rules/lists";
import { platformFor } from "@tagworth/rules/platforms";
import { portfolioOf } from "@tagworth/rules/portfolio";
import { daysListed } from "@tagworth/rules/staleStock";
import { daysHeld } from "../selecting/filters.js";
import { LISTINGS, PURCHASES, REMOVALS, STOCK } from "../selecting/kinds.js";
import { countOf } from "../selecting/select.js";
import { has } from "../vocabulary/tags.js";
import { percentOf, WAIT } from "./sales.js";

/** Null if there are items and none has the amount, since 0 would say too much. */
const sumOfKnown =
    amountOf =>
    ({ rows, summary }) => {
        const known = rows
            .map(item => amountOf(item, summary))
            .filter(amount => amount !== null);
        return rows.length > 0 && known.length === 0
            ? null
            : sumOf(known, Number);
    };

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
        needs: "howMany|most|fewest buy, item+buy, howMany noCost",
        label: "Items bought",
        says: "You bought {rows}.",
        shows: "spend",
    },
    listedCount: {
        ...COUNT,
        kind: LISTINGS,
        needs: "list listedIn|period|unit|weekday",
        allows: "howMuch",
        label: "Items listed",
        says: "You listed {rows}.",
    },
    spend: {
        ...COST,
        kind: PURCHASES,
        needs: "pay|cost !period:afterVerb+pay|cost, howMuch|money|price|total buy, highest|lowest+buy, highest|lowest+price !group",
        phrase: "{value} spent",
        says: "You spent {value} on {rows}.",
        shows: "boughtCount",
    },
    soldShare: {
        kind: PURCHASES,
        unit: "percent",
        needs: "percent+goods|buy|stock+sell+edge",
        label: "Share sold",
        of: ({ rows }) => percentOf(rows.filter(isSold).length, rows.length),
        says: "You have sold {value} of the {rows}.",
        shows: "boughtCount",
    },
    removedCount: {
        ...COUNT,
        kind: REMOVALS,
        needs: "gone",
        label: "Items",
        says: "You have {rows}.",
        shows: "removedCost",
    },
    removedCost: {
        ...COST,
        kind: REMOVALS,
        needs: "gone",
        allows: "pay cost worth",
        says: "You paid {value} for {rows}.",
    },
    stockCount: {
        ...COUNT,
        kind: STOCK,
        needs: "howMany held|list, howMany goods:final !platformName|sourceName, most|fewest held|list, total+list",
        label: "Items",
        says: "You have {rows}.",
        shows: "stockValue stockCost",
    },
    potential: {
        ...MONEY,
        kind: STOCK,
        needs: "potential, if+goods|held|list sell|soldPrice, if+sell|soldPrice+goods|held|list, will make|profit held|list|listPrice|named",
        allows: "will make profit listPrice afterFees sell soldPrice",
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
        needs: "pay|cost held|list|worth, money+held !left",
        allows: "worth",
        phrase: "{value} tied up",
        says: "You have {value} tied up in {rows}.",
        shows: "stockValue",
    },
    listPrice: {
        ...MONEY,
        kind: STOCK,
        needs: "listPrice, price held|list, howMuch named list, howMuch+list+goods",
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
        needs: "howLong held|list|goods, howManyDays+goods|items, highest+howLong !group",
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
        needs: "held !money+left, worth|list !listedIn",
        allows: "listPrice",
        label: "Value",
        of: ({ rows }) => portfolioOf(rows).value,
        phrase: "{value} of stock",
        says: "You have {rows}, worth {value}. That's at list price, or at cost where there is none.",
        saysOfOne:
            "{title} is in your books at {value}. Scan it to see what it sells for now.",
        shows: "stockCost",
    },
};
