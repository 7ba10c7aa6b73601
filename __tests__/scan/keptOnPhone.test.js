import { openAccountStorage } from "../../src/stores/accountStorage";
import { openScans } from "../../src/stores/scans/openScans";
import { createDevice } from "../support/device";

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

let scope;
beforeEach(() => {
    scope = {
        storage: openAccountStorage("someone"),
        photos: createDevice().photoFolder(),
        onEnded() {},
    };
});
afterEach(() => jest.useRealTimers());

async function launch(waiting = []) {
    const scans = openScans(scope);
    await scans.load(waiting);
    return scans;
}

async function holdPhotoForAWeek() {
    jest.useFakeTimers();
    const scans = await launch();
    scans.heldPhotos.hold("scan", Promise.resolve("photo.jpg"));
    await scans.heldPhotos.has("scan");
    jest.advanceTimersByTime(WEEK_MS);
    return scans;
}

/** Has the phone read 502 scans, of which "0" is the oldest. */
async function readLongHistory() {
    const scans = await launch();
    const history = Array.from({ length: 502 }, (_, n) => ({
        id: String(n),
        createdAt: new Date(n).toISOString(),
    }));
    await scans.readPage(async () => ({
        scans: history.reverse(),
        next: null,
    }));
    return scans;
}

test("a barcode's photo that was never needed leaves the phone after some days", async () => {
    await holdPhotoForAWeek();
    expect(await (await launch()).heldPhotos.has("scan")).toBe(false);
});

test("a photo that waits to upload stays however old it is", async () => {
    await holdPhotoForAWeek();
    const { heldPhotos } = await launch([{ id: "edit", photoIds: ["scan"] }]);
    expect(await heldPhotos.has("scan")).toBe(true);
});

test("the phone keeps its newest 500 scans", async () => {
    await readLongHistory();
    const ids = Object.keys((await launch()).store.getState().byId);
    expect([ids.length, ids[0]]).toEqual([500, "2"]);
});

test("a scan that is kept on the shelf is never forgotten", async () => {
    await (await readLongHistory()).shelf.setKept("0", true);
    expect((await launch()).store.getState().byId).toHaveProperty("0");
});
