import { id } from "@tagworth/rules/fields";
import { findProduct, isPlan } from "@tagworth/rules/products";
import { lockUsers } from "../account/lock.js";
import { advanceFeed } from "../records/feed.js";
import { lockPurchase, savePurchase, settleAccount } from "./purchases.js";

const isInForce = purchase =>
    !purchase.isPending && !purchase.isRevoked && !purchase.isVoid;
const creditsInForce = purchase =>
    isInForce(purchase) ? purchase.credits - purchase.refundedCredits : 0;

/**
 * Brings a purchase and its owner's account in line with a store's statement, and gives the purchase.
 * Statements may come repeatedly and in any order. `senderId` is the account that sent the receipt.
 *
 * A statement is `{ store, reference, productId, purchasedAt, statedAt, isRevoked }`, and where the
 * store tells: `accountId`, `quantity`, `expiresAt`, `graceUntil`, `recheckAt`, `replaces`,
 * `isPending`, and the `refundedShare` of a pack, from 0 to 1.
 */
export async function recordStatement(db, statement, senderId) {
    const {
        accountId,
        quantity,
        replaces,
        isPending = false,
        refundedShare = 0,
        ...facts
    } = statement;

    const purchase = await db.transaction(async tx => {
        const known = await lockPurchase(tx, facts);
        const isNews = !known || isLaterWord(facts, known);
        const before = known ?? newPurchase(facts.productId, quantity);
        const refundedCredits = Math.round(before.credits * refundedShare);
        const current = isNews
            ? { ...before, ...facts, isPending, refundedCredits }
            : before;

        const buyerId =
            isNews && id().isValidSync(accountId) ? accountId : null;
        const userId = await lockFirstExisting(
            tx,
            possibleOwners(current, buyerId, senderId),
        );
        const wasClaimed =
            current.wasClaimed || (userId !== null && !current.isPending);
        return replacePurchase(tx, known, { ...current, userId, wasClaimed });
    });

    if (replaces) await voidPurchase(db, { ...facts, reference: replaces });
    return purchase;
}

/** Withdraws a purchase for good. */
export function voidPurchase(db, { store, reference }) {
    return db.transaction(async tx => {
        const known = await lockPurchase(tx, { store, reference });
        if (!known) return;
        const userId = await lockFirstExisting(tx, [known.userId]);
        await replacePurchase(tx, known, { ...known, userId, isVoid: true });
    });
}

/** What a recorded purchase means for the account that sent its receipt. */
export function outcomeFor(userId, purchase, now) {
    if (purchase.isPending) return "pending";

    const { productId, expiresAt, graceUntil } = purchase;
    const hasLapsed =
        isPlan(productId) && Math.max(expiresAt, graceUntil) <= now;
    if (hasLapsed || !isInForce(purchase) || !purchase.userId) return "ended";
    return purchase.userId === userId ? "granted" : "other_account";
}

function newPurchase(productId, quantity = 1) {
    const { credits = 0 } = findProduct(productId);
    return {
        userId: null,
        wasClaimed: false,
        isVoid: false,
        credits: credits * quantity,
    };
}

/** The latest period decides, so that news of an old month, even its refund, never ends this one. */
function isLaterWord(statement, known) {
    const periodGap = statement.purchasedAt - known.purchasedAt;
    return periodGap === 0
        ? statement.statedAt >= known.statedAt
        : periodGap > 0;
}

/**
 * In order of right; the first that still exists is the owner. So a subscription passes to the
 * sender once its account is deleted, while a pack is only ever given out once.
 */
function possibleOwners({ productId, userId, wasClaimed }, buyerId, senderId) {
    if (wasClaimed && !isPlan(productId)) return [userId];
    return [buyerId, userId, senderId];
}

async function lockFirstExisting(tx, userIds) {
    const users = await lockUsers(tx, userIds);
    return (
        userIds.find(userId => users.some(user => user.id === userId)) ?? null
    );
}

/** Takes back what the purchase granted and grants what it does now. Spent credits leave a debt. */
async function replacePurchase(tx, before, after) {
    await savePurchase(tx, after);
    if (before) await settleAccount(tx, before.userId, -creditsInForce(before));
    await settleAccount(tx, after.userId, creditsInForce(after));
    await advanceFeed(tx, after.userId);
    return after;
}
