const MAX_ATTEMPTS = 5;

/** The signs of the pictures that `model` has indexed since `serial`, in that order. */
export function signsAfter(db, model, serial, limit) {
    return db.rows(
        `select picture_id, signs, serial from picture_looks
         where model = $1 and serial > $2 order by serial limit $3`,
        [model, serial, limit],
    );
}

export async function findLooks(db, model, pictureIds) {
    const rows = await db.rows(
        `select picture_id as id, title, category, vector, print
         from picture_looks
         join comp_pictures on comp_pictures.id = picture_id
         join comp_titles on comp_titles.id = title_id
         where model = $1 and picture_id = any($2)`,
        [model, pictureIds],
    );
    return rows.map(row => ({
        ...row,
        vector: new Float32Array(new Uint8Array(row.vector).buffer),
    }));
}

/** Pictures that `model` has not seen. One that failed waits an hour, then four, and so on. */
export function picturesToIndex(db, model, now, limit) {
    return db.rows(
        `select id, source, feed_host from comp_pictures
         where not exists (select from picture_looks where picture_id = id and model = $1)
           and not exists (
               select from picture_failures
               where picture_id = id
                 and (attempts >= $3 or failed_at + interval '1 hour' * 4 ^ (attempts - 1) > $2)
           )
         order by id desc limit $4`,
        [model, now, MAX_ATTEMPTS, limit],
    );
}

// Both inserts select from comp_pictures, because a picture may be pruned while it is being read.
export function saveLook(db, pictureId, { model, vector, print }) {
    return db.run(
        `insert into picture_looks select id, $2, $3, $4, $5 from comp_pictures where id = $1
         on conflict (picture_id) do update set (model, signs, vector, print, serial) = ($2, $3, $4, $5, default)`,
        [pictureId, model, signsOf(vector), vector, JSON.stringify(print)],
    );
}

export function saveFailure(db, pictureId, reason, now) {
    return db.run(
        `insert into picture_failures (picture_id, failed_at, reason)
         select id, $2, $3 from comp_pictures where id = $1
         on conflict (picture_id) do update
         set attempts = picture_failures.attempts + 1, failed_at = $2, reason = $3`,
        [pictureId, now, reason],
    );
}

export function signsOf(vector) {
    return Array.from(vector, value => (value > 0 ? "1" : "0")).join("");
}
