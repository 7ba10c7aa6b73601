import { RETURNS } from "@tagworth/rules/returns";
import { listRecords } from "../../records/store.js";

// Few enough that writing them holds up other requests for about a hundredth of a second.
const ITEMS_PER_PAGE = 500;

/** The items to export, oldest first, as a function for each page that reads its `items` and their `returns`. */
export async function pagesOfItems(db, userId) {
    const pages = await db.rows(
        `select string_agg(id::text, ' ') as ids, bool_or(has_returns) as has_returns
         from (select id, item_id is not null as has_returns,
                      (row_number() over (order by created_at, revision) - 1) / $2 as page
               from items left join (select distinct item_id from returns where user_id = $1) returned on item_id = id
               where user_id = $1 and deleted_at is null) numbered
         group by page order by page`,
        [userId, ITEMS_PER_PAGE],
    );
    return pages.map(page => () => readPage(db, userId, page));
}

async function readPage(db, userId, page) {
    const ids = page.ids.split(" ");
    const items = await db.rows(
        `select id, title, category, status, cost, purchase_date, source, platform_id, listed_on,
                list_price, listed_date, sale_id, sold_price, sold_date, fees, shipping, shipping_charged,
                notes, currency, removed_date, removal_reason, bin, sku, updated_at
         from items
         where user_id = $1 and id = any($2) and deleted_at is null
         order by created_at, revision`,
        [userId, ids],
    );
    const returns = page.hasReturns
        ? await listRecords(db, RETURNS, userId, { itemId: ids })
        : [];
    return { items, returns };
}
