import { X509Certificate } from "@peculiar/x509";
import { findProduct, isPlan } from "@tagworth/rules/products";
import { InvalidReceipt } from "../refusals.js";
import { readSignedData } from "./signedData.js";

// App Review buys in the sandbox against the production server.
const ENVIRONMENTS = ["Production", "Sandbox"];
// Apple gives a percentage in thousandths.
const HUNDRED_PERCENT = 100_000;

const dateOrNull = time => (time ? new Date(time) : null);

/** Turns what Apple signed into statements for the ledger. It makes no network call. */
export function appStore({ bundleId, rootCertificate }) {
    const root = new X509Certificate(rootCertificate);

    async function readTransaction(jws) {
        const transaction = await readSignedData(jws, root);
        const { bundleId: app, environment, productId } = transaction;
        const isOurs =
            app === bundleId &&
            ENVIRONMENTS.includes(environment) &&
            findProduct(productId);
        if (!isOurs)
            throw new InvalidReceipt(
                `Apple signed it for ${productId} of ${app}, in ${environment}.`,
            );
        return statementOf(transaction);
    }

    return {
        verify: ({ receipt }) => readTransaction(receipt),

        /**
         * Every type of notification carries its transaction as it now stands, so the type itself
         * adds nothing. Gives null for one with no transaction, such as TEST.
         */
        async readNotification(signedPayload) {
            const { data } = await readSignedData(signedPayload, root);
            if (!data?.signedTransactionInfo) return null;

            const renewal =
                data.signedRenewalInfo &&
                (await readSignedData(data.signedRenewalInfo, root));
            return {
                ...(await readTransaction(data.signedTransactionInfo)),
                graceUntil: dateOrNull(renewal?.gracePeriodExpiresDate),
            };
        },
    };
}

function statementOf(transaction) {
    const id = isPlan(transaction.productId)
        ? transaction.originalTransactionId
        : transaction.transactionId;
    return {
        store: "apple",
        reference: `${transaction.environment}:${id}`,
        productId: transaction.productId,
        quantity: transaction.quantity,
        accountId: transaction.appAccountToken?.toLowerCase(),
        purchasedAt: new Date(transaction.purchaseDate),
        statedAt: new Date(transaction.signedDate),
        expiresAt: dateOrNull(transaction.expiresDate),
        ...refundOf(transaction),
    };
}

/** A prorated refund leaves the rest of a pack. Of a plan, it pays back the time left, and so ends it. */
function refundOf({
    productId,
    revocationDate,
    revocationType,
    revocationPercentage,
}) {
    const leavesCredits =
        revocationType === "REFUND_PRORATED" &&
        revocationPercentage < HUNDRED_PERCENT &&
        !isPlan(productId);
    return leavesCredits
        ? {
              isRevoked: false,
              refundedShare: revocationPercentage / HUNDRED_PERCENT,
          }
        : { isRevoked: Boolean(revocationDate) };
}
