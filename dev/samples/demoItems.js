// A made-up year of a part-time reseller whose business grows.
import { createHash, randomUUID } from "node:crypto";
import { addDays } from "@tagworth/rules/dates";
import { BLANK_ITEM } from "@tagworth/rules/items";
import { feesOn } from "@tagworth/rules/platforms";
import { PRODUCTS_BY_CATEGORY } from "./products.js";

const DAYS = 365;
const ITEM_COUNT = 420;

// What each source asks, as a share of the price that an item sells for.
const SOURCES = [
    { name: "Goodwill", costShare: [0.08, 0.35] },
    { name: "Goodwill", costShare: [0.1, 0.45] },
    { name: "Goodwill Bins", costShare: [0.03, 0.1] },
    { name: "Estate sale", costShare: [0.2, 0.5] },
    { name: "Garage sale", costShare: [0.08, 0.3] },
    { name: "Savers", costShare: [0.3, 0.6] },
    { name: "Flea market", costShare: [0.45, 0.85] },
];
const WORN = ["Clothing", "Shoes", "Bags and accessories"];
const PLATFORMS_FOR_WORN = ["Poshmark", "Poshmark", "Depop", "eBay"];
const PLATFORMS_FOR_THE_REST = [
    "eBay",
    "eBay",
    "eBay",
    "Mercari",
    "Facebook Marketplace",
];

export const DEMO_PLATFORM_NAMES = new Set([
    ...PLATFORMS_FOR_WORN,
    ...PLATFORMS_FOR_THE_REST,
]);

const FINDS = Object.entries(PRODUCTS_BY_CATEGORY)
    .flatMap(([category, products]) =>
        products.map(([title, dollars]) => ({ title, category, dollars })),
    )
    .filter(({ dollars }) => dollars >= 14 && dollars <= 150);

/** Chance that falls the same way for the same seed, so that every run tells the same year. */
function chanceFor(seed) {
    let throws = 0;
    const next = () =>
        createHash("sha256")
            .update(`${seed} ${throws++}`)
            .digest()
            .readUInt32BE() /
        2 ** 32;
    return {
        next,
        between: (low, high) => low + next() * (high - low),
        oneOf: choices => choices[Math.floor(next() * choices.length)],
    };
}

function saleOf(listPrice, soldDate, platform, chance) {
    const tookAnOffer = chance.next() < 0.65;
    const soldPrice = tookAnOffer
        ? Math.round((listPrice * chance.between(0.65, 0.95)) / 100) * 100
        : listPrice;
    // On the other platforms, the buyer pays for the label.
    const shipping =
        platform.name === "eBay" ? Math.round(chance.between(450, 1250)) : 0;
    return {
        status: "sold",
        soldDate,
        soldPrice,
        fees: feesOn(soldPrice, platform),
        shipping,
        shippingCharged: chance.next() < 0.4 ? shipping : 0,
    };
}

function itemOf(number, platforms, today) {
    const chance = chanceFor(number);
    const { title, category, dollars } = chance.oneOf(FINDS);
    // Purchases come on a trip every few days, each to one source, and more of them lately.
    const age = 3 * Math.floor((DAYS / 3) * (number / ITEM_COUNT) ** 1.2);
    const source = chanceFor(`trip ${age}`).oneOf(SOURCES);
    const platformName = chance.oneOf(
        WORN.includes(category) ? PLATFORMS_FOR_WORN : PLATFORMS_FOR_THE_REST,
    );
    const platform = platforms.find(({ name }) => name === platformName);

    const purchaseDate = addDays(today, -age);
    const sourced = {
        ...BLANK_ITEM,
        id: randomUUID(),
        title,
        category,
        currency: "USD",
        source: source.name,
        purchaseDate,
        cost: Math.ceil(dollars * chance.between(...source.costShare) * 2) * 50,
    };

    // Powers of a fraction: most things list and sell soon, and a few sit for months.
    const listedDate = addDays(
        purchaseDate,
        1 + Math.floor(30 * chance.next() ** 3),
    );
    if (listedDate > today) return sourced;

    const listPrice = Math.round(dollars * chance.between(0.9, 1.2)) * 100 - 1;
    const listed = {
        ...sourced,
        status: "listed",
        platformId: platform.id,
        listedDate,
        listPrice,
    };
    const isADud = chance.next() < 0.06;
    if (isADud) return { ...listed, status: age > 180 ? "unsold" : "listed" };

    const soldDate = addDays(
        listedDate,
        1 + Math.floor(130 * chance.next() ** 3),
    );
    return soldDate > today
        ? listed
        : { ...listed, ...saleOf(listPrice, soldDate, platform, chance) };
}

export function demoItems(platforms, today) {
    return Array.from({ length: ITEM_COUNT }, (_, number) =>
        itemOf(number, platforms, today),
    );
}
