import { compFigures, countedSales } from "@tagworth/rules/compFigures";
import { addDays, dateIn } from "@tagworth/rules/dates";
import { findComps } from "../../src/comps/lookup.js";
import { deleteSalesBefore } from "../../src/marketData/store.js";
import { openDatabase } from "../../src/core/database.js";
import { createScratchDatabase } from "../support/database.js";
import { storeSales } from "../support/marketData.js";

export const TODAY = dateIn("UTC", new Date());
export const CAMERA = "Canon AE-1 35mm Film Camera";
export const HEADER = "title,sold_price,currency,sold_date,platform";

export const daysAgo = days => addDays(TODAY, -days);

export const emptyStore = db => deleteSalesBefore(db, "9999-01-01");

export async function storedSales(db) {
    return db.rows(
        "select * from comp_sales join comp_titles on id = title_id order by title, sold_date, sold_price",
    );
}

/** A comps store in a database of its own. */
export async function openStore() {
    const database = await createScratchDatabase();
    const db = openDatabase(database.url);
    return {
        db,
        url: database.url,

        /** Adds a sale of yesterday for each price, in dollars. */
        sell(title, prices, details) {
            const sale = {
                title,
                currency: "USD",
                soldDate: daysAgo(1),
                platform: "eBay",
                ...details,
            };
            return storeSales(
                db,
                prices.map(dollars => ({ ...sale, soldPrice: dollars * 100 })),
            );
        },

        /** What a scan of `title` finds, with its figures and the distinct titles behind them. */
        async lookUp(title, options) {
            const found = await findComps(db, {
                title,
                currency: "USD",
                today: TODAY,
                ...options,
            });
            const titles = [
                ...new Set(countedSales(found.comps).map(comp => comp.title)),
            ].sort();
            return { ...found, ...compFigures(found.comps, TODAY), titles };
        },

        async close() {
            await db.close();
            await database.drop();
        },
    };
}

/** `count` prices a dollar apart. */
export function pricesFrom(dollars, count = 6) {
    return Array.from({ length: count }, (_, n) => dollars + n);
}
