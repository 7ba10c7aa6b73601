import { randomUUID } from "node:crypto";
import { appStore } from "../../src/billing/apple/appStore.js";
import { DAY_MS } from "../../src/core/clock.js";
import { startTestServer } from "../support/server.js";
import { createAppleSigner } from "./appleSigner.js";

const BUNDLE_ID = "com.tagworth.app";

/** A server that trusts a root made here, with the means to play the App Store's part. */
export async function startAppleShop() {
    const signer = await createAppleSigner();
    const apple = appStore({
        bundleId: BUNDLE_ID,
        rootCertificate: signer.root.rawData,
    });
    const server = await startTestServer({ stores: { apple } });

    const now = () => server.clock.now().getTime();
    function sign(payload) {
        server.clock.advance(1000);
        return signer.sign({ signedDate: now(), ...payload });
    }

    function pack(user, fields) {
        const transactionId = randomUUID();
        return {
            transactionId,
            originalTransactionId: transactionId,
            bundleId: BUNDLE_ID,
            environment: "Production",
            productId: "credits_10",
            quantity: 1,
            appAccountToken: user?.id,
            purchaseDate: now(),
            ...fields,
        };
    }

    const plan = (user, fields) =>
        pack(user, {
            productId: "plan_monthly",
            expiresDate: now() + 30 * DAY_MS,
            ...fields,
        });

    const sendReceipt = (user, receipt, productId = "credits_10") =>
        user.post("/billing/verify", { store: "apple", productId, receipt });

    return {
        server,
        sign,
        pack,
        plan,
        renewalOf: period => ({
            ...period,
            transactionId: randomUUID(),
            purchaseDate: period.expiresDate,
            expiresDate: period.expiresDate + 30 * DAY_MS,
        }),
        refunded: transaction => ({ ...transaction, revocationDate: now() }),
        prorated: (transaction, revocationPercentage) => ({
            ...transaction,
            revocationDate: now(),
            revocationType: "REFUND_PRORATED",
            revocationPercentage,
        }),

        sendReceipt,
        send: async (user, transaction) =>
            sendReceipt(user, await sign(transaction), transaction.productId),

        async notify(notificationType, transaction, renewalInfo) {
            const data = {
                signedTransactionInfo: transaction && (await sign(transaction)),
                signedRenewalInfo: renewalInfo && (await sign(renewalInfo)),
            };
            return server.visitor.post("/billing/apple-notifications", {
                signedPayload: await sign({ notificationType, data }),
            });
        },
    };
}
