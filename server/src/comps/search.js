// Fetches the few hundred sales that the matcher then judges, at a cost that hardly grows with the store.

// Each probe of the index gives up to this many titles, and the best of them all are kept.
const TITLES_PER_PROBE = 100;
const TITLES_KEPT = 80;
// How many of a title's rarest words are probed all at once, one by one, and in pairs.
const PROBED = { together: 6, alone: 5, inPairs: 4 };
// Words that abound are costly to read from the index, and the newest titles hold enough of them.
const NEWEST_TITLES = 8000;

/**
 * Recent sales under the titles that hold most of `terms`, under `title` itself and under `barcode`.
 * A term is `{ spellings, count, weight }`, and a spelling is a list of words.
 */
export async function searchSales(db, terms, scope) {
    const titleIds =
        terms.length > 0 ? await findTitleIds(db, terms, scope) : [];
    return salesOf(db, titleIds, scope);
}

/** Groups of terms to look for together. Several plain probes cost far less than one nested query. */
function probesFor(terms) {
    const rarest = [...terms].sort((a, b) => a.count - b.count);
    const paired = rarest
        .filter(term => term.count > TITLES_PER_PROBE)
        .slice(0, PROBED.inPairs);
    return [
        rarest.slice(0, PROBED.together),
        ...rarest
            .slice(0, PROBED.alone)
            .filter(term => !abounds(term))
            .map(term => [term]),
        // Words that abound lead to the same titles, so each needs only one partner.
        ...paired.flatMap((first, at) =>
            paired
                .slice(at + 1, abounds(first) ? at + 2 : undefined)
                .map(second => [first, second]),
        ),
    ];
}

function abounds(term) {
    return term.count > NEWEST_TITLES;
}

/** Words hold only letters, digits and points, so they need no quoting. */
function tsqueryOf(terms) {
    const anySpelling = ({ spellings }) =>
        spellings.map(words => words.join(" & ")).join(" | ");
    return terms.map(term => `(${anySpelling(term)})`).join(" & ");
}

/** PostgreSQL stops each probe at its limit, so it reads the index only if the newest titles fall short. */
async function findTitleIds(db, terms, { currency, since }) {
    const probes = probesFor(terms);
    const newestToRead = probe => (probe.every(abounds) ? NEWEST_TITLES : 0);
    const titles = await db.rows(
        `select id
         from unnest($1::tsquery[], $2::integer[]) as probes (probe, newest_to_read),
         lateral (
             select id, word_vector
             from (
                 select * from (select id, word_vector from comp_titles order by id desc limit newest_to_read) newest
                 where word_vector @@ probe
                 union all
                 select id, word_vector from comp_titles where word_vector @@ probe
             ) found,
             lateral (select from comp_sales where title_id = id and currency = $3 and sold_date >= $4 limit 1) sold
             limit ${TITLES_PER_PROBE}
         ) titles
         group by id, word_vector
         order by (select sum(weight) from unnest($5::tsquery[], $6::real[]) as terms (term, weight) where word_vector @@ term) desc,
                  length(word_vector), id desc
         limit ${TITLES_KEPT}`,
        [
            probes.map(tsqueryOf),
            probes.map(newestToRead),
            currency,
            since,
            terms.map(term => tsqueryOf([term])),
            terms.map(term => term.weight),
        ],
    );
    return titles.map(({ id }) => id);
}

function salesOf(db, titleIds, { title, barcode, currency, since, limit }) {
    const newest =
        "and currency = $4 and sold_date >= $5 order by sold_date desc limit $6";
    return db.rows(
        `select title, category, sold_price, sold_date, platform as platform_name, url, condition, barcode
         from (
             select sold.* from unnest($1::integer[] || (select id from comp_titles where title = $2)) wanted_id,
                  lateral (select * from comp_sales where title_id = wanted_id ${newest}) sold
             union
             (select * from comp_sales where barcode = $3 ${newest})
         ) sales
         join comp_titles on id = title_id
         order by fingerprint`,
        [titleIds, title, barcode, currency, since, limit],
    );
}
