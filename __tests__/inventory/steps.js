import { randomUUID } from "node:crypto";
import { screen, waitFor } from "@testing-library/react-native";
import { openApp, tap, type } from "../support/app";
import { newUser } from "../support/backend";

export const LAMP = {
    title: "Brass lamp",
    cost: 10_00,
    purchaseDate: "2026-07-01",
};
export const LISTING = {
    status: "listed",
    listPrice: 45_00,
    listedDate: "2026-07-02",
};
export const SALE = {
    status: "sold",
    soldPrice: 40_00,
    soldDate: "2026-07-13",
};

/** An account with an item for each set of fields, which start from a brass lamp's. */
export async function sellerWith(...items) {
    const user = await newUser();
    for (const fields of items)
        await user.put(`/items/${randomUUID()}`, { ...LAMP, ...fields });
    return user;
}

export async function openInventory(user) {
    const phone = await openApp(user);
    await tap(/^Inventory/);
    return phone;
}

export async function openLamp(user) {
    const phone = await openInventory(user);
    await tap(/^Brass lamp/);
    return phone;
}

export async function pickDate(label, date) {
    await tap(new RegExp(`^${label}`));
    await type("Date", date);
}

export const itemsOnServer = async user => (await user.get("/items")).items;

export const expectOnServer = (user, items) =>
    waitFor(async () => expect(await itemsOnServer(user)).toMatchObject(items));

export const row = name => screen.findByRole("button", { name });
