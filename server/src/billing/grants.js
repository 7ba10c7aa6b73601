import { randomUUID } from "node:crypto";
import { countText } from "@tagworth/rules/text";
import { withUserLocked } from "../account/lock.js";
import { savePurchase, settleAccount } from "./purchases.js";

// A grant is kept as a purchase from this store, so that every credit has its source on record.
const OPERATOR = "operator";

/** Gives an account credits, or takes granted ones back if the count is negative. Gives its new balance. */
export async function grantCredits(db, email, credits, now) {
    const account = await db.row("select id from users where email = $1", [
        email,
    ]);
    if (!account)
        throw new Error(
            `No account has the address ${email}. Sign in with it once first.`,
        );

    return withUserLocked(db, account.id, async (tx, user) => {
        const granted = await creditsGranted(tx, user.id);
        if (granted + credits < 0)
            throw new Error(
                `${email} has been granted ${countText(granted, "credit")}, and only those can be taken back.`,
            );

        await savePurchase(tx, {
            store: OPERATOR,
            reference: randomUUID(),
            userId: user.id,
            wasClaimed: true,
            productId: "grant",
            credits,
            refundedCredits: 0,
            isPending: false,
            isRevoked: false,
            isVoid: false,
            purchasedAt: now,
            statedAt: now,
        });
        await settleAccount(tx, user.id, credits);
        return user.credits + credits;
    });
}

async function creditsGranted(tx, userId) {
    const { total } = await tx.row(
        "select coalesce(sum(credits), 0) as total from purchases where store = $1 and user_id = $2",
        [OPERATOR, userId],
    );
    return total;
}
