import { targetsIn } from "@tagworth/rules/account";

export function findOrCreateUser(
    db,
    { email, timeZone, currency = "USD" },
    now,
) {
    return db.row(
        `insert into users (email, time_zone, currency, created_at) values ($1, coalesce($2, 'UTC'), $3, $4)
         on conflict (email) do update set email = $1
         returning *`,
        [email, timeZone, currency, now],
    );
}

/** Every record, photo and session goes with the user, by cascade. */
export function deleteUser(tx, userId) {
    return tx.run("delete from users where id = $1", [userId]);
}

export function planOf(user, now) {
    return user.subscribedUntil > now ? "subscriber" : "free";
}

export function accountView(user, now) {
    return {
        id: user.id,
        email: user.email,
        createdAt: user.createdAt,
        timeZone: user.timeZone,
        currency: user.currency,
        roiTargetPct: user.roiTargetPct,
        minProfit: targetsIn(user, user.currency).minProfit,
        defaultPlatformId: user.defaultPlatformId,
        taxYearStart: user.taxYearStart,
        scansOwnItems: user.scansOwnItems,
        lightPostage: user.lightPostage,
        mediumPostage: user.mediumPostage,
        heavyPostage: user.heavyPostage,
        postageByKind: user.postageByKind,
        plan: planOf(user, now),
        credits: user.credits,
    };
}
