// Fetches the products that the matcher then judges, at a cost that hardly grows with the store.

// Each probe of the index gives up to this many products, and the best of them all are kept.
const PRODUCTS_PER_PROBE = 100;
export const PRODUCTS_KEPT = 100;
// How many of a title's terms are probed: its first together, its rarest together, one by one, and in pairs.
const PROBED = { first: [2, 4], rarest: 8, alone: 4, inPairs: 3 };
// A term in more products than this is costly to read from the index, and says little by itself.
const COMMON = 8000;
// Of two products with the same wanted terms, the one with fewer others is closer.
const LENGTH_PENALTY = 0.3;

/**
 * @typedef {object} SearchTerm
 * @property {string[][]} spellings Any one of these lists of terms will do.
 * @property {number} count How many products hold it.
 * @property {number} weight
 */

/**
 * @typedef {object} Candidate
 * @property {import("../catalogue/listing.js").Product} product
 * @property {?string} category
 * @property {object[]} sales Its newest sales in each condition. Each `standsFor` itself and its share of the older ones.
 */

/** The recently sold products that hold most of `terms`, or sold under `barcode`, best first. @returns {Promise<Candidate[]>} */
export async function searchProducts(db, terms, scope) {
    const ids = terms.length > 0 ? await findProductIds(db, terms, scope) : [];
    return candidatesOf(db, ids, scope);
}

/** Groups of terms to look for together. Several plain probes cost far less than one nested query. */
function probesFor(terms) {
    const rarest = terms.toSorted((a, b) => a.count - b.count);
    const uncommon = rarest.filter(term => term.count <= COMMON);
    const paired = uncommon
        .filter(term => term.count > PRODUCTS_PER_PROBE)
        .slice(0, PROBED.inPairs);
    return [
        ...PROBED.first.map(count => terms.slice(0, count)),
        rarest.slice(0, PROBED.rarest),
        ...uncommon.slice(0, PROBED.alone).map(term => [term]),
        ...paired.flatMap((first, at) =>
            paired.slice(at + 1).map(second => [first, second]),
        ),
    ];
}

/** Terms hold only letters, digits and points, so they need no quoting. */
function tsqueryOf(terms) {
    const anySpelling = ({ spellings }) =>
        spellings.map(spelling => spelling.join(" & ")).join(" | ");
    return terms
        .map(term => `(${anySpelling(term)})`)
        .sort()
        .join(" & ");
}

async function findProductIds(db, terms, { currency, since }) {
    const products = await db.rows(
        `select id
         from (
             select distinct on (id) id, terms
             from unnest($1::tsquery[]) as probe,
             lateral (
                 select id, terms from comp_products,
                 lateral (select from comp_sales where product_id = id and currency = $2 and sold_date >= $3 limit 1) sold
                 where terms @@ probe limit ${PRODUCTS_PER_PROBE}
             ) found
         ) products
         order by (select sum(weight) from unnest($4::tsquery[], $5::real[]) as wanted (term, weight) where terms @@ term)
                  / length(terms)::real ^ ${LENGTH_PENALTY} desc, id
         limit ${PRODUCTS_KEPT}`,
        [
            [...new Set(probesFor(terms).map(tsqueryOf))],
            currency,
            since,
            terms.map(term => tsqueryOf([term])),
            terms.map(term => term.weight),
        ],
    );
    return products.map(({ id }) => id);
}

function candidatesOf(db, ids, { product, barcode, currency, since, limit }) {
    const recent = "currency = $4 and sold_date >= $5";
    const itsSales = `comp_sales where product_id = products.id and ${recent}`;
    return db.rows(
        `select product, category, sales
         from comp_products products,
         lateral (
             select json_agg(json_build_object(
                 'key', fingerprint, 'title', (select title from comp_titles where id = title_id),
                 'soldPrice', sold_price, 'soldDate', sold_date, 'platformName', platform, 'url', url,
                 'condition', condition, 'wear', wears.wear, 'barcode', barcode, 'origin', 'market',
                 'standsFor', greatest(1, total::real / $6::integer)
             )) as sales
             from (select wear, count(*) as total from ${itsSales} group by wear) wears,
             lateral (select * from ${itsSales} and wear = wears.wear order by sold_date desc limit $6) newest
         ) sold
         where sales is not null and id = any(
             $1::integer[]
             || array(select id from comp_products where key = md5($2)::uuid)
             || array(select product_id from comp_sales where barcode = $3 and ${recent} order by sold_date desc limit ${PRODUCTS_KEPT})
         )
         order by array_position($1, id), id`,
        [ids, JSON.stringify(product), barcode, currency, since, limit],
    );
}
