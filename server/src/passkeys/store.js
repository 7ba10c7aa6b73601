const SHOWN = "id, credential_id, name, created_at, last_used_at";

export function listPasskeys(db, userId) {
    return db.rows(
        `select ${SHOWN} from passkeys where user_id = $1 order by created_at`,
        [userId],
    );
}

export function findByCredential(db, credentialId) {
    return db.row(
        "select passkeys.*, email from passkeys join users on users.id = user_id where credential_id = $1",
        [credentialId],
    );
}

/** Null if some account has this credential already. */
export function addPasskey(db, userId, { id, publicKey, counter, name }, now) {
    return db.row(
        `insert into passkeys (user_id, credential_id, public_key, counter, name, created_at)
         values ($1, $2, $3, $4, $5, $6) on conflict do nothing
         returning ${SHOWN}`,
        [userId, id, publicKey, counter, name, now],
    );
}

export function setName(db, userId, id, name) {
    return db.row(
        `update passkeys set name = $3 where user_id = $1 and id = $2 returning ${SHOWN}`,
        [userId, id, name],
    );
}

export function recordUse(db, credentialId, counter, now) {
    return db.run(
        "update passkeys set counter = $2, last_used_at = $3 where credential_id = $1",
        [credentialId, counter, now],
    );
}

export async function deletePasskey(db, userId, id) {
    return (
        (await db.run("delete from passkeys where user_id = $1 and id = $2", [
            userId,
            id,
        ])) === 1
    );
}
