import { compWindow } from "@tagworth/rules/compFigures";
import { addDays } from "@tagworth/rules/dates";
import { wordsOf } from "./words.js";

export async function findComps(
    db,
    { title, barcode, currency, today, deep, ownSales = [] },
) {
    const { days, limit } = compWindow(deep);
    const since = addDays(today, -days);
    const words = wordsOf(title);
    if (words.length === 0) return { category: null, comps: [] };

    const market = await db.rows(
        `select title, sold_price, sold_date, platform as platform_name, url, condition, category
         from comp_sales join comp_titles on comp_titles.id = title_id
         where (words @> $1 or barcode = lpad($2, 14, '0')) and currency = $3 and sold_date >= $4
         order by sold_date desc limit $5`,
        [words, barcode, currency, since, limit],
    );
    const own = ownSales.filter(
        sale =>
            sale.soldDate >= since &&
            words.every(word => wordsOf(sale.title).includes(word)),
    );
    return {
        category: market[0]?.category ?? null,
        comps: [
            ...own.map(sale => asComp(sale, "own")),
            ...market.map(sale => asComp(sale, "market")),
        ].slice(0, limit),
    };
}

function asComp(
    { title, soldPrice, soldDate, platformName, url = null, condition = null },
    origin,
) {
    return { title, soldPrice, soldDate, platformName, url, condition, origin };
}
