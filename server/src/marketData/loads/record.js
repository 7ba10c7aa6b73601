// Keeps the `incoming` sales as a load.
import { SALE_FIELDS, agree } from "./incoming.js";

/**
 * Gives `{ id, added, replaced, known }`. A file's load holds all its sales. A feed repeats itself
 * every hour, so its load holds only what changed, and `id` is null if nothing did.
 */
export async function recordLoad(tx, { source, isFeed }) {
    if (isFeed) await dropWithdrawnSales(tx);
    await supersedeHeldSales(tx);
    const counts = await tx.row(
        `select count(*) filter (where change = 'added') as added,
                count(*) filter (where change = 'replaced') as replaced,
                count(*) filter (where change = 'known') as known
         from incoming`,
    );
    if (counts.added + counts.replaced + (isFeed ? 0 : counts.known) === 0)
        return { id: null, ...counts };

    const { id } = await tx.row(
        `insert into comp_loads (source, is_feed, added_count, replaced_count)
         values ($1, $2, $3, $4) returning id`,
        [source, isFeed, counts.added, counts.replaced],
    );
    await tx.run(
        `insert into comp_sale_versions (fingerprint, load_id, line_hashes, last_line, ${SALE_FIELDS})
         select fingerprint, $1, line_hashes, last_line, ${SALE_FIELDS} from incoming where change <> 'known' or not $2`,
        [id, isFeed],
    );
    await tx.run("analyze comp_sale_versions (fingerprint, load_id)");
    return { id, ...counts };
}

/** A feed's next pull must not bring back what the operator withdrew. */
function dropWithdrawnSales(tx) {
    return tx.run(
        `delete from incoming using comp_sale_versions version join comp_loads on id = load_id
         where status = 'withdrawn' and version.fingerprint = incoming.fingerprint and ${agree("version", "incoming")}`,
    );
}

/** A held sale that comes again moves to its new load, so a faulty feed leaves one load to look at. */
async function supersedeHeldSales(tx) {
    await tx.run(
        `delete from comp_sale_versions version using comp_loads, incoming
         where id = load_id and status = 'held' and version.fingerprint = incoming.fingerprint`,
    );
    await tx.run(
        `update comp_loads set status = 'superseded'
         where status = 'held' and not exists (select from comp_sale_versions where load_id = id)`,
    );
}
