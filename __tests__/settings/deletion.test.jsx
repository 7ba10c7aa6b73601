import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { buyBeforehand } from "../billing/steps";
import { openApp, tap } from "../support/app";
import { leaveApp, returnToApp } from "../support/appState";
import { newUser } from "../support/backend";
import { goOffline, wiredFetch } from "../support/signal";

afterEach(() => jest.spyOn(global, "fetch").mockRestore());

const storedKeys = user =>
    createAsyncStorage(`account-${user.id}`).getAllKeys();

async function openDeletion(user) {
    const phone = await openApp(user);
    await tap(/^Settings/);
    await tap("Delete account");
    await waitFor(async () => expect(await storedKeys(user)).not.toEqual([]));
    return phone;
}

async function confirmDeletion() {
    await tap("Delete my account");
    await tap("Delete everything");
}

/** Has `send` carry the phone's DELETE, and leaves its other requests unanswered. */
function carryDeletion(send) {
    jest.spyOn(global, "fetch").mockImplementation(request =>
        request.method === "DELETE" ? send(request) : new Promise(() => {}),
    );
}

test("deleting the account clears the phone at once", async () => {
    const user = await newUser();
    const phone = await openDeletion(user);
    await confirmDeletion();
    await screen.findByText("Your account is deleted.");

    expect(await storedKeys(user)).toEqual([]);
    expect(await phone.keychain.read()).toBeNull();
});

test("after a lost reply, trying again clears the phone", async () => {
    const user = await newUser();
    await openDeletion(user);
    carryDeletion(async request => {
        await wiredFetch(request);
        throw new TypeError("fetch failed");
    });
    await confirmDeletion();
    await screen.findByText(/Can't reach Tagworth/);

    carryDeletion(wiredFetch);
    await confirmDeletion();
    await screen.findByText("Your account is deleted.");
    expect(await storedKeys(user)).toEqual([]);
});

test("a session that had ended is not taken for a deleted account", async () => {
    const user = await newUser();
    await openDeletion(user);
    carryDeletion(async request => {
        await user.post("/auth/sign-out", {});
        return wiredFetch(request);
    });
    await confirmDeletion();

    await screen.findByText(/Your session has ended/);
    expect(await storedKeys(user)).not.toEqual([]);
});

test("with no signal, deleting the account fails and says so", async () => {
    await openDeletion(await newUser());
    goOffline();
    await confirmDeletion();
    expect(await screen.findByText(/Can't reach Tagworth/)).toBeVisible();
});

test("a subscriber can go and cancel before deleting", async () => {
    const user = await newUser();
    await buyBeforehand(user, "plan_monthly");
    await openDeletion(user);
    await tap("Manage subscription");
    expect(
        await screen.findByText(/fake store has no subscriptions page/),
    ).toBeVisible();
});

test("a deleted account's other phone says so and erases it", async () => {
    const user = await newUser();
    await openDeletion(user);
    leaveApp();
    await (await newUser(user.email)).delete("/account");
    returnToApp();

    await screen.findByText(/Your account was deleted/);
    expect(await storedKeys(user)).toEqual([]);
});
