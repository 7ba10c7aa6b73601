import { screen, waitFor } from "@testing-library/react-native";
import { figure, saleMaking, TODAY } from "../analytics/steps";
import { sellerWith } from "../inventory/steps";
import { tap, type } from "../support/app";
import { sql } from "../support/backend";
import { goOffline } from "../support/signal";
import { openFromDrawer, spend } from "./steps";

const sellerWithSale = () =>
    sellerWith(saleMaking(30_00, { purchaseDate: TODAY }));
const openReport = user => openFromDrawer(user, "Year's report");

test("the report can be read offline, but not shared", async () => {
    const user = await sellerWithSale();
    await spend(user, { amount: 8_00 });
    await openReport(user);
    goOffline();

    expect(await figure("All expenses: $8.00")).toBeVisible();
    expect(screen.getByRole("button", { name: "Share PDF" })).toBeDisabled();
});

test("a sale without a cost is a tap from its fix", async () => {
    const user = await sellerWithSale();
    await sql("update items set cost = null where user_id = $1", [user.id]);
    await openReport(user);
    await screen.findByText("1 sale without a cost");

    await tap("Fix: Brass lamp");
    await type("Cost", "10");
    await tap("Save changes");

    expect(
        await screen.findByText("No cost, date or rate is missing."),
    ).toBeVisible();
});

test("a record in another currency leads to where its currency is changed", async () => {
    const user = await sellerWithSale();
    await spend(user, { amount: 8_00, currency: "EUR" });
    await openReport(user);
    await tap("Fix: Currency");

    expect(await screen.findByText("Records in EUR")).toBeVisible();
});

test("the tax year's first day can be changed from the report", async () => {
    await openReport(await sellerWithSale());
    await tap(/^Tax year/);
    await tap(/^Month/);
    await tap("April", "radio");
    await type("Day", "6");
    await tap("Save tax year");

    expect(
        await screen.findByText(/^Net profit, Apr 6, \d+ to Apr 5/),
    ).toBeVisible();
});

test("the report is shared as a PDF", async () => {
    const { files } = await openReport(await sellerWithSale());
    await tap("Share PDF");
    await waitFor(() => expect(files.sharePdf).toHaveBeenCalled());

    const [{ bytes }] = files.sharePdf.mock.lastCall;
    expect(Buffer.from(bytes).toString()).toMatch(/^%PDF/);
});

test("the rows behind the report are shared as a spreadsheet", async () => {
    const { files } = await openReport(await sellerWithSale());
    await tap("Share rows");

    await waitFor(() =>
        expect(files.shareCsv).toHaveBeenCalledWith({
            name: `tagworth-ledger-${TODAY.slice(0, 4)}.csv`,
            text: expect.stringContaining(`${TODAY},Sale,Brass lamp`),
        }),
    );
});
