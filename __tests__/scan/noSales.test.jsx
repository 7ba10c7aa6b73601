import { screen } from "@testing-library/react-native";
import { openApp, tap, type } from "../support/app";
import { newUser } from "../support/backend";
import { wiredFetch } from "../support/signal";
import { CANON, scanTitle, searchFor } from "./scanning";

async function scanUnsold() {
    await openApp(await newUser());
    await scanTitle("Zorblax quantum teapot");
}

async function addPrices(...prices) {
    await tap("Add prices you saw");
    for (const [at, price] of prices.entries())
        await type(`Price ${at + 1}`, price);
    await tap("Add prices");
}

test("no sales is a PASS that says that it cost nothing", async () => {
    await scanUnsold();
    expect(screen.getByText("PASS")).toBeVisible();
    expect(screen.getByText("No charge")).toBeVisible();
});

test("Home counts the scan that came back", async () => {
    await scanUnsold();
    await tap("Back");
    expect(await screen.findByText("3 scans left")).toBeVisible();
});

test("several prices typed in one sheet price the item", async () => {
    await scanUnsold();
    await addPrices("$129", "", "100", "140,50");
    expect(await screen.findByLabelText("Median: $129.00")).toBeVisible();
});

test("an unclear price among several is questioned", async () => {
    await scanUnsold();
    await addPrices("20", "1.299");
    expect(
        await screen.findByText("Enter an amount like 12.50"),
    ).toBeOnTheScreen();
});

test("a price corrected after a lost reply replaces the first", async () => {
    await scanUnsold();
    const fetch = jest
        .spyOn(global, "fetch")
        .mockImplementation(async request => {
            await wiredFetch(request);
            throw new TypeError("fetch failed");
        });
    await addPrices("300");
    await screen.findByText(/Can't reach Tagworth/);

    fetch.mockRestore();
    await type("Price 1", "30");
    await tap("Add prices");
    expect(await screen.findByLabelText("Median: $30.00")).toBeVisible();
});

test("an added sale can be edited", async () => {
    await scanUnsold();
    await addPrices("300");
    await tap("Edit the $300.00 sale");
    await type("Sold price", "30");
    await tap("Save price");
    expect(await screen.findByLabelText("Median: $30.00")).toBeVisible();
});

test("an added sale can be removed", async () => {
    await scanUnsold();
    await addPrices("300");
    await tap("Edit the $300.00 sale");
    await tap("Remove price");
    expect(await screen.findByText("No charge")).toBeVisible();
});

test("the user is told when another title sets their added sales aside", async () => {
    await scanUnsold();
    await addPrices("30", "40");
    await screen.findByLabelText("Median: $35.00");
    await tap(/Wrong item/);
    await searchFor(CANON);
    expect(
        await screen.findByText(/doesn't count the 2 sales that you added/),
    ).toBeVisible();
});
