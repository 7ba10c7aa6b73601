import {
    isProfitUnknown,
    salesTotals,
    sellingSpeed,
} from "@tagworth/rules/analytics";
import { netTotals } from "@tagworth/rules/analyticsReport";
import { sumOf } from "@tagworth/rules/lists";
import { RETURNS, SALES, STOCK, WHOLE_BUSINESS } from "../selecting/kinds.js";
import { countOf, select } from "../selecting/select.js";
import { implied } from "../vocabulary/tags.js";

const total =
    pick =>
    ({ rows }) =>
        pick(salesTotals(rows));
export const percentOf = (part, whole) =>
    part !== null && whole > 0 ? (part * 100) / whole : null;
const knownProfit = total(totals =>
    isProfitUnknown(totals) ? null : totals.profit,
);

const netOf = ({ rows, period, summary }) =>
    netTotals(summary, period, salesTotals(rows).profit);

const SUM = { kind: SALES, unit: "money", isSum: true };
const OF_BUSINESS = { ...SUM, kind: WHOLE_BUSINESS, takesNoRows: true };
export const WAIT = {
    unit: "days",
    isCost: true,
    extremes: ["longest", "shortest"],
};
const RATE = { kind: SALES, unit: "percent" };
const onlyShown = (label, of) => ({ ...SUM, label, of });

const PROFIT = {
    ...SUM,
    needs: "profit|make",
    allows: "afterFees afterCosts",
    label: "Profit",
    of: knownProfit,
    says: "You made {phrase} on {rows}.",
    needsField: "cost",
    shows: "revenue refunds? cogs fees shipping",
};

/** A cost of selling gives two measures: its share of revenue, and its sum. */
const sellingCost = (tag, label, amountOf, shows = `${tag}Rate revenue`) => ({
    [`${tag}Rate`]: {
        ...RATE,
        needs: `${tag} percent, howMuch+revenue|sale+${tag}, highest|lowest ${tag} platform|pair`,
        allows: `pay revenue average ${tag}+cost`,
        besideGroups: [tag],
        isCost: true,
        label: `${label}, share of sales`,
        of: total(totals => percentOf(amountOf(totals), totals.revenue)),
        phrase: `{value} of sales going to ${label.toLowerCase()}`,
        says: `${label} took {value} of what came in on {rows}.`,
        shows: `${tag} revenue`,
    },
    [tag]: {
        ...SUM,
        needs: tag,
        allows: "pay cost",
        besideGroups: [`${tag}Rate`],
        isCost: true,
        label,
        of: total(amountOf),
        phrase: `{value} in ${label.toLowerCase()}`,
        says: "You paid {phrase} on {rows}.",
        shows,
    },
});

