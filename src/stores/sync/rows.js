// Each record and each outbox entry has a row of its own, so that an edit writes as little at
// 20,000 items as at 20, and no row nears Android's size limit. A key holds its format's version.
export const FEED_KEY = "feed/v2";
export const OUTBOX_PREFIX = "outbox/v2/";
export const recordPrefix = kindName => `records/v2/${kindName}/`;

// SQLite on older Android phones takes at most 999 values in a query.
const KEYS_PER_QUERY = 900;

export function* inChunks(list, size = KEYS_PER_QUERY) {
    for (let start = 0; start < list.length; start += size)
        yield list.slice(start, start + size);
}

/** The parsed rows for those of `allKeys` that start with `prefix`. */
export async function readRows(storage, allKeys, prefix) {
    const rows = [];
    for (const keys of inChunks(
        allKeys.filter(key => key.startsWith(prefix)),
    )) {
        const texts = await storage.getMany(keys);
        for (const text of Object.values(texts)) rows.push(JSON.parse(text));
    }
    return rows;
}

/** Writes `[key, value]` pairs in one transaction. */
export async function writeRows(storage, rows) {
    if (rows.length === 0) return;
    const texts = rows.map(([key, value]) => [key, JSON.stringify(value)]);
    await storage.setMany(Object.fromEntries(texts));
}

export async function removeRows(storage, keys) {
    for (const chunk of inChunks(keys)) await storage.removeMany(chunk);
}

export const recordRow = ({ kind, record }) => [
    recordPrefix(kind) + record.id,
    record,
];

export const entryRow = entry => [OUTBOX_PREFIX + entry.id, entry];
