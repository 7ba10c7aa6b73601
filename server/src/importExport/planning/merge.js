import { isDeepStrictEqual } from "node:util";
import { BLANK_ITEM } from "@tagworth/rules/items";
import { isSold } from "@tagworth/rules/itemStatus";
import { pick } from "@tagworth/rules/lists";
import {
    feesOn,
    NO_PLATFORM,
    PLATFORM_PRESETS,
    platformFor,
} from "@tagworth/rules/platforms";
import { paidFor } from "../amounts.js";
import { mergedListings } from "./listings.js";

const SALE_AMOUNTS = ["fees", "shipping", "shippingCharged"];
const OF_THE_SALE = [
    "status",
    "soldPrice",
    "soldDate",
    "platform",
    ...SALE_AMOUNTS,
];
const INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

// What an emptied cell of our own export means. A cost or purchase date can't be made unknown again.
const EMPTIED = {
    platform: null,
    ...pick(BLANK_ITEM, [
        "category",
        "source",
        "bin",
        "sku",
        "notes",
        "listPrice",
        "listedDate",
        "soldPrice",
        "soldDate",
        ...SALE_AMOUNTS,
        "removedDate",
        "removalReason",
    ]),
};

/**
 * What an entry `changes` on its item. `previous` is what the same row said when last imported:
 * only what differs from that is news. `kept` names the news that would overwrite the seller.
 */
export function mergeInto(item, entry, previous = {}, platforms) {
    if (entry.exportedId === item.id)
        return mergeExported(item, entry, previous, platforms);

    const { fields } = entry;
    const isExpected = field =>
        Boolean(entry.order) && wasExpected(item, field);
    const mayReplace = field =>
        isBlank(item, field) ||
        wasImported(item, field, entry) ||
        wasFilledIn(item, field, platforms) ||
        (field === "cost" && item.cost === entry.lotCost) ||
        isExpected(field);
    const becomesSold = isSold(fields) && !isSold(item) && !isSold(previous);
    // The seller noted all that the buyer paid, so adding the shipping would count it twice.
    const priceHoldsShipping =
        item.soldPrice === paidFor(fields) && !mayReplace("soldPrice");

    const changes = {};
    const kept = [];
    for (const [field, value] of Object.entries(fields)) {
        if (
            field === "listings" ||
            value === item[field] ||
            (field === "shippingCharged" && priceHoldsShipping)
        )
            continue;
        const isOfSale = OF_THE_SALE.includes(field);
        const isTypedAhead =
            SALE_AMOUNTS.includes(field) &&
            item[field] > 0 &&
            !isExpected(field);
        const isNews =
            value !== previous[field] &&
            !(isOfSale && isSold(fields) !== isSold(item) && !becomesSold);

        if (
            (becomesSold && isOfSale && !isTypedAhead) ||
            (isNews && mayReplace(field))
        )
            changes[field] = value;
        else if (isNews && field !== "title") kept.push(field);
    }

    const listings = mergedListings(item, changes, fields, previous);
    return listings
        ? {
              changes: { ...changes, listings },
              kept: kept.filter(field => field !== "platform"),
          }
        : { changes, kept };
}

function isBlank(item, field) {
    return item[field] === (BLANK_ITEM[field] ?? null);
}

/** An estimate, or what the entry's own source said before. A marketplace's reports word titles differently. */
function wasImported(item, field, { origin, order }) {
    if (field === "title" && order) return false;
    return item.imports.some(
        earlier =>
            earlier.estimates?.[field] === item[field] ||
            (earlier.origin === origin &&
                isDeepStrictEqual(earlier.fields[field], item[field])),
    );
}

/** A sheet gave it before the item was even listed, so the marketplace knows better. */
function wasExpected(item, field) {
    return (
        ["platform", ...SALE_AMOUNTS].includes(field) &&
        item.imports.some(
            ({ order, fields }) =>
                !order &&
                fields.status === "sourced" &&
                fields[field] === item[field],
        )
    );
}

/** Mark sold starts from the platform's usual fees and postage, and Sell together shares them out. */
function wasFilledIn(item, field, platforms) {
    if (!isSold(item) || !["fees", "shipping"].includes(field)) return false;
    const platform = platformFor(platforms, item.platformId);
    if (field === "shipping") return item.shipping === platform.shippingDefault;

    // The platform's rates may have been its preset's, or none, on the day of the sale.
    const rates = [
        platform,
        NO_PLATFORM,
        ...PLATFORM_PRESETS.filter(({ name }) => name === platform.name),
    ];
    const prices = [
        item.soldPrice,
        paidFor(item),
        item.listPrice ?? item.soldPrice,
    ];
    return (
        Boolean(item.orderId) ||
        rates.some(rate =>
            prices.some(price => feesOn(price, rate) === item.fees),
        )
    );
}

/** A cell of our own export that differs from its item was edited, unless the item was edited since. */
function mergeExported(item, entry, previous, platforms) {
    const { fields, fileFields, exportedVersion } = entry;
    const version = INSTANT.test(exportedVersion)
        ? exportedVersion
        : item.createdAt;
    const isEditedSince = name => item.editedAt[name] > version;
    const wasRenamed = names =>
        [item.platformId, ...Object.keys(item.listedOn)].some(
            id => platformFor(platforms, id).editedAt?.name > version,
        ) &&
        names.some(name => !platforms.some(platform => platform.name === name));
    const isOutdated = field =>
        pathsBehind(field, item).some(isEditedSince) ||
        (["platform", "listings"].includes(field) &&
            wasRenamed([fields[field]].flat()));

    const changes = {};
    const kept = [];
    for (const field of new Set([...fileFields, ...Object.keys(fields)])) {
        const value = fields[field] ?? EMPTIED[field];
        if (
            value === undefined ||
            isDeepStrictEqual(value, item[field]) ||
            isDeepStrictEqual(value, previous[field])
        )
            continue;
        if (isOutdated(field) && !wasImported(item, field, entry))
            kept.push(field);
        else changes[field] = value;
    }
    return { changes, kept };
}

/** The paths in an item's `editedAt` that an exported field depends on. */
function pathsBehind(field, { listedOn }) {
    if (field === "listings")
        return [
            "status",
            "platformId",
            ...Object.keys(listedOn).map(id => `listedOn.${id}`),
        ];
    const path = field === "platform" ? "platformId" : field;
    return OF_THE_SALE.includes(field) ? [path, "saleId"] : [path];
}
