import { openAccountStorage } from "../../src/stores/accountStorage";
import { createScanStore, listOf } from "../../src/stores/scans/scanStore";

const scanOn = (day, fields) => ({
    id: `scan ${day}`,
    createdAt: `2027-01-0${day}`,
    status: "done",
    compCount: 1,
    ...fields,
});

function storeWith(...held) {
    const scans = createScanStore({
        storage: openAccountStorage("someone"),
        onEnded() {},
    });
    held.forEach(scans.put);
    return { ...scans, list: () => listOf(scans.store.getState().byId) };
}

const pageOf =
    (scans, next = null) =>
    async () => ({ scans, next });

test("a list that set out before a change does not bring the old value back", async () => {
    const scans = storeWith();
    const reading = scans.readPage(pageOf([scanOn(1, { askingPrice: 5_00 })]));
    scans.put(scanOn(1, { askingPrice: 7_00 }));
    await reading;
    expect(scans.list()).toMatchObject([{ askingPrice: 7_00 }]);
});

test("a list leaves a scan its comps while the figures agree", async () => {
    const scans = storeWith(scanOn(1, { comps: ["a sale"] }));
    await scans.readPage(pageOf([scanOn(1)]));
    expect(scans.list()[0].comps).toEqual(["a sale"]);
});

test("comps that no longer fit a scan's figures are dropped", async () => {
    const scans = storeWith(scanOn(1, { status: "pending", comps: [] }));
    await scans.readPage(pageOf([scanOn(1)]));
    expect(scans.list()[0].comps).toBeUndefined();
});

test("a page removes a scan that another phone discarded, but none beyond its span", async () => {
    const scans = storeWith(scanOn(1), scanOn(3));
    await scans.readPage(pageOf([scanOn(4), scanOn(2)], "scan 2"));
    expect(scans.list().map(scan => scan.id)).toEqual([
        "scan 4",
        "scan 2",
        "scan 1",
    ]);
});
