import { isPlan } from "@tagworth/rules/products";
import { recordStatement, voidPurchase } from "./ledger.js";
import {
    purchasesInForce,
    purchasesToRecheck,
    stopRechecking,
} from "./purchases.js";
import { InvalidReceipt } from "./refusals.js";

/** Apple tells us of late payments, renewals and refunds. Google Play has to be asked. */
export function billingJobs({ db, clock, log, stores }) {
    // A purchase that cannot be checked stays due, and must not hold up the rest.
    async function recheck(purchase) {
        const { productId, reference: receipt } = purchase;
        const now = clock.now();
        try {
            const statement = await stores.google.verify(
                { productId, receipt },
                now,
            );
            await recordStatement(db, statement);
            if (statement.needsAcknowledging)
                await stores.google.acknowledge(statement, now);
        } catch (error) {
            if (error instanceof InvalidReceipt) {
                log.warn(`Play no longer knows a purchase: ${error.reason}`);
                await stopRechecking(db, purchase);
            } else {
                log.warn(`Can't check a Play purchase: ${error.message}`);
            }
        }
    }

    async function checkRenewals() {
        if (!stores.google) return;
        const due = await purchasesToRecheck(db, "google", clock.now());
        for (const purchase of due) await recheck(purchase);
    }

    async function checkRefunds() {
        if (!stores.google) return;
        const tokens = await stores.google.voidedTokens(clock.now());
        for (const purchase of await purchasesInForce(db, "google", tokens)) {
            // Renewals share one token, so only Play knows whether the refund ended the plan.
            if (isPlan(purchase.productId)) await recheck(purchase);
            else await voidPurchase(db, purchase);
        }
    }

    return [
        {
            name: "check_play_renewals",
            schedule: "*/10 * * * *",
            run: checkRenewals,
        },
        {
            name: "check_play_refunds",
            schedule: "23 * * * *",
            run: checkRefunds,
        },
    ];
}
