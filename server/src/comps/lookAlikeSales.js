import { compWindow } from "@tagworth/rules/compFigures";
import { addDays } from "@tagworth/rules/dates";

// Enough for a range. Pictures further down the list are ever more often of something else.
const MAX_SALES = 11;

/** The newest sales under one or more stored `titles`, in their order. Each has an equal share of the list. */
export function findLookAlikeSales(
    db,
    titles,
    { currency, today, deep, condition = "any" },
) {
    return db.rows(
        `select fingerprint as key, title, sold_price, sold_date, platform as platform_name, url, sale.condition,
                'market' as origin, 'similar' as match
         from unnest($1::text[]) with ordinality as look_alikes (title, place)
         join comp_titles using (title),
         lateral (
             select * from comp_sales where title_id = comp_titles.id and currency = $2 and sold_date >= $3
               and ($5 = 'any' or wear::text in ($5, 'unstated'))
             order by sold_date desc, fingerprint limit $6
         ) sale
         order by place, sold_date desc limit $4`,
        [
            titles,
            currency,
            addDays(today, -compWindow(deep).days),
            MAX_SALES,
            condition,
            Math.max(1, Math.floor(MAX_SALES / titles.length)),
        ],
    );
}
