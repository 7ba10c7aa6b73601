// Each item and each edit has a key of its own, so that an edit writes as little at 20,000 items
// as at 20, and no row nears Android's size limit. The prefix holds the format's version.
const ITEM_PREFIX = "inventory/v1/item/";
const EDIT_PREFIX = "inventory/v1/edit/";
const FEED_KEY = "inventory/v1/feed";

// SQLite on older Android phones takes at most 999 keys in a query.
const KEYS_PER_READ = 900;

/** The inventory as it lies in `storage`, an AsyncStorage that belongs to one account. */
export function savedInventory(storage) {
    async function readAll(allKeys, prefix) {
        const keys = allKeys.filter(key => key.startsWith(prefix));
        const records = [];
        for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
            const texts = await storage.getMany(
                keys.slice(start, start + KEYS_PER_READ),
            );
            for (const text of Object.values(texts))
                records.push(JSON.parse(text));
        }
        return records;
    }

    async function writeAll(prefix, records) {
        if (records.length === 0) return;
        const entries = records.map(record => [
            prefix + record.id,
            JSON.stringify(record),
        ]);
        await storage.setMany(Object.fromEntries(entries));
    }

    async function removeAll(prefix, ids) {
        if (ids.length > 0)
            await storage.removeMany(ids.map(id => prefix + id));
    }

    return {
        async read() {
            const keys = await storage.getAllKeys();
            const edits = await readAll(keys, EDIT_PREFIX);
            return {
                items: await readAll(keys, ITEM_PREFIX),
                edits: edits.sort((a, b) => a.position - b.position),
                feed: JSON.parse(await storage.getItem(FEED_KEY)),
            };
        },
        saveItems: items => writeAll(ITEM_PREFIX, items),
        removeItems: ids => removeAll(ITEM_PREFIX, ids),
        saveEdit: edit => writeAll(EDIT_PREFIX, [edit]),
        removeEdit: edit => removeAll(EDIT_PREFIX, [edit.id]),
        saveFeed: feed => storage.setItem(FEED_KEY, JSON.stringify(feed)),
    };
}
