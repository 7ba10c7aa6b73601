// Random stories of what two phones, imports and REST calls do. `n` is the step's number, so that each types values of its own.
import { randomUUID } from "node:crypto";
import { settingsEdit } from "@tagworth/rules/account";
import { addDays } from "@tagworth/rules/dates";
import { EXPENSES } from "@tagworth/rules/expenses";
import { ITEMS } from "@tagworth/rules/items";
import { isSold, saleUndone } from "@tagworth/rules/itemStatus";
import { newPlatformId, platformEdits } from "@tagworth/rules/platforms";
import * as edits from "@tagworth/rules/records/edits";
import {
    returnCorrectionEdits,
    returnEdits,
    returnUndoneEdits,
} from "@tagworth/rules/returns";
import fc from "fast-check";
import { LAMP, LISTING } from "../support/seller.js";

const PLATFORM_NAMES = ["eBay", "Poshmark", "Depop"];
// Enough for a sale to take several refunds.
const PRICE = 10_00;

const change = (item, fields) => [edits.change(ITEMS, item.id, fields)];

const platformNumber = (phone, n) =>
    phone
        .records()
        .platforms.find(({ name }) => name === PLATFORM_NAMES[n % 3]);

const add = (phone, item, n) => [
    edits.addition(ITEMS, randomUUID(), { ...LAMP, currency: "USD", cost: n }),
];

/** The day from which the item can be listed or sold. */
const latestDateOf = ({ purchaseDate, listedDate, soldDate }) =>
    [LAMP.purchaseDate, purchaseDate, listedDate, soldDate]
        .filter(Boolean)
        .sort()
        .at(-1);

const sell = (phone, item, n) =>
    change(item, {
        status: "sold",
        soldPrice: PRICE + n,
        soldDate: addDays(latestDateOf(item), n % 9),
        fees: n,
        platformId: platformNumber(phone, n)?.id,
    });

const ifSold = (action, otherwise) => (phone, item, n) =>
    (isSold(item) ? action : otherwise)(phone, item, n);

const takeBack = restock =>
    ifSold(
        (phone, item, n) =>
            returnEdits(item, {
                id: randomUUID(),
                date: item.soldDate,
                refund: n,
                restock,
            }),
        sell,
    );

const ifReturned = action => (phone, item, n) => {
    const saleReturn = phone
        .records()
        .returns.findLast(({ itemId }) => itemId === item.id);
    return saleReturn
        ? action(saleReturn, item, n)
        : takeBack(false)(phone, item, n);
};

function saveExpense(phone, item, n) {
    const [expense] = phone.records().expenses;
    const tape = { currency: "USD", date: "2026-07-01", category: "supplies" };
    if (!expense)
        return [edits.addition(EXPENSES, randomUUID(), { ...tape, amount: n })];
    if (n % 3 === 0) return [edits.deletion(EXPENSES, expense.id)];
    return [edits.change(EXPENSES, expense.id, { amount: n })];
}

/** Each gives the requests that its screen would make. */
const ACTIONS = {
    add,
    delete: (phone, item) => [edits.deletion(ITEMS, item.id)],
    refund: takeBack(false),
    restock: takeBack(true),
    correctReturn: ifReturned((saleReturn, item, n) =>
        returnCorrectionEdits(saleReturn, { refund: n }),
    ),
    undoReturn: ifReturned((saleReturn, item) =>
        saleReturn.restock && isSold(item) ? [] : returnUndoneEdits(saleReturn),
    ),
    saveExpense,
    rename: (phone, item, n) =>
        change(item, { title: `Title ${n}`, notes: `Note ${n}` }),
    reprice: (phone, item, n) => change(item, { listPrice: n }),
    redate: (phone, item, n) =>
        change(item, {
            cost: n,
            purchaseDate: item.soldDate ?? addDays(LAMP.purchaseDate, n % 20),
            listedDate: null,
        }),
    movePlatform: (phone, item, n) =>
        change(item, { platformId: platformNumber(phone, n)?.id }),
    sellOrCorrectPrice: ifSold(
        (phone, item, n) => change(item, { soldPrice: PRICE + n, fees: n }),
        sell,
    ),
    sellOrCorrectDate: ifSold(
        (phone, item) =>
            change(item, { soldDate: addDays(latestDateOf(item), 1) }),
        sell,
    ),
    undoOrList: ifSold(
        (phone, item) => change(item, saleUndone(item)),
        (phone, item, n) =>
            change(
                item,
                item.status === "listed"
                    ? { status: "unsold" }
                    : {
                          ...LISTING,
                          listPrice: item.listPrice ?? n,
                          listedDate: addDays(latestDateOf(item), 1),
                      },
            ),
    ),
    savePlatform(phone, item, n) {
        const platform = platformNumber(phone, n);
        const newValues = { name: PLATFORM_NAMES[n % 3], feePct: n % 100 };
        const saving = platform
            ? {
                  action: "change",
                  recordId: platform.id,
                  values:
                      n % 2
                          ? { shippingDefault: n }
                          : { archived: !platform.archived },
              }
            : {
                  action: "add",
                  recordId: newPlatformId(newValues, []),
                  values: newValues,
              };
        return platformEdits(saving, phone.settings());
    },
    setMinProfit: (phone, item, n) => [
        settingsEdit({ minProfit: n }, phone.settings()),
    ],
};

export function requestsOf(phone, { itemNumber, action }, n) {
    const items = phone
        .records()
        .items.toSorted((a, b) => a.createdAt.localeCompare(b.createdAt));
    const item = items[itemNumber % items.length];
    return (item ? ACTIONS[action] : add)(phone, item, n);
}

const weighted = weights =>
    fc.oneof(
        ...Object.entries(weights).map(([name, weight]) => ({
            arbitrary: fc.constant(name),
            weight,
        })),
    );

export const anyStep = fc.record({
    writer: weighted({ phone: 3, otherPhone: 3, rest: 1, import: 1 }),
    itemNumber: fc.constantFrom(0, 0, 0, 1),
    action: weighted({
        add: 1,
        delete: 2,
        refund: 1,
        restock: 1,
        correctReturn: 1,
        undoReturn: 2,
        saveExpense: 2,
        rename: 2,
        reprice: 2,
        redate: 3,
        movePlatform: 3,
        sellOrCorrectPrice: 5,
        sellOrCorrectDate: 4,
        undoOrList: 7,
        savePlatform: 5,
        setMinProfit: 1,
    }),
    network: weighted({
        good: 4,
        offline: 4,
        losesReplies: 2,
        maintenancePage: 1,
        proxyRefusal: 1,
    }),
    // How many more writes reach storage before the app dies and is opened again.
    crashAfter: fc.oneof(
        { arbitrary: fc.nat(3), weight: 1 },
        { arbitrary: fc.constant(null), weight: 3 },
    ),
    operator: weighted({ idle: 12, backsUp: 1, restores: 1 }),
});
