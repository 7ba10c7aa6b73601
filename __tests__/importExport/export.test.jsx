import { randomUUID } from "node:crypto";
import { screen, waitFor } from "@testing-library/react-native";
import { openApp, tap } from "../support/app";
import { newUser } from "../support/backend";
import { goOffline } from "../support/signal";

const CHAIR = {
    title: "Café chair",
    status: "sold",
    soldPrice: 40_00,
    soldDate: "2026-03-04",
};
const VASE = { title: "Vase" };

async function openExport(...items) {
    const user = await newUser();
    for (const item of items) {
        await user.put(`/items/${randomUUID()}`, {
            cost: 5_00,
            purchaseDate: "2026-01-05",
            ...item,
        });
    }
    const phone = await openApp(user);
    await tap(/^Inventory/);
    await tap("More options");
    await tap(/^Export,/);
    await screen.findByRole("heading", { name: "Export" });
    return phone;
}

async function share({ files }) {
    await tap("Share CSV file");
    await waitFor(() => expect(files.shareCsv).toHaveBeenCalled());
    return files.shareCsv.mock.lastCall[0];
}

test("the whole ledger can be shared", async () => {
    const { files } = await openExport(CHAIR);
    await tap("Whole ledger", "radio");
    await tap("Share CSV file");

    await waitFor(() =>
        expect(files.shareCsv).toHaveBeenCalledWith({
            name: "tagworth-ledger.csv",
            text: expect.stringContaining("2026-01-05,Purchase,Café chair"),
        }),
    );
});

test("the shared file starts with the mark that Excel needs for accents", async () => {
    const { text } = await share(await openExport(CHAIR));
    expect(text).toMatch(/^\ufeffid,title,.*Café chair/s);
});

test("one year's sales can be shared alone", async () => {
    const phone = await openExport(CHAIR, VASE);
    await tap("2026 sales", "radio");
    const { name, text } = await share(phone);
    expect([name, text.match(/Café chair|Vase/g)]).toEqual([
        "tagworth-sales-2026.csv",
        ["Café chair"],
    ]);
});

test("an empty inventory has nothing to export", async () => {
    await openExport();
    expect(await screen.findByText("Nothing to export yet")).toBeVisible();
});

test("offline, the screen says that exporting needs a signal", async () => {
    await openExport(VASE);
    await screen.findByText("tagworth-items.csv");
    goOffline();
    expect(await screen.findByText(/Exporting needs a signal/)).toBeVisible();
});
