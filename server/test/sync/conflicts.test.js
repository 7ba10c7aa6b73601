// Phones A and B edit while both are offline, A first. Each story ends in both orders of reconnecting.
import assert from "node:assert/strict";
import { after, describe, test } from "node:test";
import { settingsEdit } from "@tagworth/rules/account";
import { GOALS } from "@tagworth/rules/goals";
import { ITEMS } from "@tagworth/rules/items";
import { saleUndone } from "@tagworth/rules/itemStatus";
import { pick } from "@tagworth/rules/lists";
import { change } from "@tagworth/rules/records/edits";
import { relabelEdits } from "@tagworth/rules/records/relabel";
import { LISTING, SALE, sellerWithItem } from "../support/seller.js";
import { startTestServer } from "../support/server.js";
import { NETWORKS, offlinePhone, reconnectAll } from "./phone.js";

const server = await startTestServer();
after(server.stop);

const assertHas = (actual, expected) =>
    assert.deepEqual(pick(actual, Object.keys(expected)), expected);

const later = () => server.clock.advance(60_000);

for (const first of ["A", "B"]) {
    /** An item on eBay with `fields`, on two offline phones. */
    async function twoPhones(t, fields) {
        const seller = await sellerWithItem(server, fields);
        const addPlatform = async name =>
            (await seller.user.post("/platforms", { name, feePct: 10 })).body
                .id;
        const ebay = await addPlatform("eBay");
        const poshmark = await addPlatform("Poshmark");
        await seller.edit({ platformId: ebay });

        const a = await offlinePhone(t, server, seller.user);
        const b = await offlinePhone(t, server, seller.user);
        const reconnect = () =>
            first === "A" ? reconnectAll(a, b) : reconnectAll(b, a);
        return { ...seller, a, b, ebay, poshmark, reconnect };
    }

    /** A makes its edit, and B each of its own a minute after the last. */
    async function play({ a, b, id, reconnect }, editOfA, ...editsOfB) {
        await a.editItem(id, editOfA);
        for (const edit of editsOfB) {
            later();
            if (edit === "delete") await b.deleteItem(id);
            else
                await b.editItem(
                    id,
                    edit === "undo" ? saleUndone(b.item(id)) : edit,
                );
        }
        await reconnect();
    }

    describe(`when ${first} reconnects first`, () => {
        test("corrections to a sale's price and to its date both stand", async t => {
            const story = await twoPhones(t, SALE);
            await play(
                story,
                { soldPrice: 80_00 },
                { ...SALE, soldDate: "2026-07-20" },
            );
            assertHas(await story.read(), {
                soldPrice: 80_00,
                soldDate: "2026-07-20",
            });
        });

        test("Mark listed does not resend a list price that it left alone", async t => {
            const story = await twoPhones(t, { listPrice: LISTING.listPrice });
            await play(story, { listPrice: 60_00 }, LISTING);
            assertHas(await story.read(), {
                status: "listed",
                listPrice: 60_00,
            });
        });

        test("saving a platform's fee neither un-archives it nor resets its postage", async t => {
            const { a, b, ebay, user, reconnect } = await twoPhones(t);
            await a.editPlatform(ebay, {
                archived: true,
                shippingDefault: 5_00,
            });
            later();
            await b.editPlatform(ebay, {
                name: "eBay",
                feePct: 12,
                archived: false,
            });
            await reconnect();
            const [platform] = (await user.get("/platforms")).body.platforms;
            assertHas(platform, {
                feePct: 12,
                archived: true,
                shippingDefault: 5_00,
            });
        });

        test("undoing a mistaken sale leaves the other phone's sale", async t => {
            const story = await twoPhones(t);
            const sale = { ...SALE, fees: 5_00 };
            await play(story, sale, { ...SALE, soldPrice: 1_00 }, "undo");
            assertHas(await story.read(), sale);
        });

        test("a mistaken sale that was undone leaves nothing to review", async t => {
            const story = await twoPhones(t);
            await play(story, SALE, SALE, "undo");
            assert.deepEqual(story.a.notices(), []);
        });

        test("of two sales the later stands", async t => {
            const story = await twoPhones(t);
            await play(
                story,
                { ...SALE, fees: 5_00 },
                { ...SALE, soldPrice: 80_00 },
            );
            assertHas(await story.read(), { soldPrice: 80_00, fees: 0 });
        });

        test("a sale that lost to another is reported with its figures", async t => {
            const story = await twoPhones(t);
            await play(
                story,
                { ...SALE, fees: 5_00 },
                { ...SALE, soldPrice: 80_00 },
            );
            assertHas(story.a.notices()[0].setAside, { ...SALE, fees: 5_00 });
        });

        test("undoing the sale that won does not revive one that the user knows has lost", async t => {
            const { a, id, ...story } = await twoPhones(t);
            await play({ a, id, ...story }, SALE, SALE);
            await a.editItem(id, saleUndone(a.item(id)));
            await story.reconnect();
            assert.equal((await story.read()).status, "sourced");
        });

        test("a sale that lost to another can be put back", async t => {
            const story = await twoPhones(t);
            await play(story, SALE, { ...SALE, soldPrice: 80_00, fees: 9_00 });
            await story.a.putBack(story.a.notices()[0]);
            await story.reconnect();
            assertHas(await story.read(), { ...SALE, fees: 0 });
            assert.deepEqual(story.b.notices(), []);
        });

        test("an item deleted on one phone stays deleted though the other sold it", async t => {
            const story = await twoPhones(t);
            await play(story, SALE, "delete");
            assert.equal(await story.read(), undefined);
        });

        test("a sale that lost to a delete comes back as one item, though both phones put it back", async t => {
            const { a, b, ...story } = await twoPhones(t);
            await play({ a, b, ...story }, SALE, "delete");
            await Promise.all(
                [a, b].map(phone => phone.putBack(phone.notices()[0])),
            );
            await story.reconnect();
            assert.deepEqual(
                b.records().items.map(item => [item.title, item.soldPrice]),
                [["Brass lamp", SALE.soldPrice]],
            );
        });

        test("a correction to a sale that has been undone and made again touches no other", async t => {
            const { a, b, id, read, reconnect } = await twoPhones(t, SALE);
            await a.editItem(id, saleUndone(a.item(id)));
            await a.editItem(id, { ...SALE, soldPrice: 70_00 });
            later();
            await b.editItem(id, { soldPrice: 41_00 });
            await reconnect();
            assert.equal((await read()).soldPrice, 70_00);
            assert.equal(b.notices()[0].setAside.soldPrice, 41_00);
        });

        const LATE_PURCHASE = {
            purchaseDate: "2026-07-15",
            cost: 12_00,
            notes: "Rewired",
        };

        test("a sale and the rest of an edit stand when its purchase date is too late", async t => {
            const story = await twoPhones(t);
            await play(story, SALE, LATE_PURCHASE);
            assertHas(await story.read(), {
                ...SALE,
                ...LATE_PURCHASE,
                purchaseDate: "2026-07-01",
            });
        });

        test("only a purchase date that falls after the sale is questioned", async t => {
            const story = await twoPhones(t);
            await play(story, SALE, LATE_PURCHASE);
            assert.deepEqual(
                story.b.notices().map(notice => notice.setAside),
                [{ purchaseDate: "2026-07-15" }],
            );
        });

        test("a sale keeps its platform when a stale phone moves the listing", async t => {
            const story = await twoPhones(t, LISTING);
            await play(story, SALE, { platformId: story.poshmark });
            assert.equal((await story.read()).platformId, story.ebay);
        });

        test("a stale phone's Mark listed keeps its price and leaves the item sold", async t => {
            const story = await twoPhones(t);
            await play(story, SALE, { ...LISTING, platformId: story.poshmark });
            assertHas(await story.read(), {
                ...LISTING,
                ...SALE,
                platformId: story.ebay,
            });
        });

        test("a stale phone that lists a sold item is told so", async t => {
            const story = await twoPhones(t);
            await play(story, SALE, LISTING);
            assert.deepEqual(
                story.b.notices().map(notice => notice.reason),
                ["alreadySold"],
            );
        });

        test("two phones that both add Depop add one platform", async t => {
            const { a, b, id, read, reconnect } = await twoPhones(t);
            const depop = await a.addPlatform({ name: "Depop", feePct: 3 });
            const platformId = await b.addPlatform({
                name: "depop",
                feePct: 3,
            });
            await b.editItem(id, { ...SALE, platformId });
            await reconnect();
            assert.deepEqual(
                [a.records().platforms.length, (await read()).platformId],
                [3, depop],
            );
        });

        test("a platform that both phones add keeps the postage that one typed", async t => {
            const { a, b, user, reconnect } = await twoPhones(t);
            const depop = { name: "Depop", feePct: 3 };
            await a.addPlatform({ ...depop, shippingDefault: 6_00 });
            later();
            await b.addPlatform({ ...depop, shippingDefault: 0 });
            await reconnect();
            const [platform] = (await user.get("/platforms")).body.platforms;
            assert.equal(platform.shippingDefault, 6_00);
        });

        test("a title that a scan fills in gives way to a typed one", async t => {
            const { a, b, id, read, reconnect } = await twoPhones(t);
            later();
            await a.editItem(id, { title: "Gran's lamp" });
            later();
            await b.save([
                {
                    ...change(ITEMS, id, { title: "Table lamp" }),
                    isAutomatic: true,
                },
            ]);
            await reconnect();
            assert.equal((await read()).title, "Gran's lamp");
        });

        test("two phones that change different settings both keep theirs", async t => {
            const { a, b, user, reconnect } = await twoPhones(t);
            await a.save([settingsEdit({ minProfit: 15_00 }, a.settings())]);
            await b.save([settingsEdit({ roiTargetPct: 80 }, b.settings())]);
            await reconnect();
            assertHas((await user.get("/account")).body, {
                minProfit: 15_00,
                roiTargetPct: 80,
            });
        });

        test("two phones that set one month's goals make one goal", async t => {
            const { a, b, user, reconnect } = await twoPhones(t);
            const goal = { id: "2027-01", currency: "USD" };
            await a.add(GOALS, {
                ...goal,
                profitTarget: 500_00,
                itemsSoldTarget: 20,
            });
            later();
            await b.add(GOALS, { ...goal, profitTarget: 800_00 });
            await reconnect();
            const [saved] = (await user.get("/goals")).body.goals;
            assertHas(saved, { profitTarget: 800_00, itemsSoldTarget: 20 });
        });

        test("relabelling the currency keeps a goal that another phone raised", async t => {
            const { a, b, reconnect } = await twoPhones(t);
            const id = "2027-01";
            await a.add(GOALS, { id, currency: "USD", profitTarget: 500_00 });
            await reconnect();
            a.network = b.network = NETWORKS.offline;

            await a.change(GOALS, id, { profitTarget: 800_00 });
            later();
            await b.save(relabelEdits(b.records(), "USD", "SEK"));
            await reconnect();
            assertHas(a.records().goals[0], {
                profitTarget: 800_00,
                currency: "SEK",
            });
        });
    });
}
