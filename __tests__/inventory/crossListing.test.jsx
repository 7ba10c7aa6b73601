import { screen } from "@testing-library/react-native";
import { tap } from "../support/app";
import {
    addPlatforms,
    expectOnServer,
    openLamp,
    row,
    saveChanges,
    sellerWith,
} from "./steps";

async function listOnThreePlatforms() {
    const user = await sellerWith({ listPrice: 45_00 });
    const [ebay, depop, etsy] = await addPlatforms(
        user,
        "eBay",
        "Depop",
        "Etsy",
    );
    const phone = await openLamp(user);
    await tap("Mark listed");
    await tap("Depop", "checkbox");
    await tap("Etsy", "checkbox");
    await tap("Save listing");
    await row("Mark unsold");
    return { user, phone, ebay, depop, etsy };
}

async function sellOnEbayAndGoHome() {
    await tap("Mark sold");
    await tap("Save sale");
    await row("Undo sale");
    await tap("Back");
    await tap("Back");
}

const reminders = async () =>
    (await screen.findAllByRole("checkbox"))
        .map(({ props }) => props.accessibilityLabel)
        .sort();

test("a sale on one platform leaves a reminder on Home for each of the others", async () => {
    await listOnThreePlatforms();
    await sellOnEbayAndGoHome();
    expect(await reminders()).toEqual([
        "Brass lamp, End on Depop",
        "Brass lamp, End on Etsy",
    ]);
});

test("a reminder stays until it is itself ticked off", async () => {
    const { user, phone, depop } = await listOnThreePlatforms();
    await sellOnEbayAndGoHome();
    await tap(/End on Depop/, "checkbox");
    await expectOnServer(user, [{ listedOn: { [depop]: false } }]);
    await phone.restart();
    expect(await reminders()).toEqual(["Brass lamp, End on Etsy"]);
});

test("a reminder ticked by mistake can be unticked", async () => {
    const { user, depop } = await listOnThreePlatforms();
    await sellOnEbayAndGoHome();
    await tap(/End on Depop/, "checkbox");
    await expectOnServer(user, [{ listedOn: { [depop]: false } }]);
    await tap(/End on Depop/, "checkbox");
    await expectOnServer(user, [{ listedOn: { [depop]: true } }]);
});

test("an item can be taken off one of its platforms", async () => {
    const { user, ebay, depop, etsy } = await listOnThreePlatforms();
    await tap("Edit item");
    await tap("eBay", "checkbox");
    await saveChanges();
    await expectOnServer(user, [
        { listedOn: { [ebay]: false, [depop]: true, [etsy]: true } },
    ]);
});
