import { pipeline } from "node:stream/promises";
import { stringify } from "csv-stringify";
import { from as copyFrom } from "pg-copy-streams";
import { addJob } from "../core/addJob.js";
import { wordsOf } from "./words.js";

/**
 * Adds the sales that the store lacks, all or none. `sales` is an array, or an async iterable
 * of any length. Gives how many were `added` and how many were already `known`.
 */
export function addSales(db, sales) {
    return db.transaction(async tx => {
        const given = await stage(tx, sales);
        await tx.run("lock table comp_words in exclusive mode");
        await tx.run(
            `insert into comp_titles (title, category, words)
             select title, min(category), string_to_array(min(words), ' ') from staged_sales
             where not exists (select from comp_titles where title = staged_sales.title)
             group by title`,
        );
        const added = await tx.run(
            `insert into comp_sales (fingerprint, title_id, sold_price, sold_date, currency, platform, url, condition, barcode)
             select md5(identity || row_number() over (partition by identity))::uuid,
                    comp_titles.id, sold_price, sold_date, currency, platform, url, condition, lpad(barcode, 14, '0')
             from (select *, row(title, sold_price, sold_date, currency, platform, sale_id)::text as identity from staged_sales) staged
             join comp_titles using (title)
             on conflict do nothing`,
        );
        const pictures = await tx.run(
            `insert into comp_pictures (title_id, source)
             select distinct comp_titles.id, photo from staged_sales join comp_titles using (title)
             where photo is not null on conflict do nothing`,
        );
        if (pictures > 0)
            await addJob(tx, "index_pictures", {}, { key: "index_pictures" });
        return { added, known: given - added };
    });
}

async function stage(tx, sales) {
    await tx.run(
        `create temporary table staged_sales (
             title text, words text, sold_price integer, currency text, sold_date date, platform text,
             sale_id text, url text, condition text, category text, barcode text, photo text
         ) on commit drop`,
    );
    const copy = tx.client.query(
        copyFrom("copy staged_sales from stdin (format csv)"),
    );
    await pipeline(stagedRows(sales), stringify(), copy);
    return copy.rowCount;
}

async function* stagedRows(sales) {
    for await (const sale of sales) {
        yield [
            sale.title,
            wordsOf(sale.title).join(" "),
            sale.soldPrice,
            sale.currency,
            sale.soldDate,
            sale.platform,
            sale.saleId,
            sale.url,
            sale.condition,
            sale.category,
            sale.barcode,
            sale.photo,
        ];
    }
}

/** The title that a barcode was most often sold under, as `{title, category}`, or null. */
export function titleForBarcode(db, barcode) {
    return db.row(
        `select title, category from comp_sales join comp_titles on comp_titles.id = title_id
         where barcode = lpad($1, 14, '0')
         group by comp_titles.id order by count(*) desc, length(title), title limit 1`,
        [barcode],
    );
}

export async function newestSaleDate(db) {
    const { max } = await db.row("select max(sold_date) from comp_sales");
    return max;
}
