import { findProduct, isPlan } from "@tagworth/rules/products";
import { DAY_MS, MINUTE_MS, shifted } from "../../core/clock.js";
import { InvalidReceipt } from "../refusals.js";
import { publisherApi } from "./publisherApi.js";

// Play's answers for a token that is malformed, another app's, or long expired.
const BAD_TOKEN_STATUSES = [400, 404, 410];
const PACK_PURCHASED = 0;
const PACK_PENDING = 2;
const PACK_UNACKNOWLEDGED = 0;
const PACK_CONSUMED = 1;
const RENEWING_STATES = ["ACTIVE", "IN_GRACE_PERIOD"];
// A cancelled subscription only stops renewing: it runs to the end of what was paid for.
const ENTITLED_STATES = [...RENEWING_STATES, "CANCELED"];
// Long enough to cover several missed checks.
const RENEWAL_LEEWAY_MS = 60 * MINUTE_MS;

// Play also answers 404 when APP_ID names no app, which is no fault of the token's.
const isBadToken = ({ httpStatus, reason }) =>
    BAD_TOKEN_STATUSES.includes(httpStatus) && reason !== "applicationNotFound";

const tokenPath = (kind, token) =>
    `${kind}/tokens/${encodeURIComponent(token)}`;

/** Asks Google Play about purchase tokens, and turns its answers into statements for the ledger. */
export function playStore(connection) {
    const api = publisherApi(connection);

    async function lookUp(kind, token, now) {
        try {
            return await api.get(tokenPath(kind, token), now);
        } catch (error) {
            if (!isBadToken(error)) throw error;
            throw new InvalidReceipt(
                error.message.replaceAll(token, "[token]"),
            );
        }
    }

    return {
        /** The statement also says whether the purchase `needsAcknowledging`. */
        async verify({ productId, receipt }, now) {
            const [kind, factsOf] = isPlan(productId)
                ? ["subscriptionsv2", planFacts]
                : [`products/${productId}`, packFacts];
            // Play may leave a pack's id out of its answer. Where it gives one, that one counts.
            const answer = { productId, ...(await lookUp(kind, receipt, now)) };
            const facts = factsOf(answer, now);
            if (!findProduct(facts.productId))
                throw new InvalidReceipt(
                    `We don't sell Play's product ${facts.productId}.`,
                );
            return {
                store: "google",
                reference: receipt,
                statedAt: now,
                ...facts,
            };
        },

        /** Tells Play that the purchase was delivered. Play refunds it after three days otherwise. */
        acknowledge({ productId, reference }, now) {
            const kind = isPlan(productId) ? "subscriptions" : "products";
            const path = tokenPath(`${kind}/${productId}`, reference);
            return api.post(`${path}:acknowledge`, now);
        },

        /** The tokens of everything refunded or charged back in the last 30 days. */
        async voidedTokens(now) {
            const tokens = [];
            let nextPage;
            do {
                const page = await api.get("voidedpurchases", now, {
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

/** Dated before any payment, so that the ledger never takes it for later news than the payment. */
function unpaid(recheckAt) {
    return {
        isPending: true,
        isRevoked: false,
        purchasedAt: new Date(0),
        recheckAt,
    };
}

function packFacts(pack, now) {
    const order = {
        productId: pack.productId,
        quantity: pack.quantity,
        accountId: pack.obfuscatedExternalAccountId,
    };
    if (pack.purchaseState === PACK_PENDING)
        return { ...order, ...unpaid(now) };

    const isPaid = pack.purchaseState === PACK_PURCHASED;
    const needsAcknowledging =
        isPaid &&
        pack.acknowledgementState === PACK_UNACKNOWLEDGED &&
        pack.consumptionState !== PACK_CONSUMED;
    return {
        ...order,
        purchasedAt: new Date(Number(pack.purchaseTimeMillis)),
        isRevoked: !isPaid,
        needsAcknowledging,
        recheckAt: needsAcknowledging ? now : null,
    };
}

function planFacts(plan, now) {
    const state = plan.subscriptionState.replace("SUBSCRIPTION_STATE_", "");
    const [{ productId, expiryTime }] = plan.lineItems;
    const order = {
        productId,
        accountId: plan.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    };
    // Play sets the start only once the first payment has come.
    if (!plan.startTime)
        return { ...order, ...unpaid(state === "PENDING" ? now : null) };

    const expiresAt = new Date(expiryTime);
    const isEntitled = ENTITLED_STATES.includes(state);
    const needsAcknowledging =
        isEntitled &&
        plan.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING";
    return {
        ...order,
        purchasedAt: new Date(plan.startTime),
        expiresAt,
        graceUntil: renewalLeeway(state, expiresAt, now),
        isRevoked: !isEntitled,
        needsAcknowledging,
        recheckAt: needsAcknowledging ? now : nextCheck(state, expiresAt, now),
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
