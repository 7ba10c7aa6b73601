import { compWindow } from "@tagworth/rules/compFigures";
import { addDays } from "@tagworth/rules/dates";

/** The account's recent sales, as comps for the matcher to judge. */
export function findOwnSales(db, userId, { currency, today, deep }) {
    return db.rows(
        `select title, sold_price, sold_date, coalesce(platforms.name, 'No platform') as platform_name,
                null as url, null as condition, 'own' as origin
         from items left join platforms on (platforms.user_id, platforms.id) = (items.user_id, platform_id)
         where items.user_id = $1 and status = 'sold' and deleted_at is null
           and currency = $2 and sold_date between $3 and $4 and sold_price > 0`,
        [userId, currency, addDays(today, -compWindow(deep).days), today],
    );
}
