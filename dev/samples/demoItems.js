// A made-up year of a part-time reseller whose business grows.
import { createHash, randomUUID } from "node:crypto";
import { addDays } from "@tagworth/rules/dates";
import { BLANK_ITEM } from "@tagworth/rules/items";
import { listedOnOnly, listingsToEnd } from "@tagworth/rules/listings";
import { rising } from "@tagworth/rules/lists";
import { feesOn } from "@tagworth/rules/platforms";
import { judge } from "@tagworth/rules/verdict";
import { PRODUCTS_BY_CATEGORY } from "./products.js";

const DAYS = 365;
const ITEM_COUNT = 420;
const BINS = ["A1", "A2", "A12", "B1", "B2", "C4", "Garage shelf"];
const TARGETS = { roiTargetPct: 50, minProfit: 5_00 };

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

function scanVerdictOf({ cost, listPrice, currency }, platform) {
    const figures = {
        compCount: 12,
        compMedian: listPrice + 1,
        confidence: "high",
    };
    const { verdict, reason, maxBuy } = judge({
        figures,
        askingPrice: cost,
        platform,
        targets: TARGETS,
        currency,
    });
    return {
        verdict,
        reason,
        maxBuy: maxBuy > 0 ? maxBuy : null,
        compMedian: figures.compMedian,
    };
}

/** A listing that lasted a month started a few dollars higher. */
function markdownsOf({ listPrice, listedDate, soldDate }, today) {
    const until = addDays(listedDate, 30);
    return until < (soldDate ?? today)
        ? [{ listPrice: listPrice + 5_00, listedDate, until }]
        : [];
}

/** The item with a bin, a SKU and, once listed, perhaps a second platform. */
function shelved(item, number, platforms, today) {
    if (item.status === "sourced") return item;

    const chance = chanceFor(`shelf ${number}`);
    const platform = platforms.find(({ id }) => id === item.platformId);
    const isCrossListed = item.status !== "unsold" && chance.next() < 0.6;
    return {
        ...item,
        ...(isCrossListed &&
            listedOnOnly(item, [platform.id, chance.oneOf(platforms).id])),
        bin: chance.oneOf(BINS),
        sku: `TW-${1000 + ITEM_COUNT - number}`,
        scanVerdict: scanVerdictOf(item, platform),
        earlierListings: markdownsOf(item, today),
    };
}

/** Every sale but the last two has had its other listings ticked off. */
function withListingsEnded(items) {
    const ticked = items
        .filter(item => listingsToEnd(item).length > 0)
        .sort((a, b) => rising(a.soldDate, b.soldDate))
        .slice(0, -2);
    return items.map(item =>
        ticked.includes(item)
            ? { ...item, ...listedOnOnly(item, [item.platformId]) }
            : item,
    );
}

export function demoItems(platforms, today) {
    return withListingsEnded(
        Array.from({ length: ITEM_COUNT }, (_, number) =>
            shelved(itemOf(number, platforms, today), number, platforms, today),
        ),
    );
}
