import { createHash, randomBytes } from "node:crypto";
import { ACCOUNT_HEADER } from "@tagworth/rules/api";
import { DAY_MS, shifted } from "../core/clock.js";
import { accountDeleted, signedOut } from "../core/refusal.js";

const IDLE_LIMIT_MS = 90 * DAY_MS;

const hashOf = text => createHash("sha256").update(text).digest();
const tokenOf = request =>
    request.headers.authorization?.replace(/^Bearer /i, "") ?? "";

/** Gives the session's token. Only its hash is stored. */
export async function startSession(db, userId, now) {
    const token = randomBytes(32).toString("base64url");
    await db.run("insert into sessions values ($1, $2, $3)", [
        hashOf(token),
        userId,
        now,
    ]);
    return token;
}

export function endSession(db, request) {
    return db.run("delete from sessions where token_hash = $1", [
        hashOf(tokenOf(request)),
    ]);
}

export function deleteIdleSessions(db, now) {
    return db.run("delete from sessions where last_used_at <= $1", [
        shifted(now, -IDLE_LIMIT_MS),
    ]);
}

/** A hook that sets `request.user`. Every route is private unless its config says `public`. */
export function requireSession({ db, clock }) {
    return async request => {
        if (request.is404 || request.routeOptions.config.public) return;

        const tokenHash = hashOf(tokenOf(request));
        request.user = await sessionUser(db, tokenHash, clock.now());
        if (request.user) return;

        const accountId = request.headers[ACCOUNT_HEADER] ?? "";
        const wasDeleted = await isAccountDeleted(db, accountId);
        throw wasDeleted ? accountDeleted() : signedOut();
    };
}

export function isAccountDeleted(db, accountId) {
    return db.row("select from deleted_accounts where id_hash = $1", [
        hashOf(accountId),
    ]);
}

async function sessionUser(db, tokenHash, now) {
    const found = await db.row(
        `select users.*, last_used_at from sessions join users on users.id = user_id
         where token_hash = $1 and last_used_at > $2`,
        [tokenHash, shifted(now, -IDLE_LIMIT_MS)],
    );
    if (!found) return null;

    const { lastUsedAt, ...user } = found;
    // Once a day is exact enough, and spares a write on every request.
    if (now - lastUsedAt > DAY_MS) {
        await db.run(
            "update sessions set last_used_at = $2 where token_hash = $1",
            [tokenHash, now],
        );
    }
    return user;
}
