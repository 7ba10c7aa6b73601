// A measure is a figure of any set of items: `of(items, summary)` gives it, or null if they cannot.
// `about` is the kind of item that it applies to, and `says` words it, with # for the figure.
import {
    isProfitUnknown,
    salesTotals,
    sellingSpeed,
} from "@tagworth/rules/analytics";
import { daysBetween } from "@tagworth/rules/dates";
import { estimatedProfit } from "@tagworth/rules/itemFigures";
import { sumOf } from "@tagworth/rules/lists";
import { platformFor } from "@tagworth/rules/platforms";
import { portfolioOf } from "@tagworth/rules/portfolio";

export const known = values => values.filter(value => value !== null);
const sum = values => (values.length > 0 ? sumOf(values, Number) : null);
export const mean = values =>
    values.length > 0 ? sum(values) / values.length : null;

export const percentOf = (part, whole) =>
    whole > 0 && part !== null ? (part * 100) / whole : null;

export const platformOf = (item, { platforms, defaultPlatformId }) =>
    platformFor(platforms, item.platformId, defaultPlatformId);

const ofSales = pick => ({
    about: "sold",
    of: sales => pick(salesTotals(sales)),
});
const ofCostedSales = key => ({
    ...ofSales(totals => (isProfitUnknown(totals) ? null : totals[key])),
    needsCost: true,
});
const meanDaysSince =
    field =>
    (items, { today }) =>
        mean(
            items
                .filter(item => item[field])
                .map(item => daysBetween(item[field], item.soldDate ?? today)),
        );

function sellThrough(items) {
    const count = status => items.filter(item => item.status === status).length;
    return percentOf(count("sold"), count("sold") + count("listed"));
}

const money = (label, says) => ({ label, says, unit: "money", isSum: true });
const expense = (label, says) => ({
    ...money(label, says),
    isExpense: true,
    isBetterLow: true,
});
export const percent = (label, says, definition) => ({
    label,
    says,
    unit: "percent",
    definition,
});
const days = (label, says) => ({
    label,
    says,
    unit: "days",
    isBetterLow: true,
});

export const MEASURES = {
    count: {
        label: "Items",
        unit: "count",
        isSum: true,
        of: items => items.length,
    },
    profit: {
        ...money("Profit", "# profit"),
        ...ofCostedSales("profit"),
        average: "averageProfit",
    },
    revenue: {
        ...money("Revenue", "# revenue"),
        ...ofSales(totals => totals.revenue),
        average: "averageSoldPrice",
    },
    payout: {
        ...money("Revenue less fees", "# revenue after fees"),
        ...ofSales(totals => totals.revenue - totals.fees),
    },
    soldPrice: {
        ...money("Sold price", "# in sales"),
        about: "sold",
        of: sales => sumOf(sales, sale => sale.soldPrice),
        average: "averageSoldPrice",
    },
    shippingCharged: {
        ...money("Shipping paid by buyers", "# shipping paid by buyers"),
        about: "sold",
        of: sales => sumOf(sales, sale => sale.shippingCharged),
    },
    averageProfit: {
        label: "Profit per sale",
        says: "# profit per sale",
        unit: "money",
        ...ofCostedSales("averageProfit"),
    },
    averageSoldPrice: {
        label: "Average sold price",
        says: "# average sold price",
        unit: "money",
        ...ofSales(totals => totals.averageSoldPrice),
    },

    fees: {
        ...expense("Fees", "# in fees"),
        ...ofSales(totals => totals.fees),
    },
    shipping: {
        ...expense("Shipping", "# paid for shipping"),
        ...ofSales(totals => totals.shipping),
    },
    cogs: {
        ...expense("Cost of items sold", "# cost of goods"),
        ...ofCostedSales("cost"),
    },
    cost: {
        ...expense("Cost", "# spent"),
        needsCost: true,
        of: items => sum(known(items.map(item => item.cost))),
    },
    expenses: {
        ...expense("Expenses", "# in expenses"),
        ...ofSales(totals => totals.cost + totals.fees + totals.shipping),
        needsCost: true,
        definition: "Expenses are the cost, fees and shipping of what sold.",
    },

    roi: {
        ...percent("ROI", "# ROI", "ROI is total profit over total cost."),
        ...ofCostedSales("roiPct"),
    },
    margin: {
        ...percent("Margin", "# margin", "Margin is profit over revenue."),
        ...ofCostedSales("marginPct"),
    },
    sellThrough: {
        ...percent(
            "Sell-through",
            "# sell-through",
            "Sell-through is items sold over items sold plus those listed now.",
        ),
        about: "offered",
        of: sellThrough,
    },

    value: {
        ...money("Value", "# in value"),
        about: "stock",
        of: items => portfolioOf(items).value,
        definition:
            "Value is your list price, or the cost where there is none.",
    },
    listPrice: {
        ...money("List price", "# at list price"),
        about: "listed",
        of: items => sum(known(items.map(item => item.listPrice))),
    },
    potential: {
        ...money("Estimated profit", "# estimated profit"),
        about: "listed",
        needsCost: true,
        of: (items, summary) =>
            sum(
                known(
                    items.map(item =>
                        estimatedProfit(item, platformOf(item, summary)),
                    ),
                ),
            ),
        definition: "The estimate is list price less fees, shipping and cost.",
    },

    daysToSell: {
        ...days("Days to sell", "# to sell"),
        about: "sold",
        of: sales => sellingSpeed(sales).medianDays,
        definition: "Days to sell is the median from listing to sale.",
    },
    daysToList: {
        ...days("Days to list", "# to list"),
        of: items =>
            mean(
                items
                    .filter(item => item.purchaseDate && item.listedDate)
                    .map(item =>
                        daysBetween(item.purchaseDate, item.listedDate),
                    ),
            ),
        definition:
            "Days to list is the average from purchase to listing, for items with both dates.",
    },
    daysHeld: {
        ...days("Days held", "# held"),
        about: "stock",
        of: meanDaysSince("purchaseDate"),
        definition: "Days held is the average since purchase.",
    },
    daysListed: {
        ...days("Days listed", "# listed"),
        about: "listed",
        of: meanDaysSince("listedDate"),
        definition: "Days listed is the average since listing.",
    },
};
