import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { CANON, scanPhoto } from "../scan/scanning";
import { openApp, tap, type } from "../support/app";
import { newUser } from "../support/backend";
import { expectOnServer, itemsOnServer } from "./steps";

async function scanCanon(askingPrice) {
    const user = await newUser();
    const ebay = await user.post("/platforms", { name: "eBay", feePct: 13.6 });
    const phone = await openApp(user);
    await scanPhoto(askingPrice);
    return { user, ebay, phone };
}

test("from Home, a bought item takes three taps", async () => {
    const user = await newUser();
    await openApp(user);
    await tap(/Scan an item/);
    await type("Asking price", "35");
    await tap("Take photo");
    await tap("Add to inventory");

    await expectOnServer(user, [{ title: CANON }]);
});

test("one tap carries the scan over, with the asking price as the cost", async () => {
    const { user, ebay } = await scanCanon("35");
    await tap("Add to inventory");

    const [scan] = (await user.get("/scans")).scans;
    await expectOnServer(user, [
        {
            title: CANON,
            category: "Cameras",
            photoId: scan.photoIds[0],
            platformId: ebay.id,
            listPrice: scan.suggestedList,
            cost: 35_00,
            status: "sourced",
        },
    ]);
});

test("without an asking price the cost is asked for", async () => {
    const { user } = await scanCanon("");
    await tap("Add to inventory");
    await type("Cost", "20");
    await tap("Add item");
    await expectOnServer(user, [{ cost: 20_00 }]);
});

test("a free find is added without a question", async () => {
    const { user } = await scanCanon("0");
    await tap("Add to inventory");
    await expectOnServer(user, [{ cost: 0 }]);
});

test("a double tap adds one item", async () => {
    const { phone } = await scanCanon("35");
    const button = await screen.findByRole("button", {
        name: "Add to inventory",
    });
    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByText("Added to your inventory.");

    await phone.restart();
    await tap(/^Inventory/);
    expect(await screen.findByRole("radio", { name: "All 1" })).toBeVisible();
});

test("a second tap while the cost sheet slides away adds no second item", async () => {
    const { phone } = await scanCanon("");
    await tap("Add to inventory");
    await type("Cost", "20");
    const button = await screen.findByRole("button", { name: "Add item" });
    await act(async () => fireEvent.press(button));
    await act(async () => fireEvent.press(button));

    await phone.restart();
    await tap(/^Inventory/);
    expect(await screen.findByRole("radio", { name: "All 1" })).toBeVisible();
});

test("an item keeps its photo when the scan is discarded", async () => {
    const { user, phone } = await scanCanon("35");
    await tap("Add to inventory");
    await expectOnServer(user, [{ title: CANON }]);
    await tap("Discard");
    await tap("Discard scan");
    await waitFor(async () =>
        expect((await user.get("/scans")).scans).toEqual([]),
    );

    const [{ photoId }] = await itemsOnServer(user);
    const photo = await fetch(`${phone.apiUrl}/photos/${photoId}`, {
        headers: { authorization: `Bearer ${user.session.token}` },
    });
    expect(photo.status).toBe(200);
});

test("an item's history keeps the verdict that it was bought on, whatever the targets become", async () => {
    const { user, phone } = await scanCanon("35");
    await tap("Add to inventory");
    await expectOnServer(user, [{ title: CANON }]);
    await user.patch("/account", { roiTargetPct: 1000 });

    await phone.restart();
    await tap(/^Inventory/);
    await tap(/^Canon.*, Cost/);
    expect(
        await screen.findByLabelText(
            /^The scan said BUY, \$35\.00 meets your 50% target/,
        ),
    ).toBeVisible();
});
