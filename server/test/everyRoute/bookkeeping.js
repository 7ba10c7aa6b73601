// The records and requests of bookkeeping, for requests.js.
import { randomUUID } from "node:crypto";
import { DISTANCE_RATES } from "@tagworth/rules/distances";
import { EXPENSES } from "@tagworth/rules/expenses";
import { HAULS } from "@tagworth/rules/hauls";
import { ITEMS } from "@tagworth/rules/items";
import { RECORDED_VALUES } from "@tagworth/rules/recordedValues";
import { RETURNS } from "@tagworth/rules/returns";
import { saveRecords } from "../../src/records/store.js";
import { LAMP, SALE } from "../support/seller.js";

const DATE = "2026-08-01";
const HAUL = { date: DATE, source: "Attic", total: 1, split: "even" };
const RETURN = {
    date: DATE,
    refund: 1,
    feesRefunded: 1,
    returnPostage: 1,
    restock: false,
};
const TRIP = {
    date: DATE,
    category: "mileage",
    amount: null,
    isCredit: false,
    distance: 1.5,
    distanceUnit: "km",
    note: "",
};
const RATE = { rate: 1.5, distanceUnit: "km" };

/** Gives the account a record of each kind, with `mark` in its text, and gives their ids. */
export async function addBookkeeping({ db, clock }, userId, mark) {
    async function add(kind, fields) {
        const record = { id: randomUUID(), currency: "USD", ...fields };
        await db.transaction(tx =>
            saveRecords(tx, kind, userId, [record], clock.now()),
        );
        return record.id;
    }

    const saleId = randomUUID();
    const soldItemId = await add(ITEMS, {
        ...LAMP,
        ...SALE,
        title: mark,
        fees: 1_00,
        saleId,
    });
    await add(DISTANCE_RATES, { ...RATE, id: "2026" });
    await add(RECORDED_VALUES, {
        id: `USD ${DATE}`,
        date: DATE,
        value: 1,
        difference: 1,
    });
    return {
        soldItemId,
        returnId: await add(RETURNS, { ...RETURN, itemId: soldItemId, saleId }),
        haulId: await add(HAULS, { ...HAUL, source: mark }),
        expenseId: await add(EXPENSES, { ...TRIP, note: mark }),
    };
}

export function bookkeepingRequests({
    soldItemId,
    returnId,
    haulId,
    expenseId,
    photoId,
}) {
    const routesOf = (address, id, body) => ({
        [`GET ${address}`]: {},
        [`PUT ${address}/:id`]: { params: { id: randomUUID() }, body },
        [`PATCH ${address}/:id`]: { params: { id }, body },
        [`DELETE ${address}/:id`]: { params: { id } },
    });
    const rate = { params: { id: "2026" }, body: RATE };

    return {
        ...routesOf("/returns", returnId, { ...RETURN, itemId: soldItemId }),
        ...routesOf("/hauls", haulId, HAUL),
        ...routesOf("/expenses", expenseId, { ...TRIP, photoId }),
        "GET /distance-rates": {},
        "PUT /distance-rates/:id": rate,
        "PATCH /distance-rates/:id": rate,
        "GET /year-report": { query: { year: "2026" } },
        "GET /year-report/pdf": { query: { year: "2026" } },
        "GET /ledger/export": { query: { year: undefined } },
        "GET /receipts/export": { query: { year: "2026" } },
    };
}
