import { embeddingFrom } from "../embeddings.js";
import { bitsOf } from "./hammingIndex.js";

const MAX_ATTEMPTS = 5;

/**
 * Takes the next picture that is due for indexing, newest first, or gives null. Its next attempt is
 * set at once, to an hour on, then four, and so on. That keeps other workers off it, and retries it
 * if this one fails or dies.
 */
export function claimPicture(db, now) {
    return db.row(
        `update comp_pictures
         set index_attempts = index_attempts + 1,
             index_due_at = case when index_attempts + 1 < $2
                                 then $1::timestamptz + interval '1 hour' * 4 ^ index_attempts end
         where id = (select id from comp_pictures where index_due_at <= $1
                     order by index_due_at, id desc limit 1 for update skip locked)
         returning id, source, feed_host`,
        [now, MAX_ATTEMPTS],
    );
}

export function saveEmbedding(db, pictureId, embedding) {
    return db.transaction(async tx => {
        const isStillStored = await tx.run(
            "update comp_pictures set index_due_at = null, index_error = null where id = $1",
            [pictureId],
        );
        if (!isStillStored) return;

        // Workers take turns, so that serials commit in order and `bitsAfter` misses none.
        await tx.run(
            "select pg_advisory_xact_lock(hashtext('picture_embeddings'))",
        );
        await tx.run(
            `insert into picture_embeddings (picture_id, bits, embedding) values ($1, $2, $3)
             on conflict (picture_id) do update set (bits, embedding, serial) = ($2, $3, default)`,
            [pictureId, bitsOf(embedding), embedding],
        );
    });
}

export function saveIndexError(db, pictureId, message) {
    return db.run("update comp_pictures set index_error = $2 where id = $1", [
        pictureId,
        message,
    ]);
}

/** The 1-bit embeddings saved since `serial`, in that order. */
export function bitsAfter(db, serial, limit) {
    return db.rows(
        "select picture_id, bits, serial from picture_embeddings where serial > $1 order by serial limit $2",
        [serial, limit],
    );
}

export async function findPictures(db, ids) {
    const rows = await db.rows(
        `select picture_id as id, title_id, title, category, embedding
         from picture_embeddings
         join comp_pictures on comp_pictures.id = picture_id
         join comp_titles on comp_titles.id = title_id
         where picture_id = any($1)`,
        [ids],
    );
    return rows.map(row => ({
        ...row,
        embedding: embeddingFrom(row.embedding),
    }));
}
