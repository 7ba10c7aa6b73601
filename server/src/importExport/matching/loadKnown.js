import { EXPENSES } from "@tagworth/rules/expenses";
import { ITEMS } from "@tagworth/rules/items";
import { groupBy } from "@tagworth/rules/lists";
import { RETURNS } from "@tagworth/rules/returns";
import { inBatches } from "../../core/inBatches.js";
import { findRecords, listRecords } from "../../records/store.js";
import {
    findEntries,
    findErasedSales,
    findItemIds,
    findItemIdsOfLikeRows,
} from "../saving/entryStore.js";
import { plainTitle } from "../titles.js";
import { heldItem } from "./inventory.js";
import {
    findGoneCounters,
    findMonthsCharges,
    findNearbyCharges,
    findOrdersNearBulkLabels,
    findReturnedItemIds,
} from "./loadRepeats.js";
import { similarTitles } from "./similarTitles.js";

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const ITEMS_PER_READ = 10_000;

const valuesOf = (things, name) => [
    ...new Set(things.map(thing => thing[name]).filter(Boolean)),
];

/**
 * The part of an account that `entries` can concern: its `items`, their `returns`, the `earlier`
 * entries, those entries' `expenses` and what may hold the same money (see loadRepeats.js).
 * A short file loads little, however large the account.
 */
export async function loadKnown(db, userId, entries, otherItemIds) {
    const keys = valuesOf(entries, "key");
    const orders = [
        ...valuesOf(entries, "order"),
        ...(await findOrdersNearBulkLabels(db, userId, entries)),
    ];
    const items = new Map();
    async function loadItems(ids) {
        for await (const batch of inBatches(
            new Set(ids.filter(id => !items.has(id))),
            ITEMS_PER_READ,
        )) {
            for (const item of await findRecords(db, ITEMS, userId, batch))
                items.set(item.id, heldItem(item));
        }
    }

    const itemIdsByKey = await findItemIds(db, userId, { keys, orders });
    const exportedIds = valuesOf(entries, "exportedId").filter(id =>
        UUID.test(id),
    );
    await loadItems([
        ...itemIdsByKey.values(),
        ...exportedIds,
        ...otherItemIds,
        ...(await findReturnedItemIds(db, userId, entries)),
    ]);

    const unknown = entries.filter(
        ({ fields, key, exportedId }) =>
            fields && !itemIdsByKey.has(key) && !items.has(exportedId),
    );
    const refundedTitles = entries.flatMap(
        entry => entry.adjustment?.title ?? [],
    );
    const { ids, similar } = await findLikeTitles(db, userId, [
        ...new Set([
            ...unknown.map(entry => entry.plainTitle),
            ...refundedTitles.map(plainTitle),
        ]),
    ]);
    await loadItems(ids);
    await loadItems(
        await findItemIdsOfLikeRows(
            db,
            userId,
            unknown.filter(entry => !entry.order),
        ),
    );

    const itemIds = [...items.keys()];
    const exported = new Set(exportedIds);
    const withRefundRows = entries.some(entry => entry.isRefundRow);
    const earlier = await findEntries(db, userId, {
        keys,
        orders,
        itemIds: itemIds.filter(id => !exported.has(id)),
        exportedIds,
        withRefundRows,
        withStrays: true,
    });
    return {
        items: [...items.values()],
        similarTitles: similar,
        earlier,
        nearbyCharges: await findNearbyCharges(db, userId, entries),
        monthsCharges: await findMonthsCharges(db, userId, entries),
        erasedSales: withRefundRows ? await findErasedSales(db, userId) : [],
        goneCounters: await findGoneCounters(db, userId, entries, earlier),
        returns: await listRecords(db, RETURNS, userId, { itemId: itemIds }),
        expenses: await findRecords(
            db,
            EXPENSES,
            userId,
            valuesOf(earlier, "expenseId"),
        ),
    };
}

/** Only titles are read for the whole account. The database can't fold them as `plainTitle` does. */
async function findLikeTitles(db, userId, fileTitles) {
    if (fileTitles.length === 0) return { ids: [], similar: new Map() };

    const { titles } = await db.row(
        "select coalesce(json_agg(title), '[]') as titles from items where user_id = $1 and deleted_at is null",
        [userId],
    );
    const spellings = groupBy(new Set(titles), plainTitle);
    const similar = similarTitles(fileTitles, [...spellings.keys()]);
    const wanted = [
        ...new Set([...fileTitles, ...[...similar.values()].flat()]),
    ].flatMap(title => spellings.get(title) ?? []);
    const found = await db.rows(
        "select id from items where user_id = $1 and title = any($2)",
        [userId, wanted],
    );
    return { ids: found.map(({ id }) => id), similar };
}
