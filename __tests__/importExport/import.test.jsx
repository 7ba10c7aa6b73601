import { randomUUID } from "node:crypto";
import { screen } from "@testing-library/react-native";
import { openApp, tap, type } from "../support/app";
import { newUser } from "../support/backend";
import { goOffline, goOnline, wiredFetch } from "../support/signal";

const SALES =
    "Item,Platform,Sold for,Date sold\nBrass desk lamp,eBay,40,2026-03-04";

async function pickFile(text, { user, size = text.length } = {}) {
    const seller = user ?? (await newUser());
    const phone = await openApp(seller);
    phone.files.pickCsv.mockResolvedValue({
        name: "sales.csv",
        size,
        part: new File([text], "sales.csv"),
    });
    await tap(/^Inventory/);
    await tap("More options");
    await tap(/^Import,/);
    await tap("Choose a file");
    return seller;
}

async function userHolding(title) {
    const user = await newUser();
    await user.put(`/items/${randomUUID()}`, {
        title,
        cost: 5_00,
        purchaseDate: "2026-01-05",
    });
    return user;
}

async function saveAndGetItems(user) {
    await tap(/^Import \d/);
    await screen.findByText("Your file is in");
    return (await user.get("/items")).items;
}

test("an imported sale shows in the inventory", async () => {
    await pickFile(SALES);
    await tap("Import 1 item");
    await tap("See inventory");
    expect(await screen.findByText("Brass desk lamp")).toBeVisible();
});

test("the preview says when fees are estimated", async () => {
    await pickFile(SALES);
    expect(
        await screen.findByText(/no fees, so they are estimated for 1 sale/),
    ).toBeVisible();
});

test("a flat cost goes to the rows without one", async () => {
    const user = await pickFile(SALES);
    await tap("Set one");
    await type("Cost of each item", "2,50");
    await tap("Use this cost");
    await screen.findByText(/^Cost \$2.50/);
    expect(await saveAndGetItems(user)).toMatchObject([{ cost: 2_50 }]);
});

test("dates that could be either way round hold the import until the user says which", async () => {
    const user = await pickFile("Item,Bought\nVase,03/04/2026");
    expect(
        await screen.findByRole("button", { name: "Import" }),
    ).toBeDisabled();
    await tap("Day first", "radio");
    expect(await saveAndGetItems(user)).toMatchObject([
        { purchaseDate: "2026-04-03" },
    ]);
});

test("a wrongly guessed column can be corrected", async () => {
    const user = await pickFile("Item,Asking\nVase,4");
    await tap("Check");
    await tap("Asking: List price");
    await tap("Cost", "radio");
    expect(await saveAndGetItems(user)).toMatchObject([
        { cost: 4_00, listPrice: null },
    ]);
});

