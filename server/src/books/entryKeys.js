import { createHash } from "node:crypto";
import { plainTitle } from "./titles.js";

/** Gives each entry a `key` that it will have in any later file too. Identical lines are numbered. */
export function withKeys(entries) {
    const timesSeen = new Map();
    return entries.map(entry => {
        const identity = JSON.stringify([
            entry.origin,
            entry.order,
            ...identityOf(entry),
        ]);
        const occurrence = (timesSeen.get(identity) ?? 0) + 1;
        timesSeen.set(identity, occurrence);
        const key = createHash("sha256")
            .update(identity + occurrence)
            .digest("base64url");
        return { key, ...entry };
    });
}

function identityOf({ order, reference, exportedId, fields }) {
    if (!fields) return [reference];
    const title = plainTitle(fields.title);
    if (order || exportedId) return [title, exportedId];
    return fields.status === "sold"
        ? [title, "sold", fields.soldDate, fields.soldPrice, fields.platform]
        : [title, fields.purchaseDate, fields.cost];
}
