// Pictures with most signs in common are nearly the most alike, so only these are compared exactly.
const SHORTLIST = 50;
const MAX_ATTEMPTS = 5;

/** The indexed pictures nearest to `vector`, as `{title, category, vector, print}`. A linear search. */
export async function picturesNear(db, model, vector) {
    const rows = await db.rows(
        `select title, category, vector, print
         from (
             select picture_id from picture_looks where model = $1 order by bit_count(signs # $2) limit $3
         ) nearest
         join picture_looks using (picture_id)
         join comp_pictures on comp_pictures.id = picture_id
         join comp_titles on comp_titles.id = title_id`,
        [model, signsOf(vector), SHORTLIST],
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
         on conflict (picture_id) do update set (model, signs, vector, print) = ($2, $3, $4, $5)`,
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

function signsOf(vector) {
    return Array.from(vector, value => (value > 0 ? "1" : "0")).join("");
}
