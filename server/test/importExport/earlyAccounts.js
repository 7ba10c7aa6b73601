// A database as version 1.1 left it.
import { hash, randomUUID } from "node:crypto";
import { after } from "node:test";
import { openDatabase } from "../../src/core/database.js";
import { migrate } from "../../src/core/migrate.js";
import { createScratchDatabase } from "../support/database.js";
import { startTestServer } from "../support/server.js";
import { bookkeeper } from "./support.js";

const MIGRATIONS_IN_1_1 = 14;

export async function earlyDatabase() {
    const database = await createScratchDatabase(MIGRATIONS_IN_1_1);
    const db = openDatabase(database.url);
    let revision = 0;

    return {
        addUser: () =>
            db.row(
                "insert into users (email, time_zone, created_at) values ($1, 'UTC', now()) returning id, email",
                [`${randomUUID()}@example.com`],
            ),

        async addItem(user, item) {
            const id = randomUUID();
            const {
                category = "",
                notes = "",
                fees = 0,
                shipping = 0,
                shippingCharged = 0,
            } = item;
            await db.run(
                `insert into items (user_id, id, revision, title, status, sold_price, sold_date, category, notes, fees,
                                    shipping, shipping_charged, cost, purchase_date,
                                    currency, source, created_at, updated_at, edited_at)
                 values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, 'USD', '', now(), now(), '{}')`,
                [
                    user.id,
                    id,
                    ++revision,
                    item.title,
                    item.status,
                    item.soldPrice,
                    item.soldDate,
                    category,
                    notes,
                    fees,
                    shipping,
                    shippingCharged,
                    item.cost,
                    item.purchaseDate,
                ],
            );
            return id;
        },

        addEntry(user, identity, itemId, entry) {
            const key = hash(
                "sha256",
                `${JSON.stringify([entry.origin, entry.order, ...identity])}1`,
                "base64url",
            );
            return db.run(
                "insert into imported_entries values ($1, $2, $3, $4)",
                [user.id, key, itemId, entry],
            );
        },

        /** Starts today's server on it. Gives a function that signs a user in. */
        async upgrade() {
            await db.close();
            await migrate(database.url);
            const server = await startTestServer({ database });
            after(server.stop);
            return ({ email }) =>
                bookkeeper({
                    ...server,
                    signIn: () => server.signIn({ email }),
                });
        },
    };
}
