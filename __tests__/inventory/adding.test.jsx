import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { tap, type } from "../support/app";
import { samplePhoto } from "../support/device";
import { goOffline, goOnline } from "../support/signal";
import {
    expectOnServer,
    openInventory,
    pickDate,
    row,
    sellerWith,
} from "./steps";

async function startAdding(cost = "4") {
    const user = await sellerWith();
    const phone = await openInventory(user);
    await tap("Add an item");
    await type("Title", "Mug");
    await type("Cost", cost);
    return { user, phone };
}

async function takePhoto(phone) {
    phone.gallery.takePhoto.mockResolvedValue(samplePhoto("pyrex-box"));
    await tap("Add photo");
    await tap("Take a photo");
    await screen.findByRole("button", { name: "View or change photo" });
}

test.each([
    ["16,55", 16_55],
    ["$129", 129_00],
])("a cost typed as %s is %i cents", async (typed, cost) => {
    const { user } = await startAdding(typed);
    await tap("Save item");
    await expectOnServer(user, [{ title: "Mug", status: "sourced", cost }]);
});

test("an unclear cost is an error and never 0", async () => {
    await startAdding("1.2.3");
    await tap("Save item");
    expect(await screen.findByText("Enter an amount like 12.50")).toBeVisible();
});

test("13 July picked as the purchase date is saved as 13 July", async () => {
    const { user } = await startAdding();
    await pickDate("Purchase date", "2026-07-13");
    await tap("Save item");
    await expectOnServer(user, [{ purchaseDate: "2026-07-13" }]);
});

test("the next item of a haul keeps its source", async () => {
    const { user } = await startAdding();
    await type("Source", "Goodwill");
    await tap("Save & next");
    await screen.findByText("Added to your inventory.");
    await type("Title", "Teapot");
    await type("Cost", "6");
    await tap("Save item");
    await expectOnServer(user, [
        { title: "Mug", source: "Goodwill" },
        { title: "Teapot", source: "Goodwill" },
    ]);
});

test("a second tap on Save & next does not say that the item wasn't saved", async () => {
    await startAdding();
    await tap("Save & next");
    await screen.findByText("Added to your inventory.");
    await act(async () =>
        fireEvent.press(screen.getByRole("button", { name: "Save & next" })),
    );
    expect(screen.queryByText(/^Not saved/)).toBeNull();
});

test("a photo taken offline outlasts a restart and is uploaded", async () => {
    const { user, phone } = await startAdding();
    goOffline();
    await takePhoto(phone);
    await tap("Save item");
    await row(/^Mug/);
    await phone.restart();
    goOnline();
    await expectOnServer(user, [{ photoId: expect.any(String) }]);
});

test("a photo that the server refuses does not take its item along", async () => {
    const { user, phone } = await startAdding();
    phone.gallery.pickPhoto.mockResolvedValue(__filename);
    await tap("Add photo");
    await tap("Pick from gallery");
    await screen.findByRole("button", { name: "View or change photo" });
    await tap("Save item");
    expect(
        await screen.findByText(/The photo of “Mug” wasn't saved/),
    ).toBeVisible();
    await expectOnServer(user, [{ title: "Mug", photoId: null }]);
});

test("the photo of a discarded form is removed from the phone", async () => {
    const { phone } = await startAdding();
    await takePhoto(phone);
    await tap("Back");
    await tap("Discard changes");
    await waitFor(() => expect(phone.keptPhotos.size).toBe(0));
});
