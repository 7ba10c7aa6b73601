// Takes sales into the temporary table `incoming`, and works out which stored sale each one is.
import { barcodeKey } from "../../catalogue/barcodes.js";
import { copyRows } from "./staging.js";

/** What a load says of a sale. */
export const SALE_FIELDS = [
    "title",
    "sold_price",
    "currency",
    "sold_date",
    "platform",
    "url",
    "condition",
    "category",
    "barcode",
    "photo",
];

/** SQL for the stored sales that nothing but an id tells apart from a row of `table`. */
export const twinsOf = table =>
    `select twin.fingerprint from comp_sales twin join comp_titles on id = title_id
     where (comp_titles.title, twin.sold_price, twin.currency, twin.sold_date, lower(twin.platform))
         = (${table}.title, ${table}.sold_price, ${table}.currency, ${table}.sold_date, lower(${table}.platform))
       and twin.url is not distinct from ${table}.url`;

const rowOf = table => SALE_FIELDS.map(field => `${table}.${field}`);
const hashOf = table => `md5(json_build_array(${rowOf(table)})::text)::uuid`;

/** SQL for whether rows of two tables say the same of a sale. */
export function agree(first, second) {
    return `(${rowOf(first)}) is not distinct from (${rowOf(second)})`;
}

/** PostgreSQL holds the sales as they come, so that this process need not. */
export async function receiveSales(tx, sales) {
    await tx.run(
        `create temporary table received (
             line integer, sale_id text, title text, sold_price integer, currency text, sold_date date,
             platform text, url text, condition text, category text, barcode text, photo text
         ) on commit drop`,
    );
    await copyRows(tx, "received", rowsOf(sales));
    await tx.run("analyze received");
}

async function* rowsOf(sales) {
    let line = 0;
    for await (const sale of sales)
        yield [
            ++line,
            sale.saleId,
            sale.title,
            sale.soldPrice,
            sale.currency,
            sale.soldDate,
            sale.platform,
            sale.url,
            sale.condition,
            sale.category,
            barcodeKey(sale.barcode),
            sale.photo,
        ];
}

const REPEATED_IDS = `
    select id_key as fingerprint, array_agg(${hashOf("keyed")} order by line) as line_hashes,
           max(line) as last_line
    from keyed where id_key in (select id_key from keyed group by 1 having count(*) > 1)
    group by 1`;
const OWN_LINES = `coalesce(repeated.line_hashes, array[${hashOf("sale")}])`;
// A cut copy of a feed can have a sale's first lines, and end before the one that corrected them.
const STOPS_BEFORE_A_CORRECTION = `
    ${OWN_LINES} = stored.line_hashes[:cardinality(${OWN_LINES})] and not ${agree("sale", "stored")}
    and (select max(line) from received) < stored.last_line`;

/**
 * Fills `incoming` with each received sale's `fingerprint` and the `change` that it would make:
 * 'added', 'replaced' or 'known'. Of two lines with one id, the later stands.
 */
export async function identifySales(tx, { isFeed }) {
    await addKeys(tx);
    await moveToNewIds(tx);
    // A file that loses its id column must not double its sales, so a line without an id is first matched to a twin.
    await tx.run(
        `create temporary table incoming on commit drop as
         select sale.*, repeated.line_hashes, repeated.last_line,
                case when stored.fingerprint is null then 'added'
                     when ${agree("sale", "stored")} then 'known'
                     else 'replaced' end as change
         from (
             select distinct on (1)
                 coalesce(
                     id_key,
                     (select fingerprint from comp_sales where fingerprint = content_key),
                     (${twinsOf("keyed")} order by 1 offset repeat - 1 limit 1),
                     content_key
                 ) as fingerprint,
                 id_key is not null as has_id, ${SALE_FIELDS}
             from keyed order by 1, line desc
         ) sale
         left join (
             select version.* from comp_sales join comp_sale_versions version using (fingerprint, load_id)
         ) stored using (fingerprint)
         left join (${REPEATED_IDS}) repeated using (fingerprint)
         where stored.line_hashes is null or not ($1 and ${STOPS_BEFORE_A_CORRECTION})`,
        [isFeed],
    );
    await tx.run("create index on incoming (fingerprint); analyze incoming");
}

/**
 * A sale is known by its platform and id. Without an id it is known by its content and by which
 * of the identical lines it is, so that those count separately and yet only once.
 */
async function addKeys(tx) {
    await tx.run(
        `create temporary table keyed on commit drop as
         select *, md5(content || repeat)::uuid as content_key,
                case when sale_id is not null then md5(row(lower(platform), sale_id)::text)::uuid end as id_key
         from (
             select *, row_number() over (partition by content order by line) as repeat
             from received,
             md5(json_build_array(title, sold_price, currency, sold_date, lower(platform), url)::text) as content
         ) numbered`,
    );
    await tx.run("analyze keyed");
}

/** A sale that was stored without an id, and now comes with one, is known by that id from now on. */
function moveToNewIds(tx) {
    return tx.run(
        `with moved as (
             select distinct on (id_key) id_key, content_key
             from keyed join comp_sales on fingerprint = content_key
             where id_key is not null and not exists (select from comp_sale_versions where fingerprint = id_key)
         ),
         versions as (update comp_sale_versions set fingerprint = id_key from moved where fingerprint = content_key)
         update comp_sales set fingerprint = id_key from moved where fingerprint = content_key`,
    );
}
