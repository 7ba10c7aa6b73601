// Phones A and B edit one item while both are offline. Each story ends in both orders of reconnecting.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, describe, test } from "node:test";
import { saleUndone } from "@tagworth/rules/itemStatus";
import { salesOf } from "@tagworth/rules/ledger";
import { returnEdits } from "@tagworth/rules/returns";
import { startTestServer } from "../support/server.js";
import { offlinePhone, reconnectAll } from "../sync/phone.js";
import { assertHas, DECEMBER_SALE, JANUARY_RETURN, openShop } from "./shop.js";

const server = await startTestServer();
after(() => server.stop());

const takeBack = (phone, itemId, changes) =>
    phone.saveTogether(
        returnEdits(phone.item(itemId), {
            ...JANUARY_RETURN,
            ...changes,
            id: randomUUID(),
        }),
    );

for (const first of ["A", "B"]) {
    async function twoPhones(t, fields) {
        const { user, id } = await openShop(server, fields);
        const a = await offlinePhone(t, server, user);
        const b = await offlinePhone(t, server, user);
        return {
            id,
            a,
            b,
            reconnect: () =>
                first === "A" ? reconnectAll(a, b) : reconnectAll(b, a),
        };
    }

    describe(`when ${first} reconnects first`, () => {
        test("a sale, its return and a second sale, all made offline, reach the other phone", async t => {
            const { id, a, b, reconnect } = await twoPhones(t, {});
            await a.editItem(id, DECEMBER_SALE);
            await takeBack(a, id);
            await a.editItem(id, {
                status: "sold",
                soldPrice: 30_00,
                soldDate: "2027-01-06",
            });
            await reconnect();

            assert.deepEqual(
                salesOf(b.records()).map(sale => sale.soldPrice),
                [40_00, 30_00],
            );
        });

        test("a return entered on both phones counts once, and the other is reported", async t => {
            const { id, a, b, reconnect } = await twoPhones(t);
            await takeBack(a, id);
            await takeBack(b, id);
            await reconnect();

            assert.deepEqual(
                [a.records().returns.length, a.notices().length],
                [1, 1],
            );
        });

        test("of a return and a correction of its sale, the one that can't stand is reported", async t => {
            const { id, a, b, reconnect } = await twoPhones(t);
            await takeBack(a, id);
            await b.editItem(id, { soldPrice: 80_00 });
            await reconnect();

            assert.deepEqual(
                [salesOf(a.records()).length, a.notices().length],
                [1, 1],
            );
        });

        test("a refund never outlasts the sale that another phone undid", async t => {
            const { id, a, b, reconnect } = await twoPhones(t);
            await takeBack(a, id, { restock: false });
            await b.editItem(id, saleUndone(b.item(id)));
            await reconnect();

            assert.equal(
                a.records().returns.length,
                salesOf(a.records()).length,
            );
            assert.equal(a.notices().length, 1);
        });

        test("a sale stands against a removal, which is reported", async t => {
            const { id, a, b, reconnect } = await twoPhones(t, {});
            await a.editItem(id, DECEMBER_SALE);
            await b.editItem(id, {
                removedDate: "2026-12-31",
                removalReason: "lost",
            });
            await reconnect();

            assertHas(b.item(id), { ...DECEMBER_SALE, removedDate: null });
            assert.deepEqual(
                b.notices().map(notice => notice.setAside),
                [{ removedDate: "2026-12-31" }],
            );
        });
    });
}
