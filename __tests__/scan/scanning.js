import { randomUUID } from "node:crypto";
import { addDays, dateIn } from "@tagworth/rules/dates";
import { screen, waitFor } from "@testing-library/react-native";
import { tap, type } from "../support/app";
import { addMarketSales, sql } from "../support/backend";

export const CANON = "Canon AE-1 35mm Film Camera";

/** Makes up a product that sold at each of these prices yesterday, and gives its title. */
export async function productSoldAt(...prices) {
    const madeUpWord = () =>
        randomUUID()
            .slice(-12)
            .replace(/\d/g, digit => "ghijklmnop"[digit]);
    const title = [madeUpWord(), madeUpWord(), madeUpWord()].join(" ");
    const soldDate = addDays(dateIn("UTC", new Date()), -1);
    await addMarketSales(
        prices.map(soldPrice => ({
            title,
            soldPrice,
            soldDate,
            currency: "USD",
            platform: "eBay",
            condition: "Used",
            url: `https://market.example/${randomUUID()}`,
        })),
    );
    return title;
}

export const giveCredits = (user, credits) =>
    sql("update users set credits = $2 where id = $1", [user.id, credits]);

export async function spendFreeScans(user) {
    for (let scan = 0; scan < 3; scan++)
        await user.post("/scans", {
            id: randomUUID(),
            title: "Nintendo Wii Sports Game",
        });
}

/** Stores a scan that no worker will run. It stays pending until `endScan`. */
export async function addSlowScan(user) {
    // Dated tomorrow, so that the server never takes it for one that lost its worker.
    await sql(
        `insert into scans (user_id, id, currency, created_at)
         values ($1, $2, 'USD', now() + interval '1 day')`,
        [user.id, randomUUID()],
    );
}

/** Ends the user's slow scan as unrecognised, with whatever was made out. */
export function endScan(user, { kind = null, candidates = [] } = {}) {
    return sql(
        `update scans set status = 'failed', failure = 'unrecognised', kind = $2, candidates = $3
         where user_id = $1`,
        [user.id, kind, candidates],
    );
}

/** Scans `title` for the user, and makes the result a best guess. */
export async function addGuess(user, title, candidates) {
    const id = randomUUID();
    await user.post("/scans", { id, title });
    await waitFor(async () =>
        expect(await user.get(`/scans/${id}`)).toMatchObject({
            status: "done",
        }),
    );
    await sql(
        "update scans set is_guess = true, candidates = $2 where id = $1",
        [id, candidates],
    );
}

export async function scanPhoto(askingPrice = "") {
    await tap(/Scan an item|Scan another/);
    await screen.findByRole("button", { name: "Take photo" });
    await type("Asking price", askingPrice);
    await tap("Take photo");
}

export async function searchFor(title) {
    await type("Title", title);
    await tap("Search");
}

export async function scanTitle(title, askingPrice = "") {
    await tap(/Scan an item/);
    await type("Asking price", askingPrice);
    await tap("Type it");
    await searchFor(title);
    await screen.findByText("Figures are estimates, not financial advice.");
}
