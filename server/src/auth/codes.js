import { createHmac, randomInt, timingSafeEqual } from "node:crypto";
import { CODE_LENGTH, CODE_MINUTES } from "@tagworth/rules/account";
import { DAY_MS, MINUTE_MS, shifted } from "../core/clock.js";
import { countUse, takeBackUse, tryAgainText } from "../core/rateLimits.js";
import { Refusal } from "../core/refusal.js";
import { isBadAddress } from "./mailer.js";

const MAX_FAILURES = 5;
const LOCK_MS = 15 * MINUTE_MS;
const MAX_CODES_SENT = 5;
const SENDING_WINDOW_MS = 15 * MINUTE_MS;

/** Mails a new code, which replaces any earlier one. */
export async function sendCode({ db, clock, settings, mailer, log }, email) {
    const now = clock.now();
    const earlier = await db.row(
        "select locked_until from sign_in_codes where email = $1",
        [email],
    );
    if (earlier?.lockedUntil > now) throw locked(earlier.lockedUntil - now);

    const counter = `codes sent to ${email}`;
    const { hits, msLeft } = await countUse(
        db,
        counter,
        SENDING_WINDOW_MS,
        now,
    );
    if (hits > MAX_CODES_SENT) {
        throw new Refusal(
            429,
            "rate_limited",
            `We've sent several codes already. ${tryAgainText(msLeft)}`,
        );
    }

    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(
        CODE_LENGTH,
        "0",
    );
    try {
        await mailer.sendSignInCode(email, code);
    } catch (error) {
        await takeBackUse(db, counter);
        if (isBadAddress(error)) throw badAddress();
        log.error(
            {
                code: error.code,
                command: error.command,
                responseCode: error.responseCode,
            },
            "The mail server did not take a message",
        );
        throw mailFailed();
    }

    // Failures carry over, or asking for a new code would allow guessing without end.
    await db.run(
        `insert into sign_in_codes (email, code_hash, expires_at) values ($1, $2, $3)
         on conflict (email) do update set code_hash = $2, expires_at = $3`,
        [
            email,
            hashOf(settings, email, code),
            shifted(now, CODE_MINUTES * MINUTE_MS),
        ],
    );
}

/** Uses the code up, or refuses. */
export async function redeemCode({ db, clock, settings }, email, code) {
    const now = clock.now();
    // The refusal is returned and not thrown, because a throw would roll back the failure's count.
    const refusal = await db.transaction(async tx => {
        const issued = await tx.row(
            "select * from sign_in_codes where email = $1 for update",
            [email],
        );
        if (!issued) return wrongCode();
        if (issued.lockedUntil > now) return locked(issued.lockedUntil - now);

        const isLive = issued.codeHash !== null && issued.expiresAt > now;
        if (
            !isLive ||
            !timingSafeEqual(issued.codeHash, hashOf(settings, email, code))
        ) {
            return countFailure(tx, issued, now);
        }
        await forgetCode(tx, email);
        return null;
    });
    if (refusal) throw refusal;
}

export function forgetCode(db, email) {
    return db.run("delete from sign_in_codes where email = $1", [email]);
}

export function deleteOldCodes(db, now) {
    return db.run(
        "delete from sign_in_codes where greatest(expires_at, locked_until) < $1",
        [shifted(now, -DAY_MS)],
    );
}

async function countFailure(tx, { email, failures }, now) {
    if (failures + 1 < MAX_FAILURES) {
        await tx.run(
            "update sign_in_codes set failures = failures + 1 where email = $1",
            [email],
        );
        return wrongCode();
    }
    await tx.run(
        "update sign_in_codes set failures = 0, code_hash = null, locked_until = $2 where email = $1",
        [email, shifted(now, LOCK_MS)],
    );
    return locked(LOCK_MS);
}

// Keyed, because a million codes are too few for a plain hash to hide one.
function hashOf(settings, email, code) {
    return createHmac("sha256", settings.CODE_SECRET)
        .update(`${email} ${code}`)
        .digest();
}

function badAddress() {
    return new Refusal(
        400,
        "bad_address",
        "That address can't receive email. Check its spelling.",
        { field: "email" },
    );
}

function mailFailed() {
    return new Refusal(
        503,
        "mail_failed",
        "We can't send email right now. The problem is on our side, so try again in a few minutes.",
    );
}

function wrongCode() {
    return new Refusal(400, "wrong_code", "That code is wrong or has expired.");
}

function locked(msLeft) {
    return new Refusal(
        429,
        "locked",
        `Too many wrong codes. ${tryAgainText(msLeft)}`,
    );
}
