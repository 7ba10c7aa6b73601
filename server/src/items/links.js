import { notFound } from "../core/refusal.js";

const LINKS = [
    { field: "scanId", table: "scans", noun: "scan" },
    { field: "photoId", table: "photos", noun: "photo" },
    { field: "platformId", table: "platforms", noun: "platform" },
];

/** Refuses fields that name a record which the account does not have. */
export async function checkLinks(tx, userId, fields) {
    for (const { field, table, noun } of LINKS) {
        if (!fields[field]) continue;
        const found = await tx.row(
            `select id from ${table} where user_id = $1 and id = $2 for key share`,
            [userId, fields[field]],
        );
        if (!found) throw notFound(noun, { field });
    }
}
