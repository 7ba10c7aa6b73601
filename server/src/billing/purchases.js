/** Reads a purchase, or null if it is new, and makes its other writers wait for this transaction. */
export async function lockPurchase(tx, { store, reference }) {
    // Not a row lock: there may be no row yet, and deleting an account locks its user before its rows.
    await tx.run("select pg_advisory_xact_lock(hashtext($1), hashtext($2))", [
        store,
        reference,
    ]);
    return tx.row(
        "select * from purchases where store = $1 and reference = $2",
        [store, reference],
    );
}

export function savePurchase(tx, purchase) {
    return tx.run(
        `insert into purchases (store, reference, user_id, was_claimed, product_id, credits, expires_at,
             grace_until, is_revoked, is_void, purchased_at, stated_at, recheck_at, refunded_credits, is_pending)
         values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
         on conflict (store, reference) do update
         set user_id = $3, was_claimed = $4, product_id = $5, credits = $6, expires_at = $7, grace_until = $8,
             is_revoked = $9, is_void = $10, purchased_at = $11, stated_at = $12, recheck_at = $13,
             refunded_credits = $14, is_pending = $15`,
        [
            purchase.store,
            purchase.reference,
            purchase.userId,
            purchase.wasClaimed,
            purchase.productId,
            purchase.credits,
            purchase.expiresAt,
            purchase.graceUntil,
            purchase.isRevoked,
            purchase.isVoid,
            purchase.purchasedAt,
            purchase.statedAt,
            purchase.recheckAt,
            purchase.refundedCredits,
            purchase.isPending,
        ],
    );
}

/** Adds to the account's credits, and works its plan out afresh from the subscriptions it holds. */
export function settleAccount(tx, userId, addedCredits) {
    return tx.run(
        `update users
         set credits = credits + $2,
             subscribed_until = (
                 select max(greatest(expires_at, grace_until)) from purchases
                 where user_id = $1 and not is_revoked and not is_void
             )
         where id = $1`,
        [userId, addedCredits],
    );
}

export function purchasesToRecheck(db, store, now) {
    return db.rows(
        `select * from purchases
         where store = $1 and recheck_at <= $2 and user_id is not null and not is_void
         order by expires_at`,
        [store, now],
    );
}

export function stopRechecking(db, { store, reference }) {
    return db.run(
        "update purchases set recheck_at = null where store = $1 and reference = $2",
        [store, reference],
    );
}

export function purchasesInForce(db, store, references) {
    return db.rows(
        `select * from purchases
         where store = $1 and reference = any($2) and not is_revoked and not is_void`,
        [store, references],
    );
}
