import { addSales } from "../../src/marketData/store.js";

/** Puts sales in the store, however odd they look beside those already there. */
export const storeSales = (db, sales) =>
    addSales(db, sales, { source: "Made-up sales", isAccepted: true });
