// Keeps the sales that scans search in step with the live loads.
import {
    addStagedProducts,
    deleteUnsoldProducts,
} from "../../catalogue/products.js";
import { agree } from "./incoming.js";
import { prepareForSearch, stageSales } from "./staging.js";

/** Gives each sale of a load its version from the newest live load, or removes it if it has none. */
export async function publishLoad(tx, loadId) {
    if ((await findOutdated(tx, loadId)) === 0) return;

    await stageSales(tx, "outdated");
    const removed = await tx.run(
        "delete from comp_sales using outdated where comp_sales.fingerprint = outdated.fingerprint",
    );
    await addStagedProducts(tx);
    await addTitles(tx);
    await addStagedSales(tx);
    await addPictures(tx);
    if (removed > 0) {
        await correctCategories(tx);
        await deleteOutdatedPictures(tx);
        await deleteUnsoldListings(tx);
    }
    await prepareForSearch(tx);
}

/** Deletes the titles and products that no sale has any more. A title's pictures go with it. */
export async function deleteUnsoldListings(tx) {
    await tx.run(
        "delete from comp_titles where not exists (select from comp_sales where title_id = id)",
    );
    await deleteUnsoldProducts(tx);
}

/** Fills `outdated` with the sales that must change, and the `load_id` of each one's next version. */
async function findOutdated(tx, loadId) {
    const count = await tx.run(
        `create temporary table outdated on commit drop as
         select fingerprint, newest.load_id, shown.title_id as old_title_id,
                shown.category as old_category, shown.photo as old_photo
         from comp_sale_versions own
         left join (
             select version.*, title_id from comp_sales join comp_sale_versions version using (fingerprint, load_id)
         ) shown using (fingerprint)
         left join lateral (
             select version.* from comp_sale_versions version join comp_loads on id = load_id
             where version.fingerprint = own.fingerprint and status = 'live'
             order by load_id desc limit 1
         ) newest using (fingerprint)
         where own.load_id = $1 and (shown.load_id = $1 or not ${agree("shown", "newest")})`,
        [loadId],
    );
    await tx.run("analyze outdated");
    return count;
}

function addTitles(tx) {
    return tx.run(
        `insert into comp_titles (title, category, product_id)
         select staged.title, min(staged.category), min(id)
         from staged join comp_products on key = md5(staged.product)::uuid
         where not exists (select from comp_titles where title = staged.title)
         group by staged.title`,
    );
}

/** A lookup reads a product's sales together, so they are stored together. */
function addStagedSales(tx) {
    return tx.run(
        `insert into comp_sales (
             fingerprint, load_id, title_id, product_id, wear, sold_price, sold_date, currency, platform, url, condition, barcode
         )
         select fingerprint, load_id, id, product_id, wear, sold_price, staged.sold_date, currency, platform, url, condition, barcode
         from staged join comp_titles using (title) join comp_sale_versions using (fingerprint, load_id)
         order by product_id`,
    );
}

function addPictures(tx) {
    return tx.run(
        `insert into comp_pictures (title_id, source, feed_host)
         select distinct on (1, 2) comp_titles.id, photo, case when is_feed then source end
         from staged join comp_titles using (title) join comp_sale_versions using (fingerprint, load_id)
         join comp_loads on comp_loads.id = load_id
         where photo is not null
           and not exists (select from comp_pictures known where title_id = comp_titles.id and known.source = photo)`,
    );
}

/** Titles and products keep the category of their first sale, until a sale's own is corrected. */
function correctCategories(tx) {
    return tx.run(
        `with titles as (
             update comp_titles set category = staged.category
             from staged join outdated using (fingerprint)
             where id = old_title_id and comp_titles.title = staged.title and staged.category is distinct from old_category
             returning product_id, comp_titles.category
         )
         update comp_products set category = titles.category from titles where id = product_id`,
    );
}

function deleteOutdatedPictures(tx) {
    return tx.run(
        `delete from comp_pictures picture using outdated
         where title_id = old_title_id and source = old_photo and not predates_loads and not exists (
             select from comp_sales sale join comp_sale_versions using (fingerprint, load_id)
             where sale.title_id = picture.title_id and photo = source
         )`,
    );
}
