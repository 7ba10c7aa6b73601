// Scans, and changes to scans, that wait in the outbox. They show at once, with or without a signal.
import { chargeFor } from "@tagworth/rules/allowance";
import { scanFigures, withCompChanged } from "@tagworth/rules/compFigures";
import { useEffect, useMemo } from "react";
import { v4 as newId } from "uuid";
import { useShallow } from "zustand/react/shallow";
import { useIsOnline } from "../../Api/connection";
import { isOutOfScans } from "../../Api/failures";
import { useUsage } from "../../Api/usage";
import {
    useAccountScope,
    useScanStore,
    useSync,
    useToast,
} from "../../Config/contexts";
import { FULL_PHOTO, SCAN_PHOTO } from "../../Config/photos";
import { useSyncState } from "../records";

const entriesOfType = (state, ...types) =>
    state.waiting.filter(entry => types.includes(entry.type));

export const useWaiting = type =>
    useSyncState(useShallow(state => entriesOfType(state, type)));

export const useDiscards = () =>
    useSyncState(
        useShallow(state =>
            entriesOfType(state, "scanDiscard", "lookupDiscard"),
        ),
    );

const uploadsIn = state => entriesOfType(state, "scan", "lookup");

/** The scans that are still on the phone, newest first. */
export function useQueuedScans() {
    const isOnline = useIsOnline();
    const failedIds = useSyncState(state => state.failedIds);
    const entries = useSyncState(useShallow(uploadsIn));
    return useMemo(
        () =>
            entries
                .map(scan => ({
                    ...scan,
                    status: "queued",
                    isOnItsWay:
                        isOnline && !scan.refusal && !failedIds.has(scan.id),
                }))
                .reverse(),
        [entries, isOnline, failedIds],
    );
}

export function useScanQueue() {
    const { photos } = useAccountScope();
    const { heldPhotos } = useScanStore();
    const { enqueue, retry } = useSync();
    const isOnline = useIsOnline();

    async function keepPhoto(uri, deep) {
        const photoId = newId();
        await photos.keep(photoId, uri, deep ? FULL_PHOTO : SCAN_PHOTO);
        return photoId;
    }

    return {
        retry,
        /**
         * Saves a scan of `photoUris`, a `title` or a `barcode`, and gives its id. A barcode does not
         * wait for `takingPhoto`, the promise of its photo's uri.
         */
        async add({
            photoUris = [],
            title = null,
            barcode = null,
            takingPhoto,
            deep = false,
            askingPrice = null,
            isOwned = false,
        }) {
            const id = await enqueue({
                type: photoUris.length > 0 ? "scan" : "lookup",
                title,
                barcode,
                deep,
                askingPrice,
                isOwned,
                photoIds: await Promise.all(
                    photoUris.map(uri => keepPhoto(uri, deep)),
                ),
                createdAt: new Date().toISOString(),
                // Noted now, to spare the upload a second write before it starts.
                mayHaveArrived: isOnline,
            });
            if (takingPhoto) heldPhotos.hold(id, takingPhoto);
            return id;
        },
    };
}

/** A scan that met an empty quota goes as soon as something can pay for it. */
export function useRetryWhenPaidFor() {
    const { store, retry } = useSync();
    const { data: usage } = useUsage();
    useEffect(() => {
        if (!usage) return;
        uploadsIn(store.getState())
            .filter(scan => isOutOfScans(scan.refusal))
            .filter(scan => !chargeFor(usage, scan.deep).refusal)
            .forEach(retry);
    }, [store, retry, usage]);
}

/** Gives a function that discards a scan, wherever it has got to. */
export function useDiscardScan(scanId) {
    const { store, enqueue, dequeue } = useSync();
    const toast = useToast();

    async function discard() {
        const waiting = store
            .getState()
            .waiting.filter(entry => [entry.id, entry.scanId].includes(scanId));
        const upload = waiting.find(entry => entry.id === scanId);
        // After a lost reply the server has a scan that the phone still takes for unsent.
        if (!upload || upload.mayHaveArrived)
            await enqueue({
                type:
                    upload?.type === "lookup" ? "lookupDiscard" : "scanDiscard",
                scanId,
            });
        await dequeue(waiting);
    }
    return () =>
        discard().catch(() => toast("The scan couldn't be discarded."));
}

export function useScanEdits(scan) {
    const { store, enqueue, dequeue } = useSync();
    const toast = useToast();

    /** An edit replaces earlier ones of the same thing, so that no retry brings back an old value. */
    async function replace(edit) {
        await enqueue(edit);
        const alike = entriesOfType(store.getState(), "scanEdit").filter(
            other => subjectOf(other) === subjectOf(edit),
        );
        await dequeue(alike.slice(0, -1));
    }
    const add = edit =>
        replace({ type: "scanEdit", scanId: scan.id, ...edit }).catch(() =>
            toast("Your change couldn't be saved on this phone."),
        );

    return {
        setAskingPrice: askingPrice => add({ changes: { askingPrice } }),
        setPlatform: platformId => add({ changes: { platformId } }),
        setPostage: postage => add({ changes: { postage } }),
        setOwned: isOwned => add({ changes: { isOwned } }),
        /** `changes` is `{ leftOut }` or `{ markedSame }`. */
        markSale(compId, changes) {
            const comps = withCompChanged(scan.comps, compId, changes);
            const figures = scanFigures({ ...scan, comps });
            return add({ compId, changes, figures });
        },
    };
}

function subjectOf({ scanId, compId, changes }) {
    return [scanId, compId, ...Object.keys(changes)].join();
}

/** The scan as it will be once the server has its edits. */
export function withEdits(scan, edits) {
    return edits.filter(edit => edit.scanId === scan.id).reduce(withEdit, scan);
}

function withEdit(scan, { compId, changes, figures }) {
    if (!compId) return { ...scan, ...changes };
    // A scan from a list has no comps to work its figures out from, so the edit brings them.
    if (!scan.comps) return { ...scan, ...figures };
    return { ...scan, comps: withCompChanged(scan.comps, compId, changes) };
}