test("a row skipped for its sold date can be given one", async () => {
    const user = await pickFile("Item,Sold for,Date sold\nVase,9,June");
    await screen.findByText(/"June" isn't a full date/);
    await tap("Sold date: Choose a date");
    await type("Date", "2026-06-15");
    expect(await saveAndGetItems(user)).toMatchObject([
        { soldDate: "2026-06-15" },
    ]);
});

test("a proposed update can be added as a new item instead", async () => {
    const user = await pickFile(SALES, {
        user: await userHolding("Brass desk lamp"),
    });
    await tap("Not the same item");
    expect(await saveAndGetItems(user)).toMatchObject([
        { status: "sourced" },
        { status: "sold" },
    ]);
});

test("an expense that the import would delete can be kept", async () => {
    const user = await newUser();
    await user.put(`/expenses/${randomUUID()}`, {
        date: "2026-03-05",
        category: "other",
        note: "Lamp refund",
        amount: 10_00,
    });
    await pickFile("Item,Sold for,Date sold,Refund\nLamp,40,2026-03-04,10", {
        user,
    });
    await tap("The same money: count it once", "radio");
    await screen.findByText("Import 1 item, delete 1");
    await tap("Keep it");
    expect(await screen.findByText("Import 1 item")).toBeVisible();
});

test("a PDF gets a message saying how to save it as CSV", async () => {
    await pickFile("%PDF-1.7\n1 0 obj");
    expect(await screen.findByText(/Save As > CSV/)).toBeVisible();
});

test("a file past the limit is refused on the phone", async () => {
    await pickFile(SALES, { size: 90_000_000 });
    expect(await screen.findByRole("alert")).toHaveTextContent(/up to 80 MB/);
});

test("a failed save says so and can be tried again", async () => {
    const user = await pickFile(SALES);
    await screen.findByText("Spreadsheet");
    goOffline();
    await tap("Import 1 item");
    expect(await screen.findByRole("alert")).toHaveTextContent(
        /Can't reach Tagworth/,
    );

    goOnline();
    expect(await saveAndGetItems(user)).toHaveLength(1);
});

test("the preview warns of a sale that lacks a date", async () => {
    await pickFile(`${SALES}\nVase,eBay,25,June`);
    expect(await screen.findByText(/^1 sale will be left out/)).toBeVisible();
});

test("a save retried after a lost reply still reports its items as added", async () => {
    await pickFile(SALES);
    await screen.findByText("Spreadsheet");
    const lostReplies = jest
        .spyOn(global, "fetch")
        .mockImplementation(async (...request) => {
            await wiredFetch(...request);
            throw new TypeError("fetch failed");
        });
    await tap("Import 1 item");
    await screen.findByRole("alert");
    lostReplies.mockRestore();

    await tap("Import 1 item");
    expect(await screen.findByText("1 item added.")).toBeVisible();
});

test("the preview leads with the file's money", async () => {
    await pickFile("Item,Cost,Sold for,Date sold,Fees\nLamp,4,40,2026-03-04,5");
    expect(await screen.findByLabelText("Sales: $40.00")).toBeVisible();
    expect(screen.getByLabelText("Fees: $5.00")).toBeVisible();
});

test("the preview says that our figures agree with the file's own", async () => {
    await pickFile(
        "Item,Cost,Sold for,Date sold,Profit\nLamp,4,40,2026-03-04,36",
    );
    expect(
        await screen.findByText(/agree with the file's “Profit”: \$36.00/),
    ).toBeVisible();
});

test("rows of an unclear kind are saved as what the user says they are", async () => {
    const user = await pickFile("Date,Item,Price\n2026-03-04,Vase,4");
    await tap("Things I bought", "radio");
    expect(await saveAndGetItems(user)).toMatchObject([
        { cost: 4_00, status: "sourced" },
    ]);
});

test("a sale can be linked to an item in stock", async () => {
    const user = await pickFile(SALES, {
        user: await userHolding("Old light"),
    });
    await tap("Link to an item in stock");
    await tap(/^Old light/, "radio");
    await screen.findByText("Goes to your item “Old light”.");
    expect(await saveAndGetItems(user)).toMatchObject([
        { title: "Old light", soldPrice: 40_00 },
    ]);
});

test("an update shows the old value beside the new", async () => {
    await pickFile(SALES, { user: await userHolding("Brass desk lamp") });
    expect(
        await screen.findByLabelText("Status: from Sourced to Sold"),
    ).toBeVisible();
});

test("a recent import can be undone", async () => {
    const user = await pickFile(SALES);
    await tap("Import 1 item");
    await tap("Import another file");
    await tap("Undo this import: sales.csv");
    await tap("Undo import");
    await screen.findByText("Import undone.");
    expect((await user.get("/items")).items).toEqual([]);
});

test("an expense that was typed already is asked about, and counted once", async () => {
    const user = await newUser();
    await user.put(`/expenses/${randomUUID()}`, {
        date: "2026-03-04",
        category: "supplies",
        amount: 6_00,
    });
    await pickFile("Date,Expense,Amount\n2026-03-05,Tape,6", { user });
    await tap("The same money: count it once", "radio");
    await screen.findByText(/^Counted already, as “Supplies”/);
    await tap("Import");
    await screen.findByText("Your file is in");
    expect((await user.get("/expenses")).expenses).toHaveLength(1);
});
