// Versions 1.0 and 1.1 had three queues, and kept the settings, platforms, goals and recent scans in
// the query cache.
import { SETTINGS, settingsOf } from "@tagworth/rules/account";
import { GOALS } from "@tagworth/rules/goals";
import { ITEMS } from "@tagworth/rules/items";
import { omit, rising } from "@tagworth/rules/lists";
import { platformFields, PLATFORMS } from "@tagworth/rules/platforms";
import {
    mergeEdit,
    newRecord,
    withDerived,
} from "@tagworth/rules/records/merge";
import { changedValues, withoutBlanks } from "@tagworth/rules/records/values";
import { NIL } from "uuid";
import { scanRows } from "../scans/keptScans.js";
import { noticeRequest } from "./exchange.js";
import {
    entryRow,
    FEED_KEY,
    readRows,
    recordRow,
    removeRows,
    writeRows,
} from "./rows.js";

const isOld = key => /^(inventory|scans|scanEdits)\/v1\//.test(key);
const MOVED_QUERIES = ["account", "platforms", "goals", "scanLists"];

// Those versions could store a maintenance page in place of an item, a scan or the account.
const hasId = value => Boolean(value?.id);

/** Moves what an earlier version stored into today's rows. Gives every key that is then stored. */
export async function upgradeStorage(storage, account) {
    const keys = await storage.getAllKeys();
    if (!keys.some(isOld)) return keys;

    // One transaction writes every new row, so a crash can leave only old rows still to remove.
    if (!keys.includes(FEED_KEY))
        await writeRows(storage, await upgradedRows(storage, keys, account));
    await removeRows(storage, keys.filter(isOld));
    return storage.getAllKeys();
}

async function upgradedRows(storage, keys, account) {
    const read = prefix => readRows(storage, keys, prefix);
    const [cache] = await read("queries");
    const queries = cache?.clientState.queries ?? [];
    const cached = Object.fromEntries(
        queries.map(({ queryKey, state }) => [queryKey[0], state.data]),
    );
    const [feed] = await read("inventory/v1/feed");
    const items = (await read("inventory/v1/item/")).filter(hasId).map(item =>
        withDerived(ITEMS, null, newRecord(ITEMS, item), {
            updatedAt: item.updatedAt,
        }),
    );
    const changes = [
        ...cachedRecords(
            hasId(cached.account) ? cached.account : account,
            cached,
        ),
        ...items.map(record => ({ kind: ITEMS.name, record })),
    ];
    const entries = [
        ...itemEntries(await read("inventory/v1/edit/"), items),
        ...scanEntries(await read("scanEdits/v1/"), { type: "scanEdit" }),
        ...scanEntries(await read("scans/v1/"), {
            type: "scan",
            mayHaveArrived: true,
        }),
    ];
    const otherQueries = queries.filter(
        ({ queryKey }) => !MOVED_QUERIES.includes(queryKey[0]),
    );

    return [
        ...changes.map(recordRow),
        ...entries.map((entry, n) => entryRow({ ...entry, position: n + 1 })),
        ...(cached.scanLists
            ? scanRows(cached.scanLists.filter(hasId).map(upgradedScan))
            : []),
        [
            "queries",
            { ...cache, clientState: { mutations: [], queries: otherQueries } },
        ],
        [
            FEED_KEY,
            {
                // The server knows no such cursor, so the phone compares every record with it.
                // Without one it waits for the platforms, and gives no verdict on guessed fees.
                cursor: cached.platforms ? NIL : null,
                clockOffset: feed?.clockOffset ?? 0,
                hasFinishedFirstSync: feed?.isWhole ?? false,
            },
        ],
    ];
}

function cachedRecords(account, { platforms = [], goals = [] }) {
    const changeOf = (kind, values) => ({
        kind: kind.name,
        record: newRecord(kind, values, account.createdAt),
    });

    return [
        changeOf(SETTINGS, settingsOf(account)),
        ...platforms.map(platform =>
            changeOf(PLATFORMS, platformFields(platform, account.currency)),
        ),
        ...goals.map(({ month, ...goal }) =>
            changeOf(GOALS, { id: month, ...goal }),
        ),
    ];
}

/** A scan with the fields that have been added since. */
const upgradedScan = scan => ({
    condition: "any",
    match: scan.isGuess ? "similar" : "same",
    saleCount: scan.compCount,
    salesPerWeek: null,
    choices: [],
    ...scan,
});

const scanEntries = (old, additions) =>
    old
        .sort((a, b) => rising(a.createdAt, b.createdAt))
        .map(entry => ({ ...entry, ...additions }));

/** Replays the edits over the items, to find what the phone showed when each was made. */
function itemEntries(oldEdits, items) {
    const shown = new Map(items.map(item => [item.id, item]));

    return oldEdits
        .sort((a, b) => a.position - b.position)
        .map(old => {
            const item = shown.get(old.itemId);
            const entry = entryOf(old, item);
            if (old.rejection) return noticeEntry(entry, old.rejection);
            if (old.kind !== "add" && !item)
                return noticeEntry(entry, "This item has been deleted.");

            if (old.kind !== "delete")
                shown.set(old.itemId, mergeEdit(ITEMS, item, entry).record);
            const photoId = old.kind === "change" && old.fields.photoId;
            return photoId
                ? { ...entry, type: "photo", photoIds: [photoId] }
                : entry;
        });
}

function entryOf(
    { id, kind: action, itemId, title, fields = {}, updatedAt },
    item,
) {
    const base = { ...ITEMS.blank, title, ...item };
    const entry = {
        type: "edit",
        id,
        kind: ITEMS.name,
        action,
        recordId: itemId,
        updatedAt,
        // An old edit could repeat values that the user had not touched.
        fields: changedValues(
            ITEMS,
            action === "add" ? ITEMS.blank : base,
            fields,
        ),
        base: withoutBlanks(ITEMS, base),
    };
    return action === "add" ? omit(entry, ["base"]) : entry;
}

function noticeEntry(entry, message) {
    const { kind, ...edit } = noticeRequest(entry, message);
    return {
        type: "edit",
        id: entry.id,
        kind: kind.name,
        updatedAt: entry.updatedAt,
        ...edit,
    };
}
