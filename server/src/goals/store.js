import { GOALS, goalsOf } from "@tagworth/rules/goals";
import { listRecords, saveRecords } from "../records/store.js";

/** Every goal, newest first. */
export const listGoals = async (db, userId) =>
    goalsOf(await listRecords(db, GOALS, userId));

/** Sets a month's goal, in the account's present currency. */
export async function saveGoal(
    tx,
    user,
    { month, profitTarget, itemsSoldTarget = null },
    now,
) {
    const fields = { currency: user.currency, profitTarget, itemsSoldTarget };
    await saveRecords(tx, GOALS, user.id, [{ id: month, ...fields }], now);
    return { month, ...fields };
}
