import { salesTotals, sellingSpeed } from "@tagworth/rules/analytics";
import { lineProfit } from "@tagworth/rules/ledger";
import { sumOf } from "@tagworth/rules/lists";
import { implied } from "../patterns.js";
import { RETURNS, SALES, STOCK } from "../selecting/kinds.js";
import { countOf, select } from "../selecting/select.js";

const total =
    pick =>
    ({ rows }) =>
        pick(salesTotals(rows));
export const percentOf = (part, whole) =>
    part !== null && whole > 0 ? (part * 100) / whole : null;

/** Null if there are rows and none has the amount, since 0 would say too much. */
export const sumOfKnown =
    amountOf =>
    ({ rows, summary }) => {
        const known = rows
            .map(row => amountOf(row, summary))
            .filter(amount => amount !== null);
        return rows.length > 0 && known.length === 0
            ? null
            : sumOf(known, Number);
    };
const knownProfit = sumOfKnown(lineProfit);

const SUM = { kind: SALES, unit: "money", isSum: true };
export const WAIT = {
    unit: "days",
    isCost: true,
    extremes: ["longest", "shortest"],
};
const RATE = { kind: SALES, unit: "percent" };

// "Make in profit", "profit did my sales make", "sales profit".
const MADE =
    "sale|flip? make profit?, profit sale|flip:subject? make?, sale|flip+profit:bare";

const PROFIT = {
    ...SUM,
    forms: MADE,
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
        forms: `pay? ${tag} pay|cost? percent,
            percent revenue|sale? pay? ${tag} pay|cost? !pay:of,
            howMuch+revenue|sale pay? ${tag},
            &highest|lowest &platform|vs !dates+vs !vs+dates cost? ${tag} cost?`,
        allows: "average percent+[revenue:of]",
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
        forms: `pay|cost? ${tag} pay|cost?,
            sale+cost ${tag}:in`,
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
        forms: `&howMany|most|fewest make? sell|sale|flip make|sell?,
            howMany profitable|loss, most|fewest+loss:plural,
            item+sell, sell:verb &trend`,
        label: "Items sold",
        of: countOf,
        says: "You made {rows}.",
        shows: "revenue profit",
    },
    profitBeforeFees: {
        ...SUM,
        forms: "make? profit make? beforeFees, make beforeFees",
        label: "Profit before fees",
        of: sumOfKnown(line => lineProfit({ ...line, fees: 0 })),
        says: "You made {value} profit before fees on {rows}.",
        needsField: "cost",
        shows: "fees profit revenue",
    },
    losses: {
        ...SUM,
        forms: "make|take? loss make|take?",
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
        forms: "make? net make?",
        says: `${PROFIT.says} Expenses aren't taken off, since they belong to the whole business.`,
    },
    revenue: {
        ...SUM,
        forms: `make? revenue|sale make?,
            sale|sell revenue,
            &howMuch|money|total sell,
            total soldPrice,
            worth+what|item+sell, worth+sale:of`,
        allows: "beforeFees",
        label: "Revenue",
        of: total(totals => totals.revenue),
        phrase: "{value} in revenue",
        says: "You took in {value} on {rows}.",
        shows: "refunds? salesCount profit",
    },
    soldPrice: {
        kind: SALES,
        unit: "money",
        forms: `price? soldPrice,
            price sell|sale, sell rank+price, rank+listPrice+sale,
            price &average|category|platform|brand !buy, price:price|prices &vs,
            highest|lowest|average+sale, sell+highest|lowest`,
        allows: "average",
        label: "Average sold price",
        of: total(totals => totals.averageSoldPrice),
        phrase: "an average price of {value}",
        says: "You got {value} an item on average, on {rows}.",
        saysOfOne: "{title} sold for {value}.",
        shows: "revenue profit",
    },
    roi: {
        ...RATE,
        forms: "make? roi make?",
        allows: "average percent",
        label: "ROI",
        of: total(totals => totals.roiPct),
        phrase: "{value} ROI",
        says: "Your ROI is {value} on {rows}. ROI is profit as a share of what the items cost.",
        needsField: "cost",
        shows: "profit roiBase",
    },
    roiBase: {
        ...SUM,
        label: "Cost of items sold",
        of: total(totals => totals.costBeforeReturns),
    },
    margin: {
        ...RATE,
        forms: `make? percent? margin make?,
            profit percent revenue:of?,
            percent revenue|sale profit, percent+profit:bare make?`,
        allows: "average",
        label: "Margin",
        of: total(totals => totals.marginPct),
        says: "Your margin is {value} on {rows}. Margin is profit as a share of revenue.",
        needsField: "cost",
        shows: "profit revenue",
    },
    payout: {
        ...SUM,
        forms: "payout afterFees?, revenue|sale afterFees, howMuch|what+afterFees",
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
        forms: "shippingCharged",
        label: "Shipping charged",
        of: ({ rows }) => sumOf(rows, line => line.shippingCharged),
        says: "Buyers paid you {value} for shipping on {rows}.",
        shows: "shipping",
    },
    cogs: {
        ...SUM,
        forms: `cogs,
            &sell:describing cost|pay,
            cost &sale:of, cost &average+sale, sale+cost:bare`,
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
        forms: `howLong|howManyDays? sell|take? speed sell|sale?,
            howLong|howManyDays take sell, howLong sell:describing`,
        allows: "average median",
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
        forms: "howManyDays make? sell|sale &period",
        label: "Days with a sale",
        of: ({ rows }) =>
            new Set(rows.filter(line => !line.returnId).map(SALES.dateOf)).size,
        phrase: "{value} with a sale",
        says: "You sold something on {value}{scope}.",
        shows: "salesCount",
    },
    sellThrough: {
        ...RATE,
        forms: "sellThrough percent?",
        allows: "average",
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
        forms: "return|refund percent, percent sale|sell? return|refund",
        isCost: true,
        label: "Return rate",
        of: total(totals => percentOf(totals.returnCount, totals.itemsSold)),
        says: "Your return rate is {value} on {rows}.",
        shows: "returnCount refunds",
    },
    refunds: {
        ...SUM,
        kind: RETURNS,
        forms: `pay? refund pay|cost?,
            &howMuch|money|highest|lowest return,
            pay|cost return:plural, return pay|cost`,
        isCost: true,
        label: "Refunded",
        of: total(totals => totals.refunds),
        says: "You refunded {value} on {rows}. With shipping, fees back and restocked items, that's {returnsCost} on your profit.",
        shows: "returnsCost",
    },
    returnsCost: { ...SUM, label: "Effect on profit", of: knownProfit },
    returnCount: {
        ...SUM,
        kind: RETURNS,
        unit: "count",
        forms: "sale? return, &howMany sale? refund",
        isCost: true,
        label: "Returns",
        of: total(totals => totals.returnCount),
        says: "You had {rows}.",
        shows: "refunds returnsCost",
    },
};
