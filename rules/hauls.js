// A haul is several items bought for one total. Each item names it by `haulId` and costs its share.
import * as yup from "yup";
import { dayText } from "./dates.js";
import { calendarDate, cents, currencyCode, text } from "./fields.js";
import { ITEMS } from "./items.js";
import { groupBy, pick } from "./lists.js";
import { addition, change } from "./records/edits.js";
import { recordKind } from "./records/kind.js";
import { changedValues, isEmpty } from "./records/values.js";
import { splitByValue, splitEvenly } from "./split.js";
import { costOf, isInStock } from "./stock.js";

export const HAUL_SPLITS = { even: "Evenly", value: "By value" };

// A storage unit's worth. A haul is saved in one request and shown on one screen.
export const MAX_HAUL_ITEMS = 500;

export const HAULS = recordKind({
    name: "hauls",
    noun: "haul",
    limit: 50_000,
    titleOf: ({ source, date }) => `${source || "Haul"}, ${dayText(date)}`,
    fields: {
        currency: { schema: currencyCode() },
        date: { schema: calendarDate().required("Choose the purchase date") },
        source: ITEMS.fields.source,
        total: {
            schema: cents().required("Enter what you paid for it all, or 0"),
            erased: 0,
        },
        split: {
            schema: text(10)
                .meta({ names: HAUL_SPLITS })
                .oneOf(
                    Object.keys(HAUL_SPLITS),
                    "The split must be even or value",
                ),
            blank: "even",
        },
    },
});

/**
 * The cost of each of a haul's items, in their order. An item's expected value is its list price.
 * An item that `isSettled` keeps its cost, and the others share what is left of the total.
 */
function haulCosts(haul, items, isSettled) {
    const open = items.filter(item => !isSettled(item));
    const left = haul.total - costOf(items.filter(isSettled));
    const cannotAddUp =
        left < 0 || (left > 0 && open.length === 0 && items.length > 0);
    if (cannotAddUp) return haulCosts(haul, items, () => false);

    const shares =
        haul.split === "value"
            ? splitByValue(
                  left,
                  open.map(item => item.listPrice),
              )
            : splitEvenly(left, open.length);
    const shareOf = new Map(open.map((item, place) => [item, shares[place]]));
    return items.map(item => shareOf.get(item) ?? item.cost);
}

/**
 * @typedef {object} SavedHaul The records as they were before a haul's form was filled in.
 * @property {object} [haul] Missing for a new one.
 * @property {object[]} items Its own.
 * @property {object[]} returns
 */

function needsSplitting(haul, items, saved) {
    const savedPrices = new Map(
        saved.items.map(item => [item.id, item.listPrice]),
    );
    return (
        haul.split !== saved.haul?.split ||
        haul.total !== costOf(saved.items) ||
        items.some(item => item.listPrice !== savedPrices.get(item.id))
    );
}

/**
 * The items as saving the haul would leave them. Splitting it again leaves alone the cost of an item
 * that has sold or been removed, so that no earlier profit changes, unless the total itself is corrected.
 *
 * @param {SavedHaul} saved
 */
export function withHaulCosts(haul, items, saved) {
    if (!needsSplitting(haul, items, saved)) return items;

    const returnedIds = new Set(saved.returns.map(each => each.itemId));
    const isSettled = item =>
        haul.total === saved.haul?.total &&
        (!isInStock(item) || returnedIds.has(item.id));
    const costs = haulCosts(haul, items, isSettled);
    return items.map((item, place) => ({ ...item, cost: costs[place] }));
}

/**
 * The edits that save a haul with its `items`, new and old, to be saved together.
 *
 * @param {SavedHaul} saved
 */
export function haulEdits(haul, items, saved) {
    const ofItems = ({ date, source }) => ({ purchaseDate: date, source });
    // An item keeps a date or source of its own until the haul's is changed.
    const moved =
        saved.haul && changedValues(ITEMS, ofItems(saved.haul), ofItems(haul));
    const savedItems = new Map(saved.items.map(item => [item.id, item]));

    const haulEdit = saved.haul
        ? change(HAULS, haul.id, changedValues(HAULS, saved.haul, haul))
        : addition(HAULS, haul.id, pick(haul, Object.keys(HAULS.fields)));
    const itemEdits = withHaulCosts(haul, items, saved).map(
        ({ id, ...item }) =>
            savedItems.has(id)
                ? change(
                      ITEMS,
                      id,
                      changedValues(ITEMS, savedItems.get(id), {
                          ...item,
                          ...moved,
                      }),
                  )
                : addition(ITEMS, id, {
                      ...item,
                      ...ofItems(haul),
                      currency: haul.currency,
                      haulId: haul.id,
                  }),
    );
    return [haulEdit, ...itemEdits].filter(edit => !isEmpty(edit.fields));
}

/**
 * The edits of cost that follow from `itemEdits`. An item from a waiting scan has no value when its
 * haul is saved, so a haul that is split by value is split again when that value arrives.
 */
export function splitAgainEdits(itemEdits, { items, hauls, returns }) {
    const changesTo = new Map(
        itemEdits.map(edit => [edit.recordId, edit.fields]),
    );
    const itemsOf = groupBy(items, item => item.haulId);

    return hauls
        .filter(haul => haul.split === "value" && itemsOf.has(haul.id))
        .flatMap(haul => {
            const saved = { haul, items: itemsOf.get(haul.id), returns };
            const edited = saved.items.map(item => ({
                ...item,
                ...changesTo.get(item.id),
            }));
            const hasTypedCosts = costOf(saved.items) !== haul.total;
            if (hasTypedCosts || !needsSplitting(haul, edited, saved))
                return [];

            return withHaulCosts(haul, edited, saved).map(({ id, cost }) =>
                change(ITEMS, id, { cost }),
            );
        });
}

/** Beside the haul's fields, the form holds a title being typed, the new items, and typed list prices by item. */
export function haulFormSchema(savedItemCount) {
    const itemCount = ({ newItems, title }) =>
        savedItemCount + newItems.length + (title ? 1 : 0);
    const { title, listPrice } = ITEMS.schema.fields;

    return HAULS.schema.omit(["currency"]).shape({
        title: title
            .min(0)
            .test({
                message: "Add at least one item",
                test: (_, { parent }) => itemCount(parent) > 0,
            })
            .test({
                message: `A haul can have up to ${MAX_HAUL_ITEMS} items`,
                test: (_, { parent }) => itemCount(parent) <= MAX_HAUL_ITEMS,
            }),
        newItems: yup.array(),
        listPrices: yup.object().test({
            message: "Enter an amount like 12.50",
            // Only a split by value shows these fields.
            test: (prices, { parent }) =>
                parent.split !== "value" ||
                Object.values(prices).every(price =>
                    listPrice.isValidSync(price),
                ),
        }),
    });
}
