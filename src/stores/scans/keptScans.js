// The scans that the phone can show with no signal. Each has a row of its own, without its comps.
import { FAIR_USE_SCANS } from "@tagworth/rules/allowance";
import { omit, rising } from "@tagworth/rules/lists";
import { readRows, removeRows, writeRows } from "../sync/rows.js";

const SCAN_PREFIX = "scans/v2/";
// It tells an account that has no scans from a phone that has yet to ask.
const HAS_LIST_KEY = "hasScanList/v2";

export const newestFirst = scans =>
    scans.sort((a, b) => rising(b.createdAt, a.createdAt));

export const scanRows = scans => [
    [HAS_LIST_KEY, true],
    ...scans.map(scan => [SCAN_PREFIX + scan.id, omit(scan, ["comps"])]),
];

export async function keepScans(storage, scans, goneIds) {
    await writeRows(storage, scanRows(scans));
    await removeRows(
        storage,
        goneIds.map(id => SCAN_PREFIX + id),
    );
}

/** Gives a busy month's scans and those of `neededIds`, and forgets the rest. Null if no list was ever kept. */
export async function readKeptScans(storage, neededIds) {
    const keys = await storage.getAllKeys();
    if (!keys.includes(HAS_LIST_KEY)) return null;

    const scans = newestFirst(await readRows(storage, keys, SCAN_PREFIX));
    const oldIds = scans
        .slice(FAIR_USE_SCANS)
        .map(({ id }) => id)
        .filter(id => !neededIds.includes(id));
    await removeRows(
        storage,
        oldIds.map(id => SCAN_PREFIX + id),
    );
    return scans.filter(({ id }) => !oldIds.includes(id));
}
