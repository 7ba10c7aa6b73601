// Rows cost an account nothing to add, so each table has a limit: years of the busiest seller's work.
import { countText } from "@tagworth/rules/text";
import { Refusal } from "../core/refusal.js";

export async function countRows(tx, userId, table) {
    const { count } = await tx.row(
        `select count(*) from ${table} where user_id = $1`,
        [userId],
    );
    return count;
}

export const accountFull = ({ limit, noun }) =>
    new Refusal(
        409,
        "account_full",
        `An account can hold up to ${countText(limit, noun)}.`,
    );

/**
 * Call it after adding to a table, with the user locked. Its refusal rolls the additions back.
 * @param {{name: string, limit: number, noun: string}} table A kind of record will do.
 */
export async function enforceRowLimit(tx, userId, table) {
    if ((await countRows(tx, userId, table.name)) > table.limit)
        throw accountFull(table);
}
