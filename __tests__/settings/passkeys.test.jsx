import { screen, waitFor } from "@testing-library/react-native";
import moment from "moment";
import { openApp, tap, type } from "../support/app";
import { newUser, sql } from "../support/backend";

/** Opens the list of an account that made a passkey on each of two phones on one day. */
async function openTwoPasskeys() {
    const user = await newUser();
    await sql(
        `insert into passkeys (user_id, credential_id, public_key, counter, name, created_at)
         values ($1, gen_random_uuid(), '', 0, 'iPhone', $2), ($1, gen_random_uuid(), '', 0, 'Pixel 9', $3)`,
        [user.id, moment("2025-03-04 09:15"), moment("2025-03-04 18:40")],
    );
    await openApp(user);
    await tap(/^Settings/);
    await tap(/^Passkeys/);
    await screen.findByText("iPhone");
}

const row = name => screen.getByRole("button", { name });

test("two passkeys made on one day show their phones and times", async () => {
    await openTwoPasskeys();
    expect(row(/^iPhone, Created Mar 4, 2025, 9:15 AM/)).toBeVisible();
    expect(row(/^Pixel 9, Created Mar 4, 2025, 6:40 PM/)).toBeVisible();
});

test("a renamed passkey shows its new name", async () => {
    await openTwoPasskeys();
    await tap(/^Pixel 9/);
    await type("Name", "Work phone");
    await tap("Save name");
    expect(await screen.findByText("Work phone")).toBeVisible();
});

test("a name that another passkey has is refused beside the field", async () => {
    await openTwoPasskeys();
    await tap(/^Pixel 9/);
    await type("Name", "iPhone");
    await tap("Save name");
    expect(
        await screen.findByText("Another passkey has that name."),
    ).toBeVisible();
});

test("removing one passkey leaves the other", async () => {
    await openTwoPasskeys();
    await tap(/^Pixel 9/);
    await tap("Remove this passkey");
    await tap("Remove passkey");

    await waitFor(() => expect(screen.queryByText("Pixel 9")).toBeNull());
    expect(screen.getByText("iPhone")).toBeVisible();
});
