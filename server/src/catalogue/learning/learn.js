import { groupBy, sumOf } from "@tagworth/rules/lists";
import { learnBrands, openingOf } from "./brands.js";
import { learnImplications } from "./implications.js";
import { learnPriceEffects } from "./priceEffects.js";

// A larger store is sampled evenly, which bounds the time and memory that learning takes.
const MAX_EXAMPLES = 150_000;
const BATCH_ROWS = 5000;

/** Learns brands, implied terms and price effects from the stored sales, in place of what was known. */
export async function learnFromStore(tx) {
    const examples = await readExamples(tx);
    centrePrices(examples);
    const holders = holdersOf(examples);
    const implications = learnImplications(examples, holders);
    const terms = (await learnPriceEffects(examples, holders)).map(learned => ({
        ...learned,
        implies: implications.get(learned.term),
    }));

    await tx.run(
        `update comp_terms set price_effect = effect, price_noise = noise, implies = learned.implies
         from comp_terms known
         left join json_to_recordset($1) as learned (term text, effect real, noise real, implies text[]) using (term)
         where comp_terms.term = known.term and coalesce(effect, known.price_effect) is not null`,
        [JSON.stringify(terms)],
    );
    await tx.run("delete from comp_brands");
    await tx.run(
        `insert into comp_brands select * from json_to_recordset($1) as (term text, name text)
         on conflict do nothing`,
        [JSON.stringify(learnBrands(examples, holders))],
    );
}

/** A product counts once however often it sold, so that best sellers don't drown out the rest. */
async function readExamples(tx) {
    await tx.run(
        `declare examples cursor for
         select title, product, currency, log_price, sale_count
         from comp_products,
         lateral (
             select currency, avg(ln(sold_price)) as log_price, count(*) as sale_count
             from comp_sales where product_id = id and wear <> 'broken' group by currency
         ) sales
         where id % (select product_count / ${MAX_EXAMPLES} + 1 from comp_catalogue) = 0
         order by id`,
    );
    const examples = [];
    let rows;
    do {
        rows = await tx.rows(`fetch ${BATCH_ROWS} from examples`);
        for (const { product, ...row } of rows)
            examples.push({
                ...row,
                terms: [...new Set([...product.terms, ...product.forms])],
                opening: openingOf(product),
            });
    } while (rows.length === BATCH_ROWS);
    await tx.run("close examples");
    return examples;
}

/** Takes each currency's mean off its log prices, so that a term has one effect in all of them. */
function centrePrices(examples) {
    for (const group of groupBy(
        examples,
        ({ currency }) => currency,
    ).values()) {
        const mean = sumOf(group, ({ logPrice }) => logPrice) / group.length;
        for (const example of group) example.logPrice -= mean;
    }
}

function holdersOf(examples) {
    const holders = new Map();
    examples.forEach(({ terms }, at) => {
        for (const term of terms) {
            if (!holders.has(term)) holders.set(term, []);
            holders.get(term).push(at);
        }
    });
    return holders;
}
