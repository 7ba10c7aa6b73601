// The same money as the seller types it, keeps it in a sheet and gets it from a marketplace.
import assert from "node:assert/strict";
import { ebayMovement, ebayTransactions, sheet } from "./reports.js";
import { bookkeeper } from "./support.js";

export const PLANE = "Stanley No. 4 Hand Plane";
export const ledger = (...rows) =>
    sheet("Date,Description,Income,Expense", ...rows);
export const SALE = `2026-03-04,${PLANE},40,`;
export const refundRow = dollars =>
    `2026-03-21,Refund: Stanley hand plane,-${dollars},`;
export const ebayRefund = (dollars, others) =>
    ebayMovement("Refund", `-${dollars}`, {
        "Transaction creation date": "Mar 20, 2026",
        "Item title": PLANE,
        ...others,
    });
export const BULK_LABELS = ebayMovement("Shipping label", "-21", {
    "Order number": "--",
});

export const sellersOn =
    server =>
    async (...steps) => {
        const seller = await bookkeeper(server);
        for (const step of steps) await step(seller);
        return seller;
    };

export const importing = file => async seller => {
    const { status, message } = await seller.import(file, {
        repeatedCharges: "same",
    });
    assert.equal(status, 200, message);
};
export const fromSheet = (...rows) => importing(ledger(...rows));
export const fromEbay = (...rows) => importing(ebayTransactions(...rows));
export const typedSale = fields => seller =>
    seller.addItem({
        title: PLANE,
        status: "sold",
        soldPrice: 40_00,
        soldDate: "2026-03-04",
        ...fields,
    });
export const typedReturn = refund => async seller => {
    await typedSale()(seller);
    await seller.enterReturn({
        date: "2026-03-22",
        refund,
        restock: refund === 40_00,
    });
};
export const typedExpense = (note, date, amount) => seller =>
    seller.addExpense({ note, date, amount, category: "other" });
export const typedPostage = seller =>
    seller.addExpense({
        date: "2026-03-05",
        category: "postage",
        amount: 21_00,
    });

const total = rows => rows.flat().reduce((sum, cents) => sum + cents, 0);

export const hasRefunded = cents => async seller =>
    assert.deepEqual(
        {
            items: (await seller.itemRows("id")).length,
            refunded: total(await seller.returns("refund")),
            expenses: await seller.expenses("amount"),
        },
        { items: 1, refunded: cents, expenses: [] },
    );

export const hasSpent = cents => async seller => {
    const shipping = (await seller.itemRows("shipping")).map(
        ([dollars]) => dollars * 100,
    );
    assert.equal(
        total([...shipping, ...(await seller.expenses("amount"))]),
        cents,
    );
};
