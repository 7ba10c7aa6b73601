// Keeps the stored products, and the count of those that hold each term.
import { READER_VERSION, readListing } from "./listing.js";

/** The columns that a staged sale needs beside its `title`, `category` and `sold_date`. */
export const READING_COLUMNS = "product text, terms text, wear text";

/** A sale's values for READING_COLUMNS. */
export function readingOf({ title, condition }) {
    const listing = readListing(title, condition);
    return [
        JSON.stringify(listing.product),
        listing.product.terms.join(" "),
        listing.condition ?? "unstated",
    ];
}

/** Writers take turns, which keeps the counts exact. Readers never wait. */
export function lockCatalogue(tx) {
    return tx.run("select from comp_catalogue for update");
}

/** Adds the products of the `staged` table. A search meets the first rows first, so the most sold lead. */
export function addStagedProducts(tx) {
    return changeProducts(
        tx,
        1,
        `insert into comp_products (key, product, terms, title, category)
         select md5(product)::uuid, product::json,
                array_to_tsvector(string_to_array(coalesce(min(terms), ''), ' ')),
                (array_agg(title order by length(title), title))[1], min(category)
         from staged
         where not exists (select from comp_products where key = md5(staged.product)::uuid)
         group by product order by count(*) desc, max(sold_date) desc, md5(product)`,
    );
}

export async function deleteUnsoldProducts(tx) {
    await changeProducts(
        tx,
        -1,
        "delete from comp_products where not exists (select from comp_sales where product_id = id)",
    );
    await tx.run("delete from comp_terms where product_count = 0");
}

/** Runs a statement that adds (`sign` 1) or deletes (-1) products, and moves the counts with it. */
function changeProducts(tx, sign, statement) {
    return tx.run(
        `with changed as (${statement} returning terms),
              total as (update comp_catalogue set product_count = product_count + $1 * (select count(*) from changed))
         insert into comp_terms (term, product_count)
         select term, $1 * count(*) from changed, unnest(tsvector_to_array(terms)) as term
         group by term
         on conflict (term) do update set product_count = comp_terms.product_count + excluded.product_count`,
        [sign],
    );
}

/** Whether the stored products are as today's code would read them. */
export async function isCatalogueCurrent(db) {
    const { readerVersion } = await db.row(
        "select reader_version from comp_catalogue",
    );
    return readerVersion === READER_VERSION;
}

/** Empties the catalogue, for today's code to fill in the same transaction. */
export async function restartCatalogue(tx) {
    await tx.run("truncate comp_products, comp_terms");
    await tx.run(
        "update comp_catalogue set product_count = 0, reader_version = $1",
        [READER_VERSION],
    );
}
