// Random businesses for the property tests. Each is a run of events, recorded with the same edits
// and rules that the app uses, beside a plain tally of the shelf and the profit to check them by.
import assert from "node:assert/strict";
import fc from "fast-check";
import { addDays } from "../../dates.js";
import { EXPENSES } from "../../expenses.js";
import { haulEdits } from "../../hauls.js";
import { ITEMS } from "../../items.js";
import { sumOf } from "../../lists.js";
import { orderEdits } from "../../orders.js";
import { addition, change } from "../../records/edits.js";
import { mergeEdit } from "../../records/merge.js";
import { matches } from "../../records/values.js";
import { leftToRefund } from "../../returnRules.js";
import { returnEdits } from "../../returns.js";
import { isInStock } from "../../stock.js";
import { booksOf } from "./business.js";

const FIRST_DAY = "2025-11-01";
const PLATFORMS = ["eBay", "Depop"].map(name => ({ id: name, name }));

export const YEARS = [2025, 2026, 2027, 2028];

let idCount = 0;
const newId = () => `id-${idCount++}`;

/** The books after `edits`. It fails if one of them breaks a rule. */
export function withEdits(books, edits, date) {
    return edits.reduce((before, { kind, ...edit }) => {
        const records = before[kind.name];
        const base = records.find(({ id }) => id === edit.recordId);
        const updatedAt = `${date}T12:00:00.000Z`;
        const { record } = mergeEdit(kind, base, {
            ...edit,
            id: newId(),
            base,
            updatedAt,
        });

        const others = records.filter(each => each !== base);
        const related = Object.fromEntries(
            Object.entries(kind.related?.(record) ?? {}).map(
                ([name, filter]) => [
                    name,
                    before[name].filter(
                        each => each !== base && matches(each, filter),
                    ),
                ],
            ),
        );
        if (record.deletedAt) return { ...before, [kind.name]: others };

        assert.equal(
            kind.rules.find(rule => rule.isBroken(record, related))?.message,
            undefined,
        );
        return { ...before, [kind.name]: [...others, record] };
    }, books);
}

const oneOf = (things, { pick }) => things[pick % things.length];
const newItem = listPrice => ({ id: newId(), title: "Lamp", listPrice });

// Each gives `{edits, profit}`, with the profit worked out by hand, or nothing if it can't happen yet.
const EVENTS = {
    buy: (books, { date, amounts: [cost] }) => ({
        edits: [
            addition(ITEMS, newId(), {
                title: "Lamp",
                currency: "USD",
                cost,
                purchaseDate: date,
            }),
        ],
    }),

    haul(books, { date, amounts: [total, ...values], isYes }) {
        const haul = {
            id: newId(),
            currency: "USD",
            date,
            source: "",
            total,
            split: isYes ? "value" : "even",
        };
        return {
            edits: haulEdits(haul, values.map(newItem), {
                items: [],
                returns: [],
            }),
        };
    },

    addToHaul(books, event) {
        const haul = oneOf(books.hauls, event);
        if (!haul) return;
        const items = books.items.filter(item => item.haulId === haul.id);
        const saved = { haul, items, returns: books.returns };
        return {
            edits: haulEdits(
                haul,
                [...items, newItem(event.amounts[0])],
                saved,
            ),
        };
    },

    sell(books, event) {
        const [soldPrice, fees, shipping, shippingCharged] = event.amounts;
        const items = books.items
            .filter(isInStock)
            .slice(-1 - (event.pick % 3));
        if (items.length === 0) return;
        const order = {
            id: newId(),
            soldDate: event.date,
            platformId: oneOf(PLATFORMS, event).id,
        };
        return {
            edits: orderEdits(
                { ...order, soldPrice, fees, shipping, shippingCharged },
                items,
            ),
            profit:
                soldPrice +
                shippingCharged -
                fees -
                shipping -
                sumOf(items, item => item.cost),
        };
    },

    takeBack(books, event) {
        const item = oneOf(
            books.items.filter(({ status }) => status === "sold"),
            event,
        );
        if (!item) return;
        const { date, amounts, isYes: restock } = event;
        const left = leftToRefund(item, books.returns);
        const refund = Math.min(amounts[0], left.payment);
        const feesRefunded = Math.min(amounts[1], left.fees);
        const returnPostage = amounts[2];
        return {
            edits: returnEdits(item, {
                id: newId(),
                date,
                refund,
                feesRefunded,
                returnPostage,
                restock,
            }),
            profit:
                feesRefunded -
                refund -
                returnPostage +
                (restock ? item.cost : 0),
        };
    },

    remove(books, event) {
        const item = oneOf(books.items.filter(isInStock), event);
        if (!item) return;
        const removalReason = oneOf(["donated", "lost", "kept"], event);
        return {
            edits: [
                change(ITEMS, item.id, {
                    removedDate: event.date,
                    removalReason,
                }),
            ],
        };
    },

    spend(books, { date, amounts: [amount], isYes }) {
        const what = isYes
            ? {
                  category: "mileage",
                  distance: (amount + 1) / 100,
                  distanceUnit: "km",
              }
            : { category: "supplies", amount };
        return {
            edits: [
                addition(EXPENSES, newId(), { ...what, currency: "USD", date }),
            ],
        };
    },
};

/** `{date, books, profit, shelfCost}` after each event, starting with a day on which nothing happened. */
function daysOf({ events, taxYearStart }) {
    const distanceRates = YEARS.map(year => ({
        id: String(year),
        currency: "USD",
        rate: 70.5 + (year % 10),
        distanceUnit: "mi",
    }));
    let books = booksOf({ platforms: PLATFORMS, distanceRates, taxYearStart });
    let date = FIRST_DAY;
    const days = [{ date, books, profit: 0, shelfCost: 0 }];

    for (const event of events) {
        date = addDays(date, event.daysLater);
        const { edits = [], profit = 0 } =
            EVENTS[event.name](books, { ...event, date }) ?? {};
        books = withEdits(books, edits, date);
        const shelf = books.items.filter(
            item => !item.soldDate && !item.removedDate,
        );
        days.push({
            date,
            books,
            profit,
            shelfCost: sumOf(shelf, item => item.cost),
        });
    }
    return days;
}

const anyEvent = fc.record({
    name: fc.constantFrom(...Object.keys(EVENTS), "sell", "takeBack"),
    daysLater: fc.oneof(fc.constant(0), fc.nat(45)),
    amounts: fc.array(fc.nat(99_99), { minLength: 4, maxLength: 4 }),
    pick: fc.nat(100),
    isYes: fc.boolean(),
});

const anyBusiness = fc.record({
    events: fc.array(anyEvent, { maxLength: 50, size: "max" }),
    taxYearStart: fc.constantFrom("01-01", "04-06", "07-01"),
});

/** Runs `check(books, days)` on many random businesses. */
export function assertOfEveryBusiness(check) {
    const property = fc.property(anyBusiness, business => {
        const days = daysOf(business);
        check(days.at(-1).books, days);
    });
    fc.assert(property, { seed: 16, numRuns: 100 });
}

const GAPS = [
    { cost: null },
    { purchaseDate: null },
    { currency: "EUR" },
    {},
    {},
];

/** The books as imports can leave them: some items lack a cost or a purchase date, or are in another currency. */
export function withGaps(books) {
    return {
        ...books,
        items: books.items.map((item, place) => ({
            ...item,
            ...GAPS[place % GAPS.length],
        })),
    };
}
