import { randomUUID } from "node:crypto";
import { screen, waitFor } from "@testing-library/react-native";
import { openApp, tap, type } from "../support/app";
import { newUser, sql } from "../support/backend";
import { bookSoldAt } from "./scanning";

let user;
let good;
let poor;
beforeEach(async () => {
    user = await newUser();
    [good, poor] = [await bookSoldAt(30_00), await bookSoldAt(2_00)];
    for (const { barcode } of [good, poor])
        await user.post("/scans", {
            id: randomUUID(),
            barcode,
            askingPrice: 2_00,
        });
});

async function openHistory() {
    await openApp(user);
    await tap("See all");
}

/** Moves the two scans to yesterday, behind more than a page of today's. */
async function buryScans() {
    await sql(
        "update scans set created_at = created_at - interval '1 day' where user_id = $1",
        [user.id],
    );
    await sql(
        `insert into scans (user_id, id, currency, created_at, status, failure)
         select $1, gen_random_uuid(), 'USD', now() - n * interval '1 ms', 'failed', 'unrecognised' from generate_series(1, 35) n`,
        [user.id],
    );
}

test("a scan shows its value and its profit, with the sign of a loss", async () => {
    await openHistory();
    expect(await screen.findByText("Worth $2.00")).toBeVisible();
    expect(screen.getByText("Profit −$0.26")).toBeVisible();
});

test("a day's totals count a repeated barcode once", async () => {
    await user.post("/scans", {
        id: randomUUID(),
        barcode: good.barcode,
        askingPrice: 2_00,
    });
    await openHistory();
    expect(
        await screen.findByText("Worth $32.00 · $24.09 profit on 1 BUY"),
    ).toBeVisible();
});

test("a day of more than a page is counted whole", async () => {
    await buryScans();
    await openHistory();
    expect(await screen.findByText("35 scans")).toBeVisible();
});

test("a search finds a scan beyond the first page", async () => {
    await buryScans();
    await openHistory();
    await type("Search scans", good.title.split(" ")[1]);

    await waitFor(() => expect(screen.queryByText("Today")).toBeNull());
    expect(await screen.findByText(good.title)).toBeVisible();
});

test("the verdict filter keeps only that verdict", async () => {
    await openHistory();
    await tap("PASS", "radio");

    expect(await screen.findByText(poor.title)).toBeVisible();
    expect(screen.queryByText(good.title)).toBeNull();
});

test("a search that matches nothing says so", async () => {
    await openHistory();
    await type("Search scans", "zebra");
    expect(await screen.findByText("No scans match")).toBeVisible();
});
