import { EXPENSES } from "../../expenses.js";
import { BLANK_ITEM } from "../../items.js";
import { RETURNS } from "../../returns.js";

export const stocked = fields => ({
    ...BLANK_ITEM,
    id: "lamp",
    createdAt: "2027-01-01T12:00:00.000Z",
    title: "Lamp",
    currency: "USD",
    cost: 1000,
    purchaseDate: "2027-01-01",
    ...fields,
});

/** Unless told otherwise, it made 30.00 on a cost of 10.00. */
export const sold = fields =>
    stocked({
        status: "sold",
        saleId: "sale",
        soldPrice: 4000,
        soldDate: "2027-01-05",
        ...fields,
    });

/** A part refund of the sale that `sold` gives. */
export const refunded = fields => ({
    ...RETURNS.blank,
    id: "return",
    itemId: "lamp",
    saleId: "sale",
    date: "2027-02-03",
    refund: 15_00,
    restock: false,
    ...fields,
});

export const spent = fields => ({
    ...EXPENSES.blank,
    id: "expense",
    currency: "USD",
    date: "2027-01-03",
    category: "supplies",
    amount: 8_00,
    ...fields,
});

export const trip = fields =>
    spent({
        category: "mileage",
        amount: null,
        distance: 12,
        distanceUnit: "mi",
        ...fields,
    });

export const booksOf = records => ({
    items: [],
    returns: [],
    hauls: [],
    expenses: [],
    distanceRates: [],
    goals: [],
    platforms: [],
    currency: "USD",
    taxYearStart: "01-01",
    ...records,
});
