import { MINUTE_MS, shifted } from "../core/clock.js";

export const CHALLENGE_LIFE_MS = 5 * MINUTE_MS;

export function saveChallenge(db, challenge, userId, now) {
    return db.run("insert into passkey_challenges values ($1, $2, $3)", [
        challenge,
        userId,
        shifted(now, CHALLENGE_LIFE_MS),
    ]);
}

/** True once for each live challenge that was given to this user. */
export async function redeemChallenge(db, challenge, userId, now) {
    const deleted = await db.run(
        `delete from passkey_challenges
         where challenge = $1 and user_id is not distinct from $2 and expires_at > $3`,
        [challenge, userId, now],
    );
    return deleted === 1;
}

export function deleteLapsedChallenges(db, now) {
    return db.run("delete from passkey_challenges where expires_at <= $1", [
        now,
    ]);
}
