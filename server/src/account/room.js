import { countText } from "@tagworth/rules/text";
import { Refusal } from "../core/refusal.js";

// Rows that cost an account nothing to add. Each limit is years of the busiest seller's work.
const LIMITS = {
    items: { most: 200_000, noun: "item" },
    photos: { most: 50_000, noun: "photo" },
    imported_entries: { most: 500_000, noun: "imported row" },
};

/** Call it after adding to `table`, with the user locked. Its refusal rolls the additions back. */
export async function checkRoom(tx, userId, table) {
    const { most, noun } = LIMITS[table];
    const { count } = await tx.row(
        `select count(*) from ${table} where user_id = $1`,
        [userId],
    );
    if (count > most) {
        throw new Refusal(
            409,
            "account_full",
            `An account can hold up to ${countText(most, noun)}.`,
        );
    }
}
