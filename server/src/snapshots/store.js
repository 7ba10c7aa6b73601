// A snapshot is one day of the portfolio's history. The history follows every correction, so an
// account's snapshots are all worked out again whenever its records have changed.
import { portfolioHistory } from "@tagworth/rules/portfolio";
import { RECORDED_VALUES } from "@tagworth/rules/recordedValues";
import { RETURNS } from "@tagworth/rules/returns";
import { listRecords } from "../records/store.js";

/** The snapshots in the account's present currency, oldest first. */
export function listSnapshots(db, user) {
    return db.rows(
        `select date, portfolio_value from value_snapshots
         where user_id = $1 and currency = $2 order by date`,
        [user.id, user.currency],
    );
}

function isUpToDate(tx, { id, currency, lastRevision }, today) {
    return tx.row(
        `select date from value_snapshots
         where user_id = $1 and currency = $2 and date = $3 and revision = $4`,
        [id, currency, today, lastRevision],
    );
}

async function historyOf(tx, { id, currency }, today) {
    const items = await tx.rows(
        `select id, status, sale_id, cost, list_price, earlier_listings, purchase_date, listed_date,
                sold_date, removed_date, (created_at at time zone 'UTC')::date as created_at
         from items where user_id = $1 and currency = $2 and deleted_at is null`,
        [id, currency],
    );
    const returns = await listRecords(tx, RETURNS, id);
    const recordedValues = await listRecords(tx, RECORDED_VALUES, id);
    return portfolioHistory({ items, returns, recordedValues }, today);
}

/** Brings the account's snapshots up to `today`. Call it with the user locked. */
export async function refreshSnapshots(tx, user, today) {
    if (await isUpToDate(tx, user, today)) return;

    const history = await historyOf(tx, user, today);
    await tx.run(
        "delete from value_snapshots where user_id = $1 and currency = $2 and date <> all($3)",
        [user.id, user.currency, history.map(day => day.date)],
    );
    // Only the days that moved are written, and today, whose revision says what has been taken in.
    await tx.run(
        `insert into value_snapshots (user_id, currency, revision, date, portfolio_value)
         select $1, $2, $3, * from json_to_recordset($4) as day(date date, "portfolioValue" bigint)
         on conflict (user_id, currency, date) do update
         set portfolio_value = excluded.portfolio_value, revision = excluded.revision
         where excluded.portfolio_value <> value_snapshots.portfolio_value or excluded.date = $5`,
        [
            user.id,
            user.currency,
            user.lastRevision,
            JSON.stringify(history),
            today,
        ],
    );
}

export function accountsWithItems(db) {
    return db.rows(
        "select id from users where exists (select from items where user_id = users.id)",
    );
}
