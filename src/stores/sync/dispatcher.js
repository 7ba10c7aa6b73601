import { isRefusal } from "../../Api/failures.js";
import { nextBatch } from "./exchange.js";
import { createLane } from "./lane.js";

/**
 * @typedef {object} Sender How one type of outbox entry reaches the server.
 * @property {"edits"|"lookups"|"scans"|"photos"} lane
 * @property {(entry: object, outbox: object) => Promise} send
 * @property {boolean} [followsRestore] An entry of its type is queued when the server may have been restored from a backup.
 * @property {(entry: object, outbox: object) => Promise} [onSent] By default the entry is removed.
 * @property {(entry: object, error: Error, outbox: object) => Promise} [onRefused] By default the entry stays, with its `refusal`.
 */

export const keepWithRefusal = (
    { id },
    { status, code, message, body },
    outbox,
) => outbox.update(id, { refusal: { status, code, message, body } });

/**
 * Empties the outbox under one rule: an entry waits and is tried again until the API itself accepts
 * or refuses it. Edits go in order. Lookups, scans and photos have a lane each, so that no upload
 * holds back an edit or a barcode, and no item's photo holds back a verdict.
 */
export function createDispatcher({
    outbox,
    senders,
    exchange,
    whenOpen,
    isRunning,
    isOnline,
    isHeld,
    store,
}) {
    const laneOf = ({ type }) =>
        type === "edit" ? "edits" : senders[type].lane;
    const waitingIn = lane =>
        outbox
            .list()
            .filter(
                entry =>
                    laneOf(entry) === lane && !entry.refusal && !isHeld(entry),
            );

    async function send(entry) {
        const {
            onSent = () => outbox.remove([entry]),
            onRefused = keepWithRefusal,
        } = senders[entry.type];
        try {
            await senders[entry.type].send(entry, outbox);
        } catch (error) {
            if (!isRefusal(error)) throw error;
            return onRefused(entry, error, outbox);
        }
        await onSent(entry, outbox);
    }

    async function sendEdits() {
        let hasReadFeed = false;
        while (isRunning()) {
            const entries = waitingIn("edits");
            if (entries.length === 0 && hasReadFeed) break;
            // Only the feed tells of a restore, and a change to a scan must not overtake the scan's return.
            if (hasReadFeed && entries[0].type !== "edit")
                await send(entries[0]);
            else hasReadFeed = await exchange(nextBatch(entries));
        }
        // The server may have turned out to lack some scans and photos.
        lanes.scans.run();
        lanes.photos.run();
    }

    /** Without a signal none is tried. One that fails does not keep the next from its turn. */
    async function sendUploads(lane) {
        const triedIds = new Set();
        const next = () =>
            isRunning() &&
            isOnline() &&
            waitingIn(lane).find(({ id }) => !triedIds.has(id));
        let failure = null;
        for (let entry = next(); entry; entry = next()) {
            triedIds.add(entry.id);
            try {
                await send(entry);
            } catch (error) {
                failure = error;
                store.setState(({ failedIds }) => ({
                    failedIds: new Set(failedIds).add(entry.id),
                }));
            }
        }
        if (failure) throw failure;
    }

    const laneFor = (pass, onResult = () => {}) =>
        createLane({ pass: () => whenOpen().then(pass), isRunning, onResult });
    const lanes = {
        edits: laneFor(sendEdits, syncError => store.setState({ syncError })),
        lookups: laneFor(() => sendUploads("lookups")),
        scans: laneFor(() => sendUploads("scans")),
        photos: laneFor(() => sendUploads("photos")),
    };

    return {
        /** Starts every lane, and ends when the edits have had their turn. A failure shows in `syncError`. */
        sync() {
            lanes.lookups.run();
            lanes.scans.run();
            lanes.photos.run();
            return lanes.edits.run();
        },
        /** Ends when an entry of this type has had its turn. */
        sendType: type => lanes[laneOf({ type })].run(),
        cancelRetries: () =>
            Object.values(lanes).forEach(lane => lane.cancelRetry()),
    };
}
