import { groupBy } from "@tagworth/rules/lists";
import { portfolioHistory } from "@tagworth/rules/portfolio";

/** The snapshots in the account's present currency, oldest first. */
export function listSnapshots(db, user) {
    return db.rows(
        `select date, portfolio_value from value_snapshots
         where user_id = $1 and currency = $2 order by date`,
        [user.id, user.currency],
    );
}

export async function timeZonesInUse(db) {
    const rows = await db.rows("select distinct time_zone from users");
    return rows.map(row => row.timeZone);
}

/**
 * The next accounts after `afterId` that have had an item, and whose snapshot for their own today is
 * missing or older than their last edit. `todays` gives the date in each time zone.
 */
export function accountsDue(db, todays, afterId, limit) {
    return db.rows(
        `select id, currency, today, newest.revision,
                (select max(date) from value_snapshots
                 where user_id = users.id and currency = users.currency and date < today) as last_recorded
         from users,
              lateral (select ($1::jsonb ->> time_zone)::date as today) calendar,
              lateral (select max(revision) as revision from items where user_id = users.id) newest
         where id > $2 and today is not null and newest.revision > coalesce(
             (select revision from value_snapshots
              where user_id = users.id and currency = users.currency and date = today), 0)
         order by id limit $3`,
        [todays, afterId, limit],
    );
}

/** An item sold by the last recorded day adds nothing to any later one, so it is not read. */
function itemsToValue(db, accounts) {
    // The planner can't see into JSON, and without the ids as an array it reads every item.
    return db.rows(
        `select user_id, cost, list_price, purchase_date, listed_date, sold_date
         from json_to_recordset($1) as account(id uuid, currency text, "lastRecorded" date)
         join items on user_id = account.id and items.currency = account.currency
         where user_id = any($2) and deleted_at is null
           and (sold_date is null or "lastRecorded" is null or sold_date > "lastRecorded")`,
        [JSON.stringify(accounts), accounts.map(account => account.id)],
    );
}

/** Of two writers, the one that read the later edit wins. An account deleted meanwhile is skipped. */
function writeSnapshots(db, snapshots) {
    return db.run(
        `insert into value_snapshots (user_id, currency, date, portfolio_value, revision)
         select snapshot.* from json_to_recordset($1)
             as snapshot("userId" uuid, currency text, date date, "portfolioValue" bigint, revision bigint)
         where exists (select from users where id = "userId" for key share)
         order by "userId", date
         on conflict (user_id, currency, date) do update
         set portfolio_value = excluded.portfolio_value, revision = excluded.revision
         where excluded.revision > value_snapshots.revision`,
        [JSON.stringify(snapshots)],
    );
}

/** Writes each day that these accounts, as `accountsDue` gives them, have not recorded. */
export async function recordSnapshots(db, accounts) {
    const itemsByUser = groupBy(
        await itemsToValue(db, accounts),
        item => item.userId,
    );
    const snapshots = accounts.flatMap(
        ({ id, currency, revision, lastRecorded, today }) =>
            portfolioHistory(
                itemsByUser.get(id) ?? [],
                lastRecorded,
                today,
            ).map(day => ({
                userId: id,
                currency,
                revision,
                ...day,
            })),
    );
    await writeSnapshots(db, snapshots);
}

/** Works the whole history out afresh, for when an import has changed the past. */
export async function rebuildSnapshots(tx, { id, currency }, today) {
    await tx.run(
        "delete from value_snapshots where user_id = $1 and currency = $2",
        [id, currency],
    );
    const { revision } = await tx.row(
        "select max(revision) as revision from items where user_id = $1",
        [id],
    );
    if (revision === null) return;
    await recordSnapshots(tx, [
        { id, currency, revision, lastRecorded: null, today },
    ]);
}
