export function findOrCreateUser(db, { email, timeZone }, now) {
    return db.row(
        `insert into users (email, time_zone, created_at) values ($1, coalesce($2, 'UTC'), $3)
         on conflict (email) do update set time_zone = coalesce($2, users.time_zone)
         returning *`,
        [email, timeZone, now],
    );
}

export function saveSettings(tx, user) {
    return tx.row(
        `update users
         set time_zone = $2, currency = $3, roi_target_pct = $4, min_profit = $5, default_platform_id = $6
         where id = $1 returning *`,
        [
            user.id,
            user.timeZone,
            user.currency,
            user.roiTargetPct,
            user.minProfit,
            user.defaultPlatformId,
        ],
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
        minProfit: user.minProfit,
        defaultPlatformId: user.defaultPlatformId,
        plan: planOf(user, now),
        credits: user.credits,
    };
}
