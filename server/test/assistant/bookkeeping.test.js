import assert from "node:assert/strict";
import { test } from "node:test";
import { EXPENSES } from "@tagworth/rules/expenses";
import { saleUndone } from "@tagworth/rules/itemStatus";
import { askWith, ITEMS, itemsWith } from "./shop.js";

const leadOf = (changes, question) => {
    const [{ label, text }] = askWith(changes, question).figures;
    return `${label} ${text}`;
};

/** The shop after an item came back in March, refunded in full. */
function withRestocked(title) {
    const sale = ITEMS.find(item => item.title === title);
    return {
        items: itemsWith(title, saleUndone(sale)),
        returns: [
            {
                id: "return",
                itemId: title,
                saleId: "first",
                date: "2027-03-15",
                refund: sale.soldPrice,
                feesRefunded: sale.fees,
                returnPostage: 0,
                restock: true,
                sale,
            },
        ],
    };
}

const BOOTS_BACK = withRestocked("Frye boots");
const COAT_DONATED = {
    items: itemsWith("Pendleton wool coat", {
        removedDate: "2027-03-01",
        removalReason: "donated",
    }),
};

test("a return comes off the profit of its own month", () => {
    assert.equal(leadOf(BOOTS_BACK, "profit this month"), "Profit $40.00");
});

test("the first sale of a restocked item stays in its month", () => {
    assert.equal(leadOf(BOOTS_BACK, "profit last month"), "Profit $30.00");
});

test("a return is not counted as a sale", () => {
    assert.equal(
        leadOf(BOOTS_BACK, "how many items did I sell this month"),
        "Items sold 2",
    );
});

test("progress toward a goal is after returns", () => {
    assert.equal(leadOf(BOOTS_BACK, "am I on track"), "Profit $40.00");
});

test("a sale that came back is not the best flip", () => {
    assert.equal(
        leadOf(withRestocked("Nike Air Max 90"), "best flip ever"),
        "Frye boots $30.00",
    );
});

for (const question of [
    "what did I sell this month",
    "is Poshmark worth it",
    "this month vs last month",
    "what percent of my profit is from eBay",
    "am I hitting my ROI target",
]) {
    test(`“${question}” says that its profit is after a return`, () => {
        assert.match(askWith(BOOTS_BACK, question).text, /allows for 1 return/);
    });
}

test("ROI cites the cost that it was measured by, which a restock leaves whole", () => {
    assert.deepEqual(
        askWith(BOOTS_BACK, "ROI this month").figures.map(({ text }) => text),
        ["266%", "$40.00", "$15.00"],
    );
});

test("the months before the first return had none", () => {
    assert.equal(
        askWith(BOOTS_BACK, "which month had the fewest returns").text,
        "September 2026, with 0 returns, all time. It ties with several others.",
    );
});

test("a removed item is not in stock", () => {
    assert.equal(
        leadOf(COAT_DONATED, "how many items are in stock"),
        "Items 2",
    );
});

test("a removed item is not listed", () => {
    assert.equal(leadOf(COAT_DONATED, "how many items are listed"), "Items 1");
});

test("returns are counted in the month that they came back", () => {
    assert.equal(leadOf(BOOTS_BACK, "how many returns in March"), "Returns 1");
});

test("refunds are what went back to buyers", () => {
    assert.equal(
        leadOf(BOOTS_BACK, "how much have I refunded"),
        "Refunded $125.00",
    );
});

test("the return rate is not ROI", () => {
    assert.equal(leadOf(BOOTS_BACK, "my return rate"), "Return rate 25%");
});

test("platforms can be ranked by return rate", () => {
    assert.equal(
        leadOf(BOOTS_BACK, "what platform has the highest return rate"),
        "Poshmark 50%",
    );
});

test("donated items are listed at what they cost", () => {
    assert.equal(
        leadOf(COAT_DONATED, "what did I donate"),
        "Pendleton wool coat $20.00",
    );
});

const expense = (id, date, fields) => ({
    ...EXPENSES.blank,
    id,
    date,
    currency: "USD",
    ...fields,
});
const OVERHEADS = {
    expenses: [
        expense("tape", "2027-03-04", {
            category: "supplies",
            amount: 12_00,
            note: "Tape",
        }),
        expense("trip", "2027-03-06", {
            category: "mileage",
            distance: 30,
            distanceUnit: "mi",
        }),
        expense("unit", "2026-12-01", { category: "storage", amount: 40_00 }),
    ],
    distanceRates: [
        { id: "2027", currency: "USD", rate: 50, distanceUnit: "mi" },
    ],
};

test("expenses include trips at the year's rate", () => {
    assert.equal(leadOf(OVERHEADS, "expenses this month"), "Expenses $27.00");
});

test("a trip without a rate is pointed out", () => {
    assert.match(
        askWith({ ...OVERHEADS, distanceRates: [] }, "expenses").text,
        /Nothing is counted for 1 trip/,
    );
});

test("an expense is found by its note", () => {
    assert.equal(
        leadOf(OVERHEADS, "what did I spend on tape"),
        "Supplies $12.00",
    );
});

test("the biggest expense is a category of them", () => {
    assert.equal(leadOf(OVERHEADS, "my biggest expense"), "Storage $40.00");
});

test("mileage is given as a distance", () => {
    assert.match(
        askWith(OVERHEADS, "how many miles did I drive").text,
        /^You drove 30\smi/,
    );
});

test("net profit takes off expenses and lost stock", () => {
    const items = itemsWith("Brass lamp", {
        removedDate: "2027-03-16",
        removalReason: "lost",
    });
    assert.equal(
        leadOf({ ...OVERHEADS, items }, "net profit this month"),
        "Net profit $37.00",
    );
});

test("a month with no sales still has its costs", () => {
    assert.equal(
        leadOf(OVERHEADS, "total costs in December"),
        "All costs $40.00",
    );
});

test("one platform's net says that expenses are not taken off", () => {
    assert.match(
        askWith(OVERHEADS, "net on eBay").text,
        /\$45\.00 profit.*Expenses aren't taken off/,
    );
});

test("a question about taxes leads to the report of the year just ended", () => {
    assert.deepEqual(askWith(OVERHEADS, "what do I need for my taxes").link, {
        label: "Open the 2026 report",
        screen: "YearReport",
        params: { year: 2026 },
    });
});

test("a question about taxes gives the report's net profit", () => {
    assert.match(
        askWith(OVERHEADS, "tax numbers for 2026").text,
        /\$15\.00 in sales and −\$45\.00 net profit/,
    );
});

test("“this year” for taxes is the tax year that holds today", () => {
    assert.match(
        askWith({ taxYearStart: "04-06" }, "tax summary this year").text,
        /Apr 6, 2026 to Apr 5, 2027/,
    );
});

test("a returned item's story gives what was paid for it", () => {
    assert.match(
        askWith(BOOTS_BACK, "my last return").text,
        /bought on Dec 5, 2026 from Estate sale for \$70\.00/,
    );
});