export const SALES_MEASURES = {
    salesCount: {
        ...SUM,
        unit: "count",
        needs: "howMany sell|sale|flip|loss|profitable, most|fewest sell|sale|flip|loss, item+sell",
        allows: "make",
        label: "Items sold",
        of: countOf,
        says: "You made {rows}.",
        shows: "revenue profit",
    },
    netProfit: {
        ...OF_BUSINESS,
        needs: "net|netProfit",
        allows: "make profit",
        label: "Net profit",
        of: selection => netOf(selection).netProfit,
        says: "Your net profit is {value}{scope}. That's {profit} profit, less expenses and any lost stock.",
        needsField: "cost",
        shows: "profit overheads lostStock?",
    },
    allCosts: {
        ...OF_BUSINESS,
        needs: "cost:costs !item|sell|sale",
        isCost: true,
        label: "All costs",
        of: selection =>
            sumOf(["cogs", "fees", "shipping"], name =>
                SALES_MEASURES[name].of(selection),
            ) + netOf(selection).expenses.total,
        says: "Your costs come to {value}{scope}. That's the goods that sold, fees, shipping and expenses.",
        shows: "cogs fees shipping overheads",
    },
    overheads: onlyShown("Expenses", sales => netOf(sales).expenses.total),
    lostStock: onlyShown("Lost stock", sales => netOf(sales).removed.lost),
    profitBeforeFees: {
        ...SUM,
        needs: "profit|make beforeFees",
        label: "Profit before fees",
        of(selection) {
            const { profit, fees } = salesTotals(
                selection.rows.filter(line => line.cost !== null),
            );
            return knownProfit(selection) === null ? null : profit + fees;
        },
        says: "You made {value} profit before fees on {rows}.",
        needsField: "cost",
        shows: "fees profit revenue",
    },
    losses: {
        ...SUM,
        needs: "loss",
        allows: "make take",
        isLoss: true,
        extremes: ["biggest", "smallest"],
        label: "Lost",
        of: knownProfit,
        phrase: "{value} in losses",
        says: "Your losses come to {value} on {rows}.",
        saysOfOne: "{title} ended at {value}.",
        shows: "revenue cogs",
    },
    profit: PROFIT,
    netOfPart: {
        ...PROFIT,
        needs: "net",
        allows: "make profit afterFees afterCosts",
        says: `${PROFIT.says} Expenses aren't taken off, since they belong to the whole business.`,
    },
    revenue: {
        ...SUM,
        needs: "revenue|sale, howMuch|money|total sell, total soldPrice, worth+what|item+sell",
        allows: "make beforeFees",
        label: "Revenue",
        of: total(totals => totals.revenue),
        phrase: "{value} in revenue",
        says: "You took in {value} on {rows}.",
        shows: "refunds? salesCount profit",
    },
    soldPrice: {
        kind: SALES,
        unit: "money",
        needs: "soldPrice, rank+listPrice+sale, price sell|sale|category|platform|brand !buy|held|list, average price !buy, highest|lowest+sale, average+sale, sell+highest|lowest",
        allows: "average price",
        label: "Average sold price",
        of: total(totals => totals.averageSoldPrice),
        phrase: "an average price of {value}",
        says: "You got {value} an item on average, on {rows}.",
        saysOfOne: "{title} sold for {value}.",
        shows: "revenue profit",
    },
    roi: {
        ...RATE,
        needs: "roi",
        allows: "make average percent",
        label: "ROI",
        of: total(totals => totals.roiPct),
        phrase: "{value} ROI",
        says: "Your ROI is {value} on {rows}. ROI is profit as a share of what the items cost.",
        needsField: "cost",
        shows: "profit cogs",
    },
    margin: {
        ...RATE,
        needs: "margin, profit percent",
        allows: "make average percent revenue",
        label: "Margin",
        of: total(totals => totals.marginPct),
        says: "Your margin is {value} on {rows}. Margin is profit as a share of revenue.",
        needsField: "cost",
        shows: "profit revenue",
    },
    payout: {
        ...SUM,
        needs: "payout, revenue|sale afterFees, howMuch|what+afterFees",
        allows: "afterFees",
        label: "Paid to you",
        of: total(totals => totals.revenue - totals.refunds - totals.fees),
        says: "You were paid {value} on {rows}. That's revenue less refunds and fees, before shipping.",
        shows: "revenue refunds? fees shipping",
    },
    ...sellingCost("fees", "Fees", totals => totals.fees),
    ...sellingCost("shipping", "Shipping", totals => totals.shipping),
    ...sellingCost(
        "feesAndShipping",
        "Fees and shipping",
        totals => totals.fees + totals.shipping,
        "fees shipping",
    ),
    shippingCharged: {
        ...SUM,
        needs: "shippingCharged",
        label: "Shipping charged",
        of: ({ rows }) => sumOf(rows, line => line.shippingCharged),
        says: "Buyers paid you {value} for shipping on {rows}.",
        shows: "shipping",
    },
    cogs: {
        ...SUM,
        needs: "cogs, cost sell|sale, pay+sell, pay+goods|what+sell",
        isCost: true,
        label: "Cost of items sold",
        of: total(totals => totals.cost),
        phrase: "{value} in cost of goods",
        says: "The goods cost you {value} on {rows}.",
        saysOfOne: "You paid {value} for {title}.",
        needsField: "cost",
        shows: "revenue profit",
    },
    daysToSell: {
        ...WAIT,
        kind: SALES,
        needs: "speed, howLong sell, howManyDays take sell",
        allows: "howLong howManyDays take average median",
        label: "Days to sell",
        needsField: "listedDate",
        of: ({ rows }) => sellingSpeed(rows).medianDays,
        phrase: "{value} to sell",
        says: "Things typically take {value} from listing to sale. That's the median of {rows}.",
        saysOfOne: "{title} sold {value} after you listed it.",
    },
    sellingDays: {
        ...SUM,
        unit: "days",
        needs: "howManyDays sell|sale period",
        allows: "make",
        label: "Days with a sale",
        of: ({ rows }) =>
            new Set(rows.filter(line => !line.returnId).map(SALES.dateOf)).size,
        phrase: "{value} with a sale",
        says: "You sold something on {value}{scope}.",
        shows: "salesCount",
    },
    sellThrough: {
        ...RATE,
        needs: "sellThrough",
        allows: "average percent",
        label: "Sell-through",
        of(selection) {
            const { filters, part = [], summary } = selection;
            const parts = filters.concat(part, implied("listed"));
            const listed = select({ measure: { kind: STOCK }, parts, summary });
            const sold = countOf(selection);
            return percentOf(sold, sold + countOf(listed));
        },
        says: "Your sell-through is {value}{scope}. That's items sold, as a share of those plus what's listed now.",
        shows: "salesCount",
    },
    returnRate: {
        ...RATE,
        needs: "return|refund percent",
        isCost: true,
        label: "Return rate",
        of: total(totals => percentOf(totals.returnCount, totals.itemsSold)),
        says: "Your return rate is {value} on {rows}.",
        shows: "returnCount refunds",
    },
    refunds: {
        ...SUM,
        kind: RETURNS,
        needs: "refund, howMuch|money|highest|lowest return, pay|cost+return, return+pay|cost",
        isCost: true,
        allows: "pay+refund",
        label: "Refunded",
        of: total(totals => totals.refunds),
        says: "You refunded {value} on {rows}. With shipping, fees back and restocked items, that's {returnsCost} on your profit.",
        shows: "returnsCost",
    },
    returnsCost: onlyShown("Effect on profit", knownProfit),
    returnCount: {
        ...SUM,
        kind: RETURNS,
        unit: "count",
        needs: "return, howMany refund",
        isCost: true,
        label: "Returns",
        of: total(totals => totals.returnCount),
        says: "You had {rows}.",
        shows: "refunds returnsCost",
    },
};
