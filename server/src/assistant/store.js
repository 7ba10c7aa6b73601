export function findTurn(db, userId, id) {
    return db.row("select * from chat_turns where user_id = $1 and id = $2", [
        userId,
        id,
    ]);
}

/** The newest turns before the one with the id `before`, or the newest of all, newest first. */
export function listTurns(db, userId, { before = null, limit }) {
    return db.rows(
        `select * from chat_turns
         where user_id = $1
             and ($2::uuid is null or position < (select position from chat_turns where user_id = $1 and id = $2))
         order by position desc limit $3`,
        [userId, before, limit],
    );
}

/** Later dates count too, so that moving to a time zone where it is still yesterday gains nothing. */
export async function countTurnsSince(db, userId, date) {
    const { count } = await db.row(
        "select count(*) from chat_turns where user_id = $1 and asked_on >= $2",
        [userId, date],
    );
    return count;
}

/** Unlike a revision, a `version` never comes round again: a restore rewrites the row or restarts PostgreSQL. */
export function sizeAndVersion(db, userId) {
    return db.row(
        `select (select count(*) from items where user_id = $1)
                    + (select count(*) from expenses where user_id = $1)
                    + (select count(*) from returns where user_id = $1) as records,
                concat((select xmin from users where id = $1), ' ', pg_postmaster_start_time()) as version`,
        [userId],
    );
}

export function addTurn(tx, userId, { id, question, today, now }, answer) {
    const { text, suggestions = [], link, context } = answer;
    const reply = [text, JSON.stringify(answer.figures), suggestions, link];
    return tx.row(
        `insert into chat_turns (user_id, id, question, asked_on, created_at, context, answer, figures, suggestions, link)
         values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) returning *`,
        [userId, id, question, today, now, context, ...reply],
    );
}
