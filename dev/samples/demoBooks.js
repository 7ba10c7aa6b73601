// The rest of the demo account's year: hauls, an order of several items, returns, removals and expenses.
import { randomUUID } from "node:crypto";
import { addDays, addMonths, yearOf } from "@tagworth/rules/dates";
import { haulEdits } from "@tagworth/rules/hauls";
import { orderEdits } from "@tagworth/rules/orders";
import { feesOn } from "@tagworth/rules/platforms";
import { fullReturnOf, returnEdits } from "@tagworth/rules/returns";
import { demoItems } from "./demoItems.js";

const SALES_PER_RETURN = 30;
const REMOVALS = ["donated", "donated", "lost", "kept"];
// Made up, like everything here. It is no tax office's rate.
const CENTS_A_MILE = 50;

const HAULS = [
    {
        daysAgo: 33,
        source: "Estate sale",
        total: 40_00,
        listPrices: {
            "Fiestaware dinner plates, set of 4": 44_99,
            "Fiestaware gravy boat": 24_99,
            "Fiestaware butter dish": 29_99,
            "Corningware casserole, 2 qt": 19_99,
            "Cast iron trivet": 12_99,
        },
    },
    {
        daysAgo: 5,
        source: "Garage sale",
        total: 15_00,
        listPrices: {
            "Catan board game": 24_99,
            "Ticket to Ride board game": 22_99,
            "Scrabble Deluxe": 34_99,
        },
    },
];

const MONTHLY_EXPENSES = [
    {
        daysBefore: 2,
        everyMonths: 1,
        category: "fees",
        amount: 7_95,
        note: "Shop subscription",
    },
    {
        daysBefore: 4,
        everyMonths: 2,
        category: "supplies",
        amount: 23_48,
        note: "Poly mailers and tape",
    },
    {
        daysBefore: 17,
        everyMonths: 3,
        category: "supplies",
        amount: 31_20,
        note: "Boxes and bubble wrap",
    },
    {
        daysBefore: 24,
        everyMonths: 4,
        category: "advertising",
        amount: 12_00,
        note: "Promoted listings",
    },
    {
        daysBefore: 130,
        everyMonths: 12,
        category: "equipment",
        amount: 139_99,
        note: "Label printer",
    },
];
const MILES_TO = { "Estate sale": 26.5, "Flea market": 41, "Garage sale": 12 };

/** The records, by kind, with `edits` made to them. */
function withEdits(books, edits) {
    return edits.reduce((before, { kind, recordId: id, fields }) => {
        const records = before[kind.name];
        const record = {
            ...kind.blank,
            ...records.find(each => each.id === id),
            ...fields,
            id,
        };
        return {
            ...before,
            [kind.name]: [...records.filter(each => each.id !== id), record],
        };
    }, books);
}

function haulsOf(today) {
    return HAULS.flatMap(({ daysAgo, listPrices, ...haul }) =>
        haulEdits(
            {
                ...haul,
                id: randomUUID(),
                currency: "USD",
                date: addDays(today, -daysAgo),
                split: "value",
            },
            Object.entries(listPrices).map(([title, listPrice]) => ({
                id: randomUUID(),
                title,
                listPrice,
            })),
            { items: [], returns: [] },
        ),
    );
}

function orderOf(items, platforms, today) {
    const ebay = platforms.find(({ name }) => name === "eBay");
    const soldPrice = 85_00;
    return orderEdits(
        {
            id: randomUUID(),
            soldDate: addDays(today, -20),
            platformId: ebay.id,
            soldPrice,
            fees: feesOn(soldPrice, ebay),
            shipping: 14_20,
            shippingCharged: 12_00,
        },
        items.filter(
            ({ title, haulId }) => haulId && title.startsWith("Fiestaware"),
        ),
    );
}

/** In turn, an item comes back whole, or its buyer keeps it for a third off. */
function returnsOf(items, today) {
    return items
        .filter(({ soldDate }) => soldDate && addDays(soldDate, 9) <= today)
        .filter((sale, place) => place % SALES_PER_RETURN === 0)
        .flatMap((item, place) => {
            const full = {
                ...fullReturnOf(item, [], addDays(item.soldDate, 9)),
                id: randomUUID(),
            };
            return returnEdits(
                item,
                place % 2 === 0
                    ? {
                          ...full,
                          feesRefunded: item.fees,
                          returnPostage: item.shipping,
                      }
                    : {
                          ...full,
                          refund: Math.round(item.soldPrice / 3),
                          restock: false,
                      },
            );
        });
}

function withRemovals(items, today) {
    const duds = items
        .filter(({ status }) => status === "unsold")
        .slice(0, REMOVALS.length);
    return items.map(item => {
        const place = duds.indexOf(item);
        return place < 0
            ? item
            : {
                  ...item,
                  removalReason: REMOVALS[place],
                  removedDate: addDays(today, -25 * (place + 1)),
              };
    });
}

function expensesOf(items, today) {
    const bills = MONTHLY_EXPENSES.flatMap(
        ({ daysBefore, everyMonths, ...expense }) =>
            Array.from({ length: 12 / everyMonths }, (_, times) => ({
                ...expense,
                date: addMonths(
                    addDays(today, -daysBefore),
                    -times * everyMonths,
                ),
            })),
    );
    const sourceByDay = new Map(
        items
            .filter(({ source }) => source in MILES_TO)
            .map(item => [item.purchaseDate, item.source]),
    );
    const trips = [...sourceByDay].map(([date, source]) => ({
        date,
        category: "mileage",
        distance: MILES_TO[source],
        distanceUnit: "mi",
        note: source,
    }));
    return [...bills, ...trips].map(expense => ({
        ...expense,
        id: randomUUID(),
        currency: "USD",
    }));
}

/** A made-up year's records, by the name of their kind. */
export function demoBooks(platforms, today) {
    const items = withRemovals(demoItems(platforms, today), today).map(
        item => ({
            ...item,
            saleId: item.soldDate && randomUUID(),
        }),
    );
    const books = withEdits({ hauls: [], items, returns: [] }, [
        ...haulsOf(today),
        ...returnsOf(items, today),
    ]);

    return {
        ...withEdits(books, orderOf(books.items, platforms, today)),
        expenses: expensesOf(books.items, today),
        distance_rates: [yearOf(today) - 1, yearOf(today)].map(year => ({
            id: String(year),
            currency: "USD",
            rate: CENTS_A_MILE,
            distanceUnit: "mi",
        })),
    };
}
