import { text } from "@tagworth/rules/fields";
import { PRODUCTS } from "@tagworth/rules/products";
import * as yup from "yup";
import { checked } from "../core/input.js";
import { perMinute } from "../core/rateLimits.js";
import { signedOut } from "../core/refusal.js";
import { usageOf } from "../usage/charges.js";
import { outcomeFor, recordStatement } from "./ledger.js";
import { InvalidReceipt, storeNotSetUp } from "./refusals.js";

// Apple's receipts run to about 6,000 characters, and a notification wraps two of them.
const RECEIPT_LENGTH = 20_000;
const NOTIFICATION_LENGTH = 60_000;
// Each may cost a call from the daily quota at Google.
const VERIFY_LIMIT = perMinute(60);

const purchaseSchema = yup.object({
    store: text(20).required("Name the store"),
    productId: text(100)
        .required("Name the product")
        .oneOf(
            PRODUCTS.map(product => product.id),
            "That product isn't for sale",
        ),
    receipt: text(RECEIPT_LENGTH).required("Send the receipt"),
});

const notificationSchema = yup.object({
    signedPayload: text(NOTIFICATION_LENGTH).required("Send the payload"),
});

export async function billingRoutes(app, { db, clock, stores }) {
    function storeNamed(name) {
        if (!Object.hasOwn(stores, name))
            throw new InvalidReceipt("There is no such store.");
        if (!stores[name]) throw storeNotSetUp();
        return stores[name];
    }

    async function verify(sent, userId, now) {
        const statement = await storeNamed(sent.store).verify(sent, now);
        const purchase = await recordStatement(db, statement, userId);
        return outcomeFor(userId, purchase, now);
    }

    async function freshUsage(userId, now) {
        const user = await db.row("select * from users where id = $1", [
            userId,
        ]);
        if (!user) throw signedOut();
        return usageOf(db, user, now);
    }

    app.addHook("onError", async (request, reply, error) => {
        if (error instanceof InvalidReceipt)
            request.log.warn(`A receipt was refused: ${error.reason}`);
    });

    app.post(
        "/billing/verify",
        { config: VERIFY_LIMIT },
        async ({ body, user }) => {
            const sent = checked(purchaseSchema, body);
            const outcome = await verify(sent, user.id, clock.now());
            return { outcome, usage: await freshUsage(user.id, clock.now()) };
        },
    );

    // Apple's signature stands in for a session.
    app.post(
        "/billing/apple-notifications",
        { config: { public: true } },
        async ({ body }) => {
            const { signedPayload } = checked(notificationSchema, body);
            const statement =
                await storeNamed("apple").readNotification(signedPayload);
            if (statement) await recordStatement(db, statement);
            return {};
        },
    );
}
