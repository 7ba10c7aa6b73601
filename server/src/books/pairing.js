import { lookalikesAmong } from "./lookalikes.js";

/**
 * Maps each entry that is about an item of the inventory to `{item, isLookalike}`. An item goes
 * to one entry, and the surest ties are made first. `newLines` are rows that the seller wants
 * as new items, though they look like an item or were deleted.
 */
export function pairWithItems(entries, itemsById, { currency, newLines }) {
    const pairs = new Map();
    const free = new Map(itemsById);
    function pair(candidates, find, isLookalike = false) {
        for (const entry of candidates) {
            const item = !pairs.has(entry) && find(entry);
            if (!item || (item.deletedAt && newLines.has(entry.line))) continue;
            pairs.set(entry, { item, isLookalike });
            free.delete(item.id);
        }
    }

    // A row that was copied to start a new one shares its id with the original.
    const exported = entry => free.get(entry.exportedId);
    pair(
        entries.filter(entry => exported(entry)?.title === entry.fields.title),
        exported,
    );
    pair(entries, exported);

    // If a sheet's item has sold and an identical row is in stock, that row is a second item.
    const importedBefore = entry => free.get(entry.itemId);
    pair(
        entries.filter(entry => entry.fields.status === "sold"),
        importedBefore,
    );
    pair(entries, importedBefore);

    const unpaired = entries.filter(
        entry => !pairs.has(entry) && !newLines.has(entry.line),
    );
    const others = [...free.values()].filter(
        item => !item.deletedAt && item.currency === currency,
    );
    if (unpaired.length === 0 || others.length === 0) return pairs;

    const { takeSameTitle, takeSimilarTitle } = lookalikesAmong(others);
    const standing = unpaired.filter(entry => !entry.reversed);
    pair(standing, takeSameTitle, true);
    pair(standing, takeSimilarTitle, true);
    pair(
        unpaired.filter(entry => entry.reversed),
        takeSameTitle,
        true,
    );
    return pairs;
}
