import {
    addStagedProducts,
    isCatalogueCurrent,
    lockCatalogue,
    restartCatalogue,
} from "../../catalogue/products.js";
import { prepareForSearch, stageSales } from "./staging.js";

/** Reads every stored sale again, all or none, unless today's code has already read them. */
export function rereadStore(db) {
    return db.transaction(async tx => {
        await lockCatalogue(tx);
        if (await isCatalogueCurrent(tx)) return;

        await stageSales(tx, "comp_sales");
        await restartCatalogue(tx);
        await addStagedProducts(tx);
        await tx.run(
            `with readings as (
                 select fingerprint, staged.title, wear, id as product_id
                 from staged join comp_products on key = md5(staged.product)::uuid
             ),
             titles as (
                 update comp_titles set product_id = readings.product_id
                 from readings where comp_titles.title = readings.title
             )
             update comp_sales set product_id = readings.product_id, wear = readings.wear
             from readings where comp_sales.fingerprint = readings.fingerprint`,
        );
        await prepareForSearch(tx);
    });
}
