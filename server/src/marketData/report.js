// How well the market data serves scans. Nothing that a user wrote leaves this file.
import { RECENT_DAYS } from "@tagworth/rules/compFigures";
import { addDays } from "@tagworth/rules/dates";
import { groupBy, sumOf } from "@tagworth/rules/lists";
import { listedKind } from "../catalogue/lexicon.js";
import { readProduct } from "../catalogue/listing.js";

export const FRESH_DAYS = 7;
export const SCAN_DAYS = 30;
// Enough for steady shares, and few enough to read in seconds.
const MAX_SCANS = 100_000;

/** For each category and currency: its `sales`, how many are `recent` and `fresh`, and the `newest` date. */
export function salesByCategory(db, today) {
    return db.rows(
        `select category, currency, count(*) as sales, max(sold_date) as newest,
                count(*) filter (where sold_date >= $1) as recent,
                count(*) filter (where sold_date >= $2) as fresh
         from comp_sales join comp_titles on id = title_id
         group by category, currency order by sales desc, category`,
        [addDays(today, -RECENT_DAYS), addDays(today, -FRESH_DAYS)],
    );
}

/**
 * For each of the catalogue's kinds, or null for any other: how many of the latest `scans` found
 * `comps` in the market data, only `similar` sales, or `nothing`.
 */
export async function scansByKind(db, today) {
    const outcomes = await db.rows(
        `select title, outcome, count(*)
         from (
             select coalesce(title, suggested_title, kind, '') as title,
                    case when comps @> '[{"origin": "market", "match": "same"}]' then 'comps'
                         when comps @> '[{"origin": "market"}]' then 'similar'
                         else 'nothing' end as outcome
             from scans
             where created_at >= $1 and (status = 'done' or failure = 'unrecognised')
             order by created_at desc limit ${MAX_SCANS}
         ) latest
         group by title, outcome`,
        [addDays(today, -SCAN_DAYS)],
    );
    const kindOf = ({ title }) =>
        listedKind(readProduct(title).kind)?.name ?? null;

    return Array.from(groupBy(outcomes, kindOf), ([kind, rows]) => {
        const countOf = outcome =>
            sumOf(rows, row => (row.outcome === outcome ? row.count : 0));
        return {
            kind,
            scans: sumOf(rows, row => row.count),
            comps: countOf("comps"),
            similar: countOf("similar"),
            nothing: countOf("nothing"),
        };
    }).sort((a, b) => b.scans - a.scans);
}
