import { join } from "node:path";
import { addDays } from "@tagworth/rules/dates";
import { addSales } from "../../server/src/marketData/store.js";
import { PRODUCTS_BY_CATEGORY } from "./products.js";

const PLATFORM = "Sample data (made up)";
const USED_CONDITIONS = ["Used", "Very good", "Good", "Like new"];
// Shares of the usual price. They alternate around 1, so that any run of them has a median near it.
const PRICE_SHARES = [
    1, 0.94, 1.07, 0.88, 1.12, 0.97, 1.03, 0.82, 1.19, 0.91, 1.09,
];
// A product that sells this often also sold new a few times, for this share of its usual price.
const COMMON_SALES = 10;
const NEW_SALES = 5;
const NEW_PRICE_SHARE = 1.5;
// Just inside a standard scan's 90 days, whatever the account's time zone.
const RECENT_DAYS = 85;
const PICTURES = {
    "Fiestaware Turquoise Teapot": join(
        import.meta.dirname,
        "photos/teapot-listing.jpg",
    ),
};

/** Replaces the sample sales with ones dated back from `today`. */
export async function seedSampleSales(db, today) {
    const sales = Object.entries(PRODUCTS_BY_CATEGORY).flatMap(
        ([category, products]) =>
            products.flatMap(product => salesOf(product, category, today)),
    );
    await db.run("delete from comp_sales where platform = $1", [PLATFORM]);
    await addSales(db, sales, { source: PLATFORM, isAccepted: true });
}

function salesOf([title, dollars, recentCount, barcode], category, today) {
    const soldAt = (ages, usualDollars, conditions) =>
        ages.map((age, n) => ({
            title,
            category,
            barcode,
            photo: PICTURES[title],
            soldPrice: Math.round(
                usualDollars * 100 * PRICE_SHARES[n % PRICE_SHARES.length],
            ),
            currency: "USD",
            soldDate: addDays(today, -age),
            platform: PLATFORM,
            condition: conditions[n % conditions.length],
        }));
    // Only a Deep Scan reaches the older ones.
    const usedAges = [
        ...spreadOver(recentCount, 1),
        ...spreadOver(Math.floor(recentCount / 2), 93),
    ];
    const newAges = recentCount >= COMMON_SALES ? spreadOver(NEW_SALES, 3) : [];

    return [
        ...soldAt(usedAges, dollars, USED_CONDITIONS),
        ...soldAt(newAges, dollars * NEW_PRICE_SHARE, ["New"]),
    ];
}

function spreadOver(count, youngest) {
    return Array.from(
        { length: count },
        (_, n) => youngest + Math.floor((n * RECENT_DAYS) / count),
    );
}
