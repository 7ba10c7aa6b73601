import { pipeline } from "node:stream/promises";
import { stringify } from "csv-stringify/sync";
import { from as copyFrom } from "pg-copy-streams";
import { addJob } from "../core/addJob.js";
import { inBatches } from "../core/inBatches.js";
import { placesOf, wordsOf } from "./words.js";

const COPY_BATCH_ROWS = 500;

/**
 * Adds the sales that the store lacks, all or none. `sales` is an array, or an async iterable of
 * any length. `feedHost` is where they came from, if from a feed. Gives `{ added, known }` counts.
 */
export function addSales(db, sales, { feedHost } = {}) {
    return db.transaction(async tx => {
        const given = await stage(tx, sales);
        await lockForWriting(tx);
        await addTitles(tx);
        const added = await addStagedSales(tx);
        await addPictures(tx, feedHost);
        if (added > 0) await prepareForSearch(tx);
        return { added, known: given - added };
    });
}

/** Deletes the sales before `date`, and the titles and words that only they used. */
export function deleteSalesBefore(db, date) {
    return db.transaction(async tx => {
        await lockForWriting(tx);
        await tx.run("delete from comp_sales where sold_date < $1", [date]);
        await changeTitles(
            tx,
            -1,
            "delete from comp_titles where not exists (select from comp_sales where title_id = id)",
        );
        await tx.run("delete from comp_words where title_count = 0");
    });
}

/** The title that a barcode was most often sold under, as `{ title, category }`, or null. */
export function titleForBarcode(db, barcode) {
    return db.row(
        `select title, category from comp_sales join comp_titles on id = title_id
         where barcode = $1
         group by id order by count(*) desc, length(title), title limit 1`,
        [paddedBarcode(barcode)],
    );
}

export async function newestSaleDate(db) {
    const { max } = await db.row("select max(sold_date) from comp_sales");
    return max;
}

/** A UPC and its EAN differ only in leading zeros. */
export function paddedBarcode(barcode) {
    return barcode ? barcode.padStart(14, "0") : null;
}

/** Writers take turns, which keeps the counts exact. Readers never wait. */
function lockForWriting(tx) {
    return tx.run("select from comp_totals for update");
}

/** Streams the sales into a temporary table, so that PostgreSQL and not this process holds them. */
async function stage(tx, sales) {
    await tx.run(
        `create temporary table staged (
             title text, words text, sold_price integer, currency text, sold_date date, platform text,
             sale_id text, url text, condition text, category text, barcode text, photo text
         ) on commit drop`,
    );
    async function* asCsv() {
        for await (const batch of inBatches(sales, COPY_BATCH_ROWS))
            yield stringify(batch.map(stagedRow));
    }
    const copy = tx.client.query(
        copyFrom("copy staged from stdin (format csv)"),
    );
    await pipeline(asCsv, copy);
    await tx.run("analyze staged");
    return copy.rowCount;
}

function stagedRow(sale) {
    const words = [...placesOf(wordsOf(sale.title)).keys()].join(" ");
    return [
        sale.title,
        words,
        sale.soldPrice,
        sale.currency,
        sale.soldDate,
        sale.platform,
        sale.saleId,
        sale.url,
        sale.condition,
        sale.category,
        paddedBarcode(sale.barcode),
        sale.photo,
    ];
}

/** Oldest first, so that the highest ids are the newest titles. */
function addTitles(tx) {
    return changeTitles(
        tx,
        1,
        `insert into comp_titles (title, category, word_vector)
         select title, min(category), array_to_tsvector(string_to_array(coalesce(min(words), ''), ' '))
         from staged
         where not exists (select from comp_titles where title = staged.title)
         group by title order by max(sold_date)`,
    );
}

/** Runs a statement that adds (`sign` 1) or deletes (-1) titles, and moves the counts with it. */
function changeTitles(tx, sign, statement) {
    return tx.run(
        `with changed as (${statement} returning word_vector),
              totals as (update comp_totals set title_count = title_count + $1 * (select count(*) from changed))
         insert into comp_words (word, title_count)
         select word, $1 * count(*) from (select unnest(tsvector_to_array(word_vector)) as word from changed) words
         group by word
         on conflict (word) do update set title_count = comp_words.title_count + excluded.title_count`,
        [sign],
    );
}

/**
 * A sale is known by its platform and id. Without an id it is known by its content and by which
 * of the identical lines it is, so that those count separately and yet only once.
 */
function addStagedSales(tx) {
    return tx.run(
        `insert into comp_sales (fingerprint, title_id, sold_price, sold_date, currency, platform, url, condition, barcode)
         select md5(case when sale_id is not null then row(lower(platform), sale_id)::text
                         else content || row_number() over (partition by id, content) end)::uuid,
                id, sold_price, sold_date, currency, platform, url, condition, barcode
         from staged join comp_titles using (title),
         lateral (select md5(json_build_array(title, sold_price, currency, sold_date, lower(platform), url)::text) as content) line
         on conflict do nothing`,
    );
}

async function addPictures(tx, feedHost) {
    const added = await tx.run(
        `insert into comp_pictures (title_id, source, feed_host)
         select distinct id, photo, $1::text from staged join comp_titles using (title)
         where photo is not null and not exists (select from comp_pictures where title_id = comp_titles.id and source = photo)`,
        [feedHost],
    );
    if (added > 0)
        await addJob(tx, "index_pictures", {}, { key: "index_pictures" });
}

/** Autovacuum would get to both, but searches are slow until it does. */
async function prepareForSearch(tx) {
    await tx.run("select gin_clean_pending_list('comp_titles_by_word')");
    await tx.run("analyze comp_titles, comp_words, comp_sales");
}
