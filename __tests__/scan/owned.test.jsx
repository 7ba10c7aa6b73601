import { screen, waitFor } from "@testing-library/react-native";
import { openApp, tap } from "../support/app";
import { newUser } from "../support/backend";
import { bookSoldAt, scanTitle, shoot } from "./scanning";

let book;
let user;
let phone;
beforeEach(async () => {
    book = await bookSoldAt(30_00);
    user = await newUser();
    phone = await openApp(user);
});

async function scanOwnBook() {
    await tap(/Scan an item/);
    await tap("I own this", "radio");
    await screen.findByRole("radio", { name: "I own this", checked: true });
    await shoot(book);
    await screen.findByText("Worth about");
}

test("an owner is told what each platform would leave them, and not to buy", async () => {
    await scanOwnBook();

    expect(screen.getByLabelText("eBay: $25.51. Fees $4.48")).toBeVisible();
    expect(screen.getByLabelText("Mercari: $26.99. Fees $3.00")).toBeVisible();
    expect(screen.queryByText("BUY")).toBeNull();
});

test("saying so on a result is remembered for the next scan", async () => {
    await scanTitle(book.title);
    await tap("I own this", "checkbox");
    await screen.findByText("Worth about");
    await phone.restart();
    await tap(/Scan an item/);

    expect(
        await screen.findByRole("radio", { name: "I own this" }),
    ).toBeChecked();
});

test("the title can be copied", async () => {
    await scanOwnBook();
    await tap("Copy title");
    expect(phone.clipboard.copy).toHaveBeenCalledWith(book.title);
});

test("List it adds a listed item, and the platform if the account lacks it", async () => {
    await scanOwnBook();
    await tap("List it");
    await tap(/^Platform/);
    await tap(/^Mercari/, "radio");
    await tap("Save listing");

    await waitFor(async () => {
        const [mercari] = (await user.get("/platforms")).platforms;
        expect((await user.get("/items")).items).toMatchObject([
            {
                status: "listed",
                listPrice: 29_99,
                cost: 0,
                platformId: mercari.id,
            },
        ]);
    });
});

test("a worth that rests on few sales says so", async () => {
    book = await bookSoldAt(30_00, 2);
    await scanOwnBook();
    expect(screen.getByText("A rough guess, from 2 sales")).toBeVisible();
});
