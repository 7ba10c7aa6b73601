// Judges the `incoming` sales before any scan sees them.
import { percentile } from "@tagworth/rules/compFigures";
import { moneyText } from "@tagworth/rules/money";
import { countText } from "@tagworth/rules/text";
import { readListing } from "../../catalogue/listing.js";
import { findComps } from "../../comps/lookup.js";
import { agree, twinsOf } from "./incoming.js";

const SAMPLE_SIZE = 100;
// One stored sale may itself be the odd one.
const MIN_COMPS = 2;
// A load's prices are off when over this share of those compared are far from the store's.
const MAX_FAR_SHARE = 0.25;
// How many sales it takes, at each distance. True sales do stray, but hardly ever twenty-fold.
const FAR = [
    { factor: 3, minSales: 3 },
    { factor: 20, minSales: 1 },
];
// Next to nothing is resold for less, in any currency.
const MIN_USUAL_PRICE = 150;
// Fewer sales than this show no pattern.
const MIN_PATTERN = 5;

/** Why the operator should look at the load first, or null. Comps are looked up through `db`. */
export async function reasonToHold(db, tx) {
    return (
        (await renumberedIds(tx)) ??
        (await reusedIds(tx)) ??
        (await tinyPrices(tx)) ??
        (await farPrices(db, tx))
    );
}

/**
 * Why earlier loads are held, if they have every change that this one would make, or null. A cut
 * copy of a held file may have too few sales to show the fault.
 */
export async function reasonStillHeld(tx) {
    const held = await tx.row(
        `select min(hold_reason) as reason
         from comp_loads join comp_sale_versions version on load_id = id join incoming using (fingerprint)
         where status = 'held' and change <> 'known' and ${agree("version", "incoming")}
         having count(*) = (select count(*) from incoming where change <> 'known')`,
    );
    return held?.reason ?? null;
}

const isPattern = ({ count, total }) =>
    count >= MIN_PATTERN && count > total / 2;

async function renumberedIds(tx) {
    const twins = await tx.row(
        `select count(*) filter (where exists (${twinsOf("incoming")})), count(*) as total
         from incoming where change = 'added' and has_id`,
    );
    return isPattern(twins)
        ? `${countText(twins.count, "new sale")} are already stored under other ids. Check the id column.`
        : null;
}

async function reusedIds(tx) {
    const strangers = await tx.row(
        `select count(*) filter (where incoming.title <> comp_titles.title and incoming.sold_price <> stored.sold_price),
                count(*) as total
         from incoming join comp_sales stored using (fingerprint) join comp_titles on id = title_id
         where change = 'replaced'`,
    );
    return isPattern(strangers)
        ? `${countText(strangers.count, "sale")} would replace ones with another title and price. Check the id column.`
        : null;
}

/** 199.99 that comes again as 2.00 has lost its cents, where 200.00 may only be corrected. */
async function tinyPrices(tx) {
    const tiny = await tx.row(
        `select count(*) as total, count(*) filter (
             where incoming.sold_price < ${MIN_USUAL_PRICE}
                or (stored.sold_price % 100 > 0 and abs(stored.sold_price / 100.0 - incoming.sold_price) < 1)
         )
         from incoming left join comp_sales stored using (fingerprint) where change <> 'known'`,
    );
    return isPattern(tiny)
        ? "Most of its prices look a hundred times too low. Check the price column."
        : null;
}

async function farPrices(db, tx) {
    const sample = await tx.rows(
        `select * from incoming where change <> 'known' and exists (select from comp_sales)
         order by fingerprint limit ${SAMPLE_SIZE}`,
    );
    const compared = [];
    for (const sale of sample) {
        const usual = await usualPriceOf(db, tx, sale);
        const ratio = sale.soldPrice / usual;
        if (usual)
            compared.push({ sale, usual, factor: Math.max(ratio, 1 / ratio) });
    }

    for (const { factor, minSales } of FAR) {
        const far = compared.filter(one => one.factor >= factor);
        if (
            far.length >= minSales &&
            far.length > MAX_FAR_SHARE * compared.length
        )
            return describeFar(far, compared);
    }
    return null;
}

function describeFar(far, compared) {
    const [{ sale, usual }] = far;
    const [given, stored] = [sale.soldPrice, usual].map(price =>
        moneyText(price, sale.currency),
    );
    return (
        `Its prices are far from the store's in ${far.length} of ${countText(compared.length, "sale")} compared, ` +
        `such as ${JSON.stringify(sale.title)} at ${given} against ${stored}.`
    );
}

/** The median of a sale's comps, or null if it has too few. */
async function usualPriceOf(db, tx, { title, condition, currency, soldDate }) {
    const wear = readListing(title, condition).condition ?? "any";
    if (wear === "broken") return null;

    const { comps } = await findComps(db, {
        title,
        currency,
        condition: wear,
        today: soldDate,
        deep: true,
    });
    // A vague title has no comps, but its own earlier sales still show its price.
    const same = comps.filter(
        comp => comp.match === "same" || comp.title === title,
    );
    // A price that the load lowers is no witness against it, or cents sent as dollars could never be corrected.
    const witnesses = await tx.rows(
        `select stored.sold_price from comp_sales stored left join incoming using (fingerprint)
         where fingerprint = any($1) and (incoming.sold_price < stored.sold_price) is not true`,
        [same.map(comp => comp.key)],
    );
    const prices = witnesses.map(comp => comp.soldPrice);
    return prices.length >= MIN_COMPS
        ? Math.round(percentile(prices, 0.5))
        : null;
}
