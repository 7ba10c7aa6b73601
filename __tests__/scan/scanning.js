import { randomInt, randomUUID } from "node:crypto";
import { withCheckDigit } from "@tagworth/rules/barcodes";
import { addDays, dateIn } from "@tagworth/rules/dates";
import { fireEvent, screen } from "@testing-library/react-native";
import { tap, type } from "../support/app";
import { addMarketSales, sql } from "../support/backend";

export const CANON = "Canon AE-1 35mm Film Camera";

function madeUpTitle() {
    const madeUpWord = () =>
        randomUUID()
            .slice(-12)
            .replace(/\d/g, digit => "ghijklmnop"[digit]);
    return [madeUpWord(), madeUpWord(), madeUpWord()].join(" ");
}

export const madeUpIsbn = () => withCheckDigit(String(978e9 + randomInt(1e9)));

/** Makes up a product that sold at each of these prices yesterday, and gives its title. */
export async function productSoldAt(...prices) {
    const title = madeUpTitle();
    await sellAt(title, prices);
    return title;
}

/** Makes up a book that sold `count` times at this price, and gives its `title` and `barcode`. */
export async function bookSoldAt(price, count = 5) {
    const book = { title: madeUpTitle(), barcode: madeUpIsbn() };
    await sellAt(book.title, Array(count).fill(price), "Used", book.barcode);
    return book;
}

// A screen drawn during a frame reads this time too, so it must fall on today.
let frameTime = new Date().setHours(0, 0, 0, 0);

/** Holds a barcode steady before the camera for half a second, some seconds after the last one. */
export async function holdUp({ barcode }) {
    const camera = await screen.findByTestId("running camera");
    frameTime += 5000;
    for (let frame = 0; frame < 5; frame++) {
        frameTime += 100;
        const clock = jest.spyOn(Date, "now").mockReturnValue(frameTime);
        fireEvent(camera, "barcodes", [barcode]);
        clock.mockRestore();
    }
}

/** Presses the shutter while the barcode is in view. */
export async function shoot(book) {
    const shutter = await screen.findByRole("button", { name: "Take photo" });
    await holdUp(book);
    fireEvent.press(shutter);
}

/** Adds a sale of `title` from yesterday at each of the prices. */
export function sellAt(title, prices, condition = "Used", barcode = null) {
    const soldDate = addDays(dateIn("UTC", new Date()), -1);
    return addMarketSales(
        prices.map(soldPrice => ({
            title,
            soldPrice,
            soldDate,
            currency: "USD",
            platform: "eBay",
            condition,
            barcode,
            url: `https://market.example/${randomUUID()}`,
        })),
    );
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
export function endScan(
    user,
    { kind = null, candidates = [], suggestedTitle = null } = {},
) {
    return sql(
        `update scans set status = 'failed', failure = 'unrecognised', kind = $2, candidates = $3, suggested_title = $4
         where user_id = $1`,
        [user.id, kind, candidates, suggestedTitle],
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
