// A shop small enough to check by hand. Today is Wednesday, March 17, 2027.
import { BLANK_ITEM } from "@tagworth/rules/items";

import { PLATFORM_PRESETS, platformFields } from "@tagworth/rules/platforms";
import { answer } from "../../src/assistant/answerer.js";
import { summaryOf } from "../../src/assistant/summary.js";

export const bought = (title, category, source, dollars, purchaseDate) => ({
    ...BLANK_ITEM,
    id: title,
    currency: "USD",
    createdAt: "2027-03-16T12:00:00.000Z",
    title,
    category,
    source,
    cost: dollars * 100,
    purchaseDate,
});
const listed = (platformId, dollars, listedDate) => ({
    status: "listed",
    platformId,
    listPrice: dollars * 100,
    listedDate,
});
export const sold = (dollars, soldDate, fees = 0, shipping = 0) => ({
    status: "sold",
    soldPrice: dollars * 100,
    soldDate,
    fees: fees * 100,
    shipping: shipping * 100,
});

export const ITEMS = [
    {
        ...bought("Nike Air Max 90", "Shoes", "Goodwill", 10, "2027-02-01"),
        ...listed("eBay", 90, "2027-02-20"),
        ...sold(80, "2027-03-02", 10, 10), // $50 profit, in 10 days
    },
    {
        ...bought(
            "Free People dress",
            "Clothing",
            "Estate sale",
            5,
            "2027-03-01",
        ),
        ...listed("Poshmark", 35, "2027-03-09"),
        ...sold(30, "2027-03-13", 5), // $20, in 4 days
    },
    {
        ...bought("Frye boots", "Shoes", "Estate sale", 70, "2026-12-05"),
        ...listed("Poshmark", 130, "2027-01-11"),
        ...sold(125, "2027-02-10", 25), // $30, in 30 days
    },
    {
        ...bought("Bob Ross mug", "Home & Kitchen", "Target", 15, "2026-10-01"),
        ...listed("eBay", 20, "2026-10-08"),
        ...sold(15, "2026-11-27", 2, 3), // A $5 loss, in 50 days
    },
    {
        ...bought(
            "Pendleton wool coat",
            "Clothing",
            "Goodwill",
            20,
            "2026-09-01",
        ),
        ...listed("Poshmark", 100, "2026-11-17"),
    },
    {
        ...bought(
            "Nike hoodie",
            "Clothing",
            "Facebook Marketplace",
            8,
            "2027-03-05",
        ),
        ...listed("Facebook Marketplace", 40, "2027-03-07"),
    },
    bought("Brass lamp", "Home & Kitchen", "goodwill", 6, "2027-03-15"),
];

const BOOKS = {
    currency: "USD",
    taxYearStart: "01-01",
    items: ITEMS,
    returns: [],
    hauls: [],
    expenses: [],
    distanceRates: [],
    platforms: PLATFORM_PRESETS.filter(({ name }) =>
        /eBay|Poshmark|Facebook/.test(name),
    ).map(preset => ({ ...platformFields(preset, "USD"), id: preset.name })),
    goals: [
        {
            month: "2027-03",
            currency: "USD",
            profitTarget: 100_00,
            itemsSoldTarget: 10,
        },
        {
            month: "2027-02",
            currency: "USD",
            profitTarget: 40_00,
            itemsSoldTarget: null,
        },
    ],
};

const OWNER = { roiTargetPct: 50, minProfits: {}, defaultPlatformId: "eBay" };

export const summaryWith = changes =>
    summaryOf({ ...BOOKS, ...changes }, OWNER, "2027-03-17");

/** Asks the questions in turn, of the shop with `changes` made to its books, and gives the last answer. */
export function askWith(changes, ...questions) {
    const summary = summaryWith(changes);
    let reply = { context: null };
    for (const question of questions) {
        const context = JSON.parse(JSON.stringify(reply.context));
        reply = answer({ question, summary, context });
    }
    return reply;
}

export const itemsWith = (title, changes) =>
    ITEMS.map(item => (item.title === title ? { ...item, ...changes } : item));

export const ask = (...questions) => askWith({}, ...questions);
export const textOf = (...questions) => ask(...questions).text;
export const figuresOf = (...questions) =>
    ask(...questions).figures.map(({ label, text }) => `${label} ${text}`);

/** The answer's first figure, as in "Profit $70.00". */
export const leadOf = (...questions) => figuresOf(...questions)[0];
