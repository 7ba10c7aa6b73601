import { FAIR_USE_SCANS } from "@tagworth/rules/allowance";
import { pick } from "@tagworth/rules/lists";
import isEqual from "fast-deep-equal";
import { readRows, removeRows, writeRows } from "../sync/rows.js";
import { takingTurns } from "../sync/turns.js";

const PREFIX = "scanBackups/v2/";

// A scan whose result this phone has not read has no signed copy, and the rest is enough to scan it again.
const KEPT_FIELDS = [
    ...["id", "status", "signedCopy", "lastEditedAt", "isDiscarded"],
    ...["createdAt", "title", "currency", "askingPrice"],
    ...["deep", "isOwned", "photoIds"],
];

const keyOf = ({ createdAt, id }) => `${PREFIX}${createdAt}/${id}`;

/**
 * What the phone needs to give its scans back to a server that was restored from a backup. No screen
 * reads it, and it outlasts a list that lacks the scan, since that list may be a restored server's.
 */
export function createScanBackups(storage) {
    const keysOldestFirst = async () =>
        (await storage.getAllKeys())
            .filter(key => key.startsWith(PREFIX))
            .sort();

    return takingTurns({
        /** Takes a scan, or its signed copy with its `id` and `createdAt`. Gives whether that was news. */
        async keep(scan) {
            const kept = JSON.parse(await storage.getItem(keyOf(scan)));
            const isOutdated = kept?.lastEditedAt > (scan.lastEditedAt ?? "");
            const news = pick(scan, isOutdated ? ["isDiscarded"] : KEPT_FIELDS);
            const backup = { ...kept, ...news };
            if (isEqual(backup, kept)) return false;
            await writeRows(storage, [[keyOf(scan), backup]]);
            return true;
        },

        list: async () => readRows(storage, await keysOldestFirst(), PREFIX),

        /** Leaves a busy month's. */
        async removeOld() {
            const keys = await keysOldestFirst();
            await removeRows(storage, keys.slice(0, -FAIR_USE_SCANS));
        },
    });
}
