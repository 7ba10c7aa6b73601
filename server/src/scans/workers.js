// Which workers are alive, by the database's clock.
import { randomUUID } from "node:crypto";

const BEAT_EVERY_MS = 5000;
const IS_ALIVE = "seen_at > now() - interval '20 seconds'";

/** A worker counts as alive while it keeps calling `beat()`, which writes only when a beat is due. */
export function createHeartbeat({ db, recogniser }) {
    const id = randomUUID();
    let dueAt = 0;

    return {
        async beat() {
            if (performance.now() < dueAt) return;
            await db.run(
                `insert into workers values ($1, now(), $2)
                 on conflict (id) do update set seen_at = now(), has_image_model = $2`,
                [id, Boolean(recogniser.imageModel)],
            );
            dueAt = performance.now() + BEAT_EVERY_MS;
        },
        end: () => db.run("delete from workers where id = $1", [id]),
    };
}

export function workersHealth(db) {
    return db.row(
        `select count(*) as workers,
                count(*) filter (where not has_image_model) as workers_without_image_model
         from workers where ${IS_ALIVE}`,
    );
}

export function forgetDeadWorkers(db) {
    return db.run(`delete from workers where not (${IS_ALIVE})`);
}
