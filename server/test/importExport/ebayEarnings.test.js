import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";
import {
    ebayEarnings,
    ebayMovement,
    ebayOrders,
    ebayTransactions,
} from "./reports.js";
import { bookkeeper, sellerWith } from "./support.js";

const server = await startTestServer();
after(server.stop);

const CHARGES = [
    ebayMovement("Shipping label", "-8"),
    ebayMovement("Other fee", "-2"),
];

test("an order's earnings give its sale, with its ad fee, label and cost", async () => {
    const seller = await sellerWith(server, ebayEarnings({}));
    assert.deepEqual(
        await seller.itemRows(
            "sold_price",
            "shipping_charged",
            "fees",
            "shipping",
            "cost",
        ),
        [["40.00", "10.00", "8.50", "8.00", "7.00"]],
    );
});

test("a discount comes off the price", async () => {
    const seller = await sellerWith(
        server,
        ebayEarnings({
            Discount: "-5",
            "Gross amount": "45",
            "Order earnings": "28.5",
        }),
    );
    assert.deepEqual(await seller.itemRows("sold_price"), [["35.00"]]);
});

test("a refunded order adds up to its earnings", async () => {
    const seller = await bookkeeper(server);
    const { money, check } = await seller.preview(
        ebayEarnings({ Refunds: "-50", "Order earnings": "-16.5" }),
    );
    assert.deepEqual(
        [money.refunds, money.net, check.agrees],
        [50_00, -16_50, true],
    );
});

for (const [name, other] of Object.entries({
    "the orders report": ebayOrders({}),
    "the transaction report": ebayTransactions({}, ...CHARGES),
    "a report of only the charges": ebayTransactions(...CHARGES),
})) {
    test(`with ${name}, in either order, each charge counts once`, async () => {
        const files = [ebayEarnings({}), other];
        for (const inOrder of [files, files.toReversed()]) {
            const seller = await sellerWith(server, ...inOrder);
            assert.deepEqual(
                [
                    await seller.itemRows("fees", "shipping"),
                    await seller.expenses("amount"),
                ],
                [[["8.50", "8.00"]], []],
            );
        }
    });
}
