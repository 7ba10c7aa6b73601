import { isPlan } from "@tagworth/rules/products";
import { recordStatement, voidPurchase } from "./ledger.js";
import {
    purchasesInForce,
    purchasesToRecheck,
    stopRechecking,
} from "./purchases.js";

/** Apple tells us of renewals and refunds. Google Play has to be asked. */
export function billingJobs({ db, clock, log, stores }) {
    // A subscription that cannot be checked stays due, and must not hold up the rest.
    async function recheck(subscription) {
        const { productId, reference: receipt } = subscription;
        try {
            await recordStatement(
                db,
                await stores.google.verify({ productId, receipt }, clock.now()),
            );
        } catch (error) {
            if (error.code === "invalid_receipt")
                await stopRechecking(db, subscription);
            else log.warn(`Can't check a Play subscription: ${error.message}`);
        }
    }

    async function checkRenewals() {
        if (!stores.google) return;
        const due = await purchasesToRecheck(db, "google", clock.now());
        for (const subscription of due) await recheck(subscription);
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
