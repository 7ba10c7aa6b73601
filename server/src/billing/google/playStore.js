import { findProduct, isPlan } from "@tagworth/rules/products";
import { DAY_MS, MINUTE_MS, shifted } from "../../core/clock.js";
import { invalidReceipt } from "../refusals.js";
import { publisherApi } from "./publisherApi.js";

// Play's answers for a token that is malformed, another app's, or long expired.
const BAD_TOKEN_STATUSES = [400, 404, 410];
const PACK_PURCHASED = 0;
const PACK_PENDING = 2;
const RENEWING_STATES = ["ACTIVE", "IN_GRACE_PERIOD"];
// A cancelled subscription only stops renewing: it runs to the end of what was paid for.
const ENTITLED_STATES = [...RENEWING_STATES, "CANCELED"];
// Long enough to cover several missed checks.
const RENEWAL_LEEWAY_MS = 60 * MINUTE_MS;

/** Asks Google Play about purchase tokens, and turns its answers into statements for the ledger. */
export function playStore(connection) {
    const read = publisherApi(connection);

    async function lookUp(kind, token, now) {
        try {
            return await read(
                `${kind}/tokens/${encodeURIComponent(token)}`,
                now,
            );
        } catch (error) {
            if (BAD_TOKEN_STATUSES.includes(error.response?.status))
                throw invalidReceipt();
            throw error;
        }
    }

    return {
        /** Gives null for a purchase that is not paid for yet. */
        async verify({ productId, receipt }, now) {
            const [kind, factsOf] = isPlan(productId)
                ? ["subscriptionsv2", planFacts]
                : [`products/${productId}`, packFacts];
            // Play may leave a pack's id out of its answer. Where it gives one, that one counts.
            const answer = { productId, ...(await lookUp(kind, receipt, now)) };
            const facts = factsOf(answer, now);
            if (!facts) return null;
            if (!findProduct(facts.productId)) throw invalidReceipt();
            return {
                store: "google",
                reference: receipt,
                statedAt: now,
                ...facts,
            };
        },

        /** The tokens of everything refunded or charged back in the last 30 days. */
        async voidedTokens(now) {
            const tokens = [];
            let nextPage;
            do {
                const page = await read("voidedpurchases", now, {
                    type: 1, // Subscriptions too.
                    token: nextPage,
                });
                for (const voided of page.voidedPurchases ?? [])
                    tokens.push(voided.purchaseToken);
                nextPage = page.tokenPagination?.nextPageToken;
            } while (nextPage);
            return tokens;
        },
    };
}

function packFacts(pack) {
    if (pack.purchaseState === PACK_PENDING) return null;
    return {
        productId: pack.productId,
        quantity: pack.quantity,
        accountId: pack.obfuscatedExternalAccountId,
        purchasedAt: new Date(Number(pack.purchaseTimeMillis)),
        isRevoked: pack.purchaseState !== PACK_PURCHASED,
    };
}

function planFacts(plan, now) {
    // Play sets the start only once the first payment has come.
    if (!plan.startTime) return null;

    const state = plan.subscriptionState.replace("SUBSCRIPTION_STATE_", "");
    const [{ productId, expiryTime }] = plan.lineItems;
    const expiresAt = new Date(expiryTime);
    return {
        productId,
        accountId: plan.externalAccountIdentifiers?.obfuscatedExternalAccountId,
        purchasedAt: new Date(plan.startTime),
        expiresAt,
        graceUntil: renewalLeeway(state, expiresAt, now),
        isRevoked: !ENTITLED_STATES.includes(state),
        recheckAt: nextCheck(state, expiresAt, now),
        replaces: plan.linkedPurchaseToken,
    };
}

/** Play can take a day past expiry to collect a renewal. The plan must not lapse meanwhile. */
function renewalLeeway(state, expiresAt, now) {
    if (!RENEWING_STATES.includes(state)) return null;
    return shifted(expiresAt > now ? expiresAt : now, RENEWAL_LEEWAY_MS);
}

/** At expiry, to learn of the renewal. Otherwise daily, since a held or paused plan can return. */
function nextCheck(state, expiresAt, now) {
    if (state === "EXPIRED") return null;
    const tomorrow = shifted(now, DAY_MS);
    return ENTITLED_STATES.includes(state) && expiresAt < tomorrow
        ? expiresAt
        : tomorrow;
}
