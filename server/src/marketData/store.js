// The sold listings that scans are priced from, and the loads in which they came.
import { learnFromStore } from "../catalogue/learning/learn.js";
import { lockCatalogue } from "../catalogue/products.js";
import { reasonStillHeld, reasonToHold } from "./loads/checks.js";
import { identifySales, receiveSales } from "./loads/incoming.js";
import { deleteUnsoldListings, publishLoad } from "./loads/publish.js";
import { recordLoad } from "./loads/record.js";

/**
 * @typedef {object} LoadResult
 * @property {?number} id Null if there was nothing to keep.
 * @property {number} added
 * @property {number} replaced
 * @property {number} known
 * @property {?string} holdReason If it has one, no scan sees the load until it is accepted.
 */

/**
 * Takes in `sales`, an array or an async iterable of any length, as one load: all or none.
 * `source` is a file's path or a feed's host. A load that `isAccepted` is never held.
 *
 * @returns {Promise<LoadResult>}
 */
export function addSales(db, sales, { source, isFeed = false, isAccepted }) {
    return db.transaction(async tx => {
        await receiveSales(tx, sales);
        await lockCatalogue(tx);
        await identifySales(tx, { isFeed });
        // Asked first, since recording a load takes its sales out of the held ones.
        const earlierReason = await reasonStillHeld(tx);
        const load = await recordLoad(tx, { source, isFeed });
        const holdReason = isAccepted
            ? null
            : (earlierReason ?? (await reasonToHold(db, tx)));
        if (holdReason)
            await tx.run(
                "update comp_loads set status = 'held', hold_reason = $2 where id = $1",
                [load.id, holdReason],
            );
        else await publishLoad(tx, load.id);
        return { ...load, holdReason };
    });
}

/** Every load, oldest first. */
export function listLoads(db) {
    return db.rows("select * from comp_loads order by id");
}

/** Lets scans see a load that was held or withdrawn. */
export const acceptLoad = (db, id) => setStatus(db, id, "live");

/**
 * Takes a load's sales out, and puts back those that it replaced. Gives the ids of the live loads
 * that hold some of the same sales.
 */
export async function withdrawLoad(db, id) {
    await setStatus(db, id, "withdrawn");
    const others = await db.rows(
        `select distinct comp_sales.load_id from comp_sales join comp_sale_versions version using (fingerprint)
         where version.load_id = $1 order by 1`,
        [id],
    );
    return others.map(other => other.loadId);
}

function setStatus(db, id, status) {
    return db.transaction(async tx => {
        await lockCatalogue(tx);
        const load = await tx.row(
            "select status from comp_loads where id = $1",
            [id],
        );
        if (!load) throw new Error(`There is no load ${id}.`);
        if (load.status === "superseded")
            throw new Error(
                `Load ${id} is superseded: its sales came again later. \`npm run comps:loads\` shows whether they are still held.`,
            );

        await tx.run("update comp_loads set status = $2 where id = $1", [
            id,
            status,
        ]);
        await publishLoad(tx, id);
    });
}

/** Deletes the sales before `date`, and what only they used. */
export function deleteSalesBefore(db, date) {
    return db.transaction(async tx => {
        await lockCatalogue(tx);
        await tx.run(
            `with sales as (delete from comp_sales where sold_date < $1)
             delete from comp_sale_versions where sold_date < $1`,
            [date],
        );
        await tx.run(
            `delete from comp_loads
             where loaded_at < $1 and not exists (select from comp_sale_versions where load_id = id)`,
            [date],
        );
        await deleteUnsoldListings(tx);
        await learnFromStore(tx);
    });
}

/** What an operator should be alerted by. */
export function marketDataHealth(db) {
    return db.row(
        `select (select max(sold_date) from comp_sales) as newest_sale_date,
                (select count(*) from comp_loads where status = 'held') as held_loads`,
    );
}
