import { screen, waitFor } from "@testing-library/react-native";
import { openAccountStorage } from "../../src/stores/accountStorage";
import { openApp, tap } from "../support/app";
import { newUser } from "../support/backend";
import { createDevice } from "../support/device";
import { goOffline, goOnline, wiredFetch } from "../support/signal";
import { CANON, scanPhoto, scanTitle, spendFreeScans } from "./scanning";

afterEach(() => jest.spyOn(global, "fetch").mockRestore());

/** Has `carry` take the phone's uploads of scans. Gives the function that ends it. */
function carryUploads(carry) {
    const { mockRestore } = jest
        .spyOn(global, "fetch")
        .mockImplementation(request =>
            request.method === "POST" && request.url.endsWith("/scans")
                ? carry(request)
                : wiredFetch(request),
        );
    return mockRestore;
}

async function scanOffline(user) {
    const phone = await openApp(user);
    goOffline();
    await scanPhoto("35");
    await screen.findByText("Saved for later");
    await tap("Back");
    return phone;
}

test("a scan taken offline survives a restart and gets its verdict on reconnect", async () => {
    const phone = await scanOffline(await newUser());
    await phone.restart();
    expect(await screen.findByText("Waiting to upload")).toBeVisible();

    goOnline();
    expect(
        await screen.findByText("$35.00 meets your 50% target"),
    ).toBeVisible();
});

test("a scan taken offline is not charged while it waits", async () => {
    const user = await newUser();
    await scanOffline(user);
    expect((await user.get("/usage")).freeLeft).toBe(3);
});

test("a queued scan that meets an empty quota keeps its photo and waits on Home", async () => {
    const user = await newUser();
    const phone = await scanOffline(user);
    await spendFreeScans(user);
    goOnline();

    expect(await screen.findByText("Waiting for more scans")).toBeVisible();
    expect(phone.keptPhotos.size).toBe(1);
});

test("a scan that waits behind a slow upload is not said to be cut off", async () => {
    const device = createDevice();
    const neverFinishes = () => new Promise(() => {});
    await openApp(await newUser(), {
        photoFolder: () => ({
            ...device.photoFolder(),
            uploadPart: neverFinishes,
        }),
    });
    await scanPhoto();
    await tap("Back");
    await scanPhoto();
    await tap("Back");

    expect(await screen.findAllByText("Uploading")).toHaveLength(2);
});

test("what the phone kept is checked again at the next start, however soon", async () => {
    const user = await newUser();
    const phone = await openApp(user);
    const storage = openAccountStorage(user.id);
    await waitFor(async () =>
        expect(await storage.getItem("queries")).toContain("freeLeft"),
    );

    await spendFreeScans(user);
    await phone.restart();
    expect(await screen.findByText("0 scans left")).toBeVisible();
});

test.each([200, 403, 404])(
    "a scan that meets a proxy's %i page waits, and then gets its verdict",
    async status => {
        await openApp(await newUser());
        const removeProxy = carryUploads(
            async () => new Response("<h1>Back soon</h1>", { status }),
        );
        await scanPhoto("35");
        await screen.findByText("Saved for later");

        removeProxy();
        expect(
            await screen.findByText("$35.00 meets your 50% target"),
        ).toBeVisible();
    },
);

async function discardAfterLostReply() {
    const user = await newUser();
    await openApp(user);
    carryUploads(async request => {
        await wiredFetch(request);
        throw new TypeError("fetch failed");
    });
    await scanPhoto();
    await screen.findByText("Saved for later");
    await tap("Discard");
    return user;
}

test("discarding a scan whose reply was lost does not say that it was free", async () => {
    await discardAfterLostReply();
    expect(await screen.findByText(/it has used a scan/)).toBeOnTheScreen();
});

test("a discarded scan whose reply was lost does not come back", async () => {
    const user = await discardAfterLostReply();
    await tap("Discard scan");
    await waitFor(async () =>
        expect((await user.get("/scans")).scans).toEqual([]),
    );
    expect(await screen.findByText("Scan your first item")).toBeVisible();
});

test("a scan that never left the phone is discarded as free", async () => {
    await scanOffline(await newUser());
    await tap(/Waiting to upload/);
    await tap("Discard");
    expect(await screen.findByText(/It hasn't been charged/)).toBeOnTheScreen();
});

test("a result can be discarded with no signal", async () => {
    await openApp(await newUser());
    await scanTitle(CANON);
    goOffline();
    await tap("Discard");
    await tap("Discard scan");
    expect(await screen.findByText("Scan your first item")).toBeVisible();
});
