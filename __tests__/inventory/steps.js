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

export async function editLamp(user) {
    const phone = await openLamp(user);
    await tap("Edit item");
    return phone;
}

export async function saveChanges() {
    await tap("Save changes");
    await screen.findByRole("heading", { name: "Item" });
}

/** Adds platforms with a 10% fee, and gives their ids. */
export async function addPlatforms(user, ...names) {
    const ids = [];
    for (const name of names)
        ids.push((await user.post("/platforms", { name, feePct: 10 })).id);
    return ids;
}

export async function pickDate(label, date) {
    await tap(new RegExp(`^${label}`));
    await type("Date", date);
}

export const itemsOnServer = async user => (await user.get("/items")).items;

export const expectOnServer = (user, items) =>
    waitFor(async () => expect(await itemsOnServer(user)).toMatchObject(items));

export const row = name => screen.findByRole("button", { name });

/** The titles of the rows, from A to Z. FlashList reuses rows, so the tree does not keep their order. */
export const expectTitles = titles =>
    waitFor(() => {
        const rows = screen.getAllByRole("button", { name: /, Cost / });
        expect(
            rows
                .map(({ props }) => props.accessibilityLabel.split(",")[0])
                .sort(),
        ).toEqual(titles);
    });
