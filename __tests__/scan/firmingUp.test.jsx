import { screen } from "@testing-library/react-native";
import { openApp, tap } from "../support/app";
import { newUser, sql } from "../support/backend";
import { goOffline, goOnline } from "../support/signal";
import { scanPhoto, searchFor } from "./scanning";

/** Scans the camera's sample, rewrites the stored result by `assignments`, and opens it afresh. */
async function openPhotoScan(assignments) {
    const user = await newUser();
    const phone = await openApp(user);
    await scanPhoto();
    await screen.findByText("BUY");
    await sql(`update scans set ${assignments} where user_id = $1`, [user.id]);
    await phone.restart();
    await tap(/Canon/);
}

const openUncertainScan = () =>
    openPhotoScan(
        `title_source = 'uncertain', doubt = 'photo', next_photo = 'label',
         comps = replace(comps::text, '"same"', '"similar"')::jsonb`,
    );

test("a photo of the label turns look-alikes into a verdict", async () => {
    await openUncertainScan();
    await tap("Photograph the label");
    await tap("Take photo");
    expect(await screen.findByText("BUY")).toBeVisible();
});

test("a second photo that could not be sent can be sent again", async () => {
    await openUncertainScan();
    await tap("Photograph the label");
    goOffline();
    await tap("Take photo");
    await screen.findByText(/Can't reach Tagworth/);

    goOnline();
    await tap("Try again");
    expect(await screen.findByText("BUY")).toBeVisible();
});

test("what was read from the photo is offered as a title", async () => {
    await openPhotoScan("suggested_title = 'Canon FD 50mm'");
    expect(
        await screen.findByText("Read from your photo: Canon FD 50mm."),
    ).toBeVisible();
});

test("what was read is not offered when the title already says it", async () => {
    await openPhotoScan("suggested_title = 'CANON'");
    await screen.findByRole("button", { name: /Wrong item/ });
    expect(screen.queryByText(/^Read from your photo/)).toBeNull();
});

test("an older result gives the date of its sales, and can be updated", async () => {
    await openPhotoScan("appraised_on = appraised_on - 3");
    await screen.findByText(/^Sales as of/);
    await tap("Update");
    expect(await screen.findByText(/No more sales since/)).toBeVisible();
});

test("a title that is kept for a barcode says so, and can be forgotten", async () => {
    await openPhotoScan("barcode = '2000000000015'");
    await tap(/Wrong item/);
    await searchFor("Catan Board Game");
    await screen.findByText("Your title is saved for this barcode.");

    await tap("Forget");
    expect(
        await screen.findByRole("button", { name: /Wii Sports/ }),
    ).toBeVisible();
});
