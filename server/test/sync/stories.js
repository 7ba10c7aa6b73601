// Random stories of what two phones do. `n` is the step's number, so that each types values of its own.
import { randomUUID } from "node:crypto";
import { settingsEdit } from "@tagworth/rules/account";
import { addDays } from "@tagworth/rules/dates";
import { ITEMS } from "@tagworth/rules/items";
import { isSold, saleUndone } from "@tagworth/rules/itemStatus";
import { newPlatformId, platformEdits } from "@tagworth/rules/platforms";
import fc from "fast-check";
import { LAMP, LISTING } from "../support/seller.js";

const PLATFORM_NAMES = ["eBay", "Poshmark", "Depop"];

const change = (item, fields) => [
    { kind: ITEMS, action: "change", recordId: item.id, fields },
];

const platformNumber = (phone, n) =>
    phone
        .records()
        .platforms.find(({ name }) => name === PLATFORM_NAMES[n % 3]);

const add = (phone, item, n) => [
    {
        kind: ITEMS,
        action: "add",
        recordId: randomUUID(),
        fields: { ...LAMP, currency: "USD", cost: n },
    },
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
        soldPrice: n,
        soldDate: addDays(latestDateOf(item), n % 9),
        fees: n,
        platformId: platformNumber(phone, n)?.id,
    });

const ifSold = (action, otherwise) => (phone, item, n) =>
    (isSold(item) ? action : otherwise)(phone, item, n);

/** Each gives the requests that its screen would make. All are valid on the phone that makes them. */
const ACTIONS = {
    add,
    delete: (phone, item) => [
        { kind: ITEMS, action: "delete", recordId: item.id },
    ],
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
        (phone, item, n) => change(item, { soldPrice: n, fees: n }),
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
    phoneNumber: fc.nat(1),
    itemNumber: fc.constantFrom(0, 0, 0, 1),
    action: weighted({
        add: 1,
        delete: 1,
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
