import { SETTINGS } from "@tagworth/rules/account";
import { KINDS } from "@tagworth/rules/records/kinds";
import { withUserLocked } from "../../src/account/lock.js";
import { writeSql } from "../../src/records/sql.js";

const TABLES = [
    "photos",
    ...KINDS.filter(kind => kind !== SETTINGS).map(kind => kind.name),
    "scans",
    "scan_usage",
    "purchases",
    "barcode_corrections",
    "imported_entries",
    "applied_edits",
    "feed_cursors",
];

/** Copies one account's synced rows, as a backup of the database would. Gives the function that restores them. */
export async function backUp({ db }, user) {
    const copies = {};
    const account = await withUserLocked(db, user.id, async (tx, locked) => {
        for (const table of [...TABLES, SETTINGS.name]) {
            const { json } = await tx.row(
                `select coalesce(json_agg(${table}), '[]')::text as json from ${table} where user_id = $1`,
                [user.id],
            );
            copies[table] = json;
        }
        return locked;
    });

    return () =>
        withUserLocked(db, user.id, async tx => {
            await tx.run(
                "update users set default_platform_id = null, credits = $2, subscribed_until = $3 where id = $1",
                [user.id, account.credits, account.subscribedUntil],
            );
            for (const table of TABLES.toReversed())
                await tx.run(`delete from ${table} where user_id = $1`, [
                    user.id,
                ]);
            for (const table of TABLES) {
                await tx.run(
                    `insert into ${table} select * from json_populate_recordset(null::${table}, $1)`,
                    [copies[table]],
                );
            }
            await tx.run(writeSql(SETTINGS), [user.id, copies[SETTINGS.name]]);
        });
}
