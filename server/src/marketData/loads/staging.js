// Reads sales' titles into the temporary table `staged`, from which the catalogue takes its products.
import { pipeline } from "node:stream/promises";
import { stringify } from "csv-stringify/sync";
import { from as copyFrom } from "pg-copy-streams";
import { learnFromStore } from "../../catalogue/learning/learn.js";
import { READING_COLUMNS, readingOf } from "../../catalogue/products.js";
import { inBatches } from "../../core/inBatches.js";

const FETCH_ROWS = 10_000;
const COPY_BATCH_ROWS = 500;

/** Streams `rows`, each an array of a table's cells, into it. */
export function copyRows(tx, table, rows) {
    async function* asCsv() {
        for await (const batch of inBatches(rows, COPY_BATCH_ROWS))
            yield stringify(batch);
    }
    return pipeline(
        asCsv,
        tx.client.query(copyFrom(`copy ${table} from stdin (format csv)`)),
    );
}

/** Stages the sale versions whose `fingerprint` and `load_id` are in `table`. */
export async function stageSales(tx, table) {
    await tx.run(
        `create temporary table staged (
             fingerprint uuid, load_id integer, title text, category text, sold_date date, ${READING_COLUMNS}
         ) on commit drop;
         declare unread cursor for
         select fingerprint, load_id, title, category, version.sold_date, version.condition
         from ${table} join comp_sale_versions version using (fingerprint, load_id)`,
    );
    let sales;
    do {
        sales = await tx.rows(`fetch ${FETCH_ROWS} from unread`);
        await copyRows(tx, "staged", stagedRowsOf(sales));
    } while (sales.length === FETCH_ROWS);
    await tx.run("close unread; analyze staged");
}

function* stagedRowsOf(sales) {
    for (const sale of sales)
        yield [
            sale.fingerprint,
            sale.loadId,
            sale.title,
            sale.category,
            sale.soldDate,
            ...readingOf(sale),
        ];
}

export async function prepareForSearch(tx) {
    // Autovacuum would get to these two, but searches are slow until it does.
    await tx.run("select gin_clean_pending_list('comp_products_by_term')");
    await tx.run("analyze comp_products, comp_terms, comp_titles, comp_sales");
    await learnFromStore(tx);
}
