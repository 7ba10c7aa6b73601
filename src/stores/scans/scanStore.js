import { omit } from "@tagworth/rules/lists";
import { createStore } from "zustand/vanilla";
import { keepScans, newestFirst, readKeptScans } from "./keptScans.js";

// If a list's row agrees on these, the comps that the phone holds are still the scan's.
const FIGURES = [
    "status",
    "title",
    "condition",
    "appraisedOn",
    "compCount",
    "compLow",
    "compMedian",
    "compHigh",
];

/** The scans of `byId` that have not been discarded, newest first. */
export const listOf = byId =>
    newestFirst(Object.values(byId).filter(scan => !scan.isDiscarded));

/**
 * The phone's one copy of each scan that the server has accepted. Lists and results both read it.
 * `onEnded` hears when a pending scan has ended, and `onAnswer` gets each scan that comes whole.
 */
export function createScanStore({ storage, onEnded, onAnswer = () => {} }) {
    const store = createStore(() => ({ byId: {}, hasList: false }));
    // Counts answers, so that a read which set out before a change cannot bring the old value back.
    let clock = 0;
    const changedAt = new Map();
    const isChangedSince = (id, askedAt) => changedAt.get(id) > askedAt;

    function update(scans, { goneIds = [], ...state } = {}) {
        const before = store.getState();
        const byId = omit(before.byId, goneIds);
        for (const scan of scans) byId[scan.id] = scan;
        store.setState({ byId, ...state });

        const hasEnded = ({ id, status }) =>
            before.byId[id]?.status === "pending" && status !== "pending";
        if (scans.some(hasEnded)) onEnded();
        if (!store.getState().hasList) return;

        const unkept = before.hasList ? scans : Object.values(byId);
        // The server has them all, so a failed write loses nothing.
        keepScans(storage, unkept, goneIds).catch(() => {});
    }

    function put(scan) {
        changedAt.set(scan.id, ++clock);
        onAnswer(scan);
        update([scan]);
    }

    function withHeldComps(listed) {
        const held = store.getState().byId[listed.id];
        const isSame = FIGURES.every(name => held?.[name] === listed[name]);
        return isSame ? { ...held, ...listed } : listed;
    }

    return {
        store,
        put,

        /** `neededIds` are scans to keep however old they are. */
        async load(neededIds = []) {
            const kept = await readKeptScans(storage, neededIds);
            if (!kept) return;
            const keptById = Object.fromEntries(
                kept.map(scan => [scan.id, scan]),
            );
            store.setState(({ byId }) => ({
                byId: { ...keptById, ...byId },
                hasList: true,
            }));
        },

        /** It stays for the screen that is sliding away, but leaves every list. */
        markDiscarded(id) {
            const scan = store.getState().byId[id];
            if (scan) put({ ...scan, isDiscarded: true });
        },

        /** Takes the scan that `read()` gives. */
        async readOne(read) {
            const askedAt = clock;
            const scan = await read();
            if (!isChangedSince(scan.id, askedAt)) put(scan);
        },

        /** Takes the page that `read()` gives, which follows the scan `beforeId`. Gives its `next`. */
        async readPage(read, { beforeId, isSearch = false } = {}) {
            const askedAt = clock;
            const { scans, next } = await read();
            const { byId } = store.getState();

            // A scan that the page's span covers but its list lacks was discarded on another phone.
            const isInSpan = ({ createdAt }) =>
                !isSearch &&
                (!beforeId || createdAt < byId[beforeId]?.createdAt) &&
                (!next || createdAt > scans.at(-1).createdAt);
            const isCurrent = ({ id }) => !isChangedSince(id, askedAt);
            const goneIds = listOf(byId)
                .filter(isInSpan)
                .filter(isCurrent)
                .map(({ id }) => id)
                .filter(id => !scans.some(scan => scan.id === id));

            update(scans.filter(isCurrent).map(withHeldComps), {
                goneIds,
                hasList: true,
            });
            return next;
        },
    };
}
