import { compWindow } from "@tagworth/rules/compFigures";
import { addDays } from "@tagworth/rules/dates";
import { NO_PLATFORM } from "@tagworth/rules/platforms";
import { wordsOf } from "../catalogue/words.js";

// Several times the comps that a scan keeps, and few enough that matching them takes no time.
const SHORTLIST_SIZE = 300;

/**
 * The account's recent sales that share the most words with `title`, for the matcher to judge.
 * An item that was sold together with others has only a share of a price, so it is left out.
 */
export function findOwnSales(db, userId, { title, currency, today, deep }) {
    const since = addDays(today, -compWindow(deep).days);
    return db.rows(
        `with sales as materialized (
             select id as key, title, lower(unaccent(title)) as folded, sold_price, sold_date, platform_id
             from items
             where user_id = $1 and currency = $2 and sold_date between $3 and $4
               and sold_price > 0 and order_id is null and deleted_at is null
         )
         select key, title, sold_price, sold_date, coalesce(platforms.name, $5) as platform_name
         from sales left join platforms on platforms.user_id = $1 and platforms.id = platform_id
         order by (select count(*) from unnest($6::text[]) as word where strpos(folded, word) > 0) desc,
                  sold_date desc
         limit $7`,
        [
            userId,
            currency,
            since,
            today,
            NO_PLATFORM.name,
            wordsOf(title),
            SHORTLIST_SIZE,
        ],
    );
}
