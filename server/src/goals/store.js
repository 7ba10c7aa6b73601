const COLUMNS = "month, currency, profit_target, items_sold_target";

/** Every goal, newest first. */
export function listGoals(db, userId) {
    return db.rows(
        `select ${COLUMNS} from goals where user_id = $1 order by month desc`,
        [userId],
    );
}

/** Sets a month's goal, in the account's present currency. */
export function saveGoal(db, user, { month, profitTarget, itemsSoldTarget }) {
    return db.row(
        `insert into goals (user_id, ${COLUMNS}) values ($1, $2, $3, $4, $5)
         on conflict (user_id, month) do update
         set currency = $3, profit_target = $4, items_sold_target = $5
         returning ${COLUMNS}`,
        [user.id, month, user.currency, profitTarget, itemsSoldTarget],
    );
}
