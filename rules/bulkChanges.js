// A bulk change is planned first, so that the user sees what it will do before it is saved.
import * as yup from "yup";
import { percent } from "./fields.js";
import { ITEMS, whyRefused } from "./items.js";
import { isSold } from "./itemStatus.js";
import { listedOnOnly, listedPlatformIds } from "./listings.js";
import { groupBy, pick } from "./lists.js";
import { change } from "./records/edits.js";
import { changedValues, isEmpty } from "./records/values.js";
import { isRemoved } from "./removals.js";

const PERCENT_MESSAGE = "Enter a number from 1 to 99";

export const priceDropSchema = yup.object({
    percent: percent(99)
        .min(1, PERCENT_MESSAGE)
        .max(99, PERCENT_MESSAGE)
        .required(PERCENT_MESSAGE),
});

// An action gives the changes for one item, or as text the reason to leave that item alone.
const forStock = action => item => {
    if (isSold(item)) return "Already sold";
    return isRemoved(item) ? "Removed from stock" : action(item);
};

/** An item that is listed already keeps its date and its platforms, and gains these. A bin is optional. */
export const listing = ({ platformIds, listedDate, bin }) =>
    forStock(item => {
        if (item.listPrice === null) return "No list price";
        const present = listedPlatformIds(item);
        const fields = {
            ...listedOnOnly(item, [...present, ...platformIds]),
            ...(bin && { bin }),
        };
        if (item.status !== "listed")
            return { ...fields, status: "listed", listedDate };
        return platformIds.every(id => present.includes(id))
            ? "Already listed"
            : fields;
    });

/** It rounds down, since some marketplaces tell buyers only of a drop of at least 10%. */
export const priceDrop = drop =>
    forStock(({ listPrice }) => {
        if (!listPrice) return "No list price";
        const basisPoints = 10_000 - Math.round(drop.percent * 100);
        return { listPrice: Math.floor((listPrice * basisPoints) / 10_000) };
    });

/** A sold item can move too, to wait for its parcel. */
export const binMove =
    ({ bin }) =>
    item =>
        item.bin === bin ? "Already there" : { bin };

export const removal = changes => forStock(() => changes);

/**
 * @typedef {{item: object, fields: object}} Step An item as it was, and what changes in it.
 * @returns {{steps: Step[], skipped: {reason: string, count: number}[]}}
 */
export function planBulkChange(items, action, returnsOf) {
    const steps = [];
    const reasons = [];
    for (const item of items) {
        const fields = action(item);
        const reason =
            typeof fields === "string"
                ? fields
                : whyRefused(item, fields, returnsOf(item));
        if (reason) reasons.push(reason);
        else steps.push({ item, fields });
    }
    const skipped = [...groupBy(reasons, String)].map(([reason, group]) => ({
        reason,
        count: group.length,
    }));
    return { steps, skipped };
}

/** Each edit is of the item that the user saw, though a sync may have changed it since. */
export const editsOf = steps =>
    steps.map(({ item, fields }) => ({
        ...change(ITEMS, item.id, fields),
        seen: item,
    }));

function valuesBefore({ item, fields }) {
    const marks = Object.keys(fields.listedOn ?? {}).map(id => [
        id,
        item.listedOn[id] ?? listedPlatformIds(item).includes(id),
    ]);
    return {
        ...pick(item, Object.keys(fields)),
        listedOn: Object.fromEntries(marks),
    };
}

/**
 * The edits that take saved steps back, given the items as they are now. An item stays as it is if
 * it has since been sold, deleted or edited in one of the same fields.
 */
export function undoEdits(steps, items, returnsOf) {
    const itemsById = new Map(items.map(item => [item.id, item]));
    return steps.flatMap(step => {
        const item = itemsById.get(step.item.id);
        const saved = { status: step.item.status, ...step.fields };
        if (!item || !isEmpty(changedValues(ITEMS, item, saved))) return [];

        const fields = changedValues(ITEMS, item, valuesBefore(step));
        return whyRefused(item, fields, returnsOf(item))
            ? []
            : change(ITEMS, item.id, fields);
    });
}
