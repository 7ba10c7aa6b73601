import { groupBy } from "@tagworth/rules/lists";
import { kindNamed, KINDS } from "@tagworth/rules/records/kinds";
import { compact } from "@tagworth/rules/records/values";
import { createCollection } from "./collection.js";
import { entriesFor } from "./edits.js";
import { lostPhotoRequests } from "./photos.js";
import { lostRecords } from "./restore.js";
import {
    FEED_KEY,
    inChunks,
    readRows,
    recordPrefix,
    recordRow,
    removeRows,
    writeRows,
} from "./rows.js";

const UNREAD_FEED = {
    cursor: null,
    clockOffset: 0,
    hasFinishedFirstSync: false,
};

/**
 * The phone's copy of the account's records. Every change reaches storage before memory, in an
 * order that a crash can cut anywhere: at worst an edit is sent again or a page is read again, and
 * both are harmless. A "change" is the feed's `{kind, record}`.
 */
export function createReplica({
    storage,
    outbox,
    newId,
    now,
    onChange,
    typesAfterRestore,
}) {
    const collections = Object.fromEntries(
        KINDS.map(kind => [kind.name, createCollection(kind)]),
    );
    let feed = UNREAD_FEED;

    /** Works out again what the user sees of each `{kind, recordId}`. */
    function layEditsOver(targets) {
        const keyOf = ({ kind, recordId }) => `${kind}/${recordId}`;
        const waiting = groupBy(outbox.list(), keyOf);
        for (const target of targets)
            collections[target.kind]?.layOver(
                target.recordId,
                waiting.get(keyOf(target)),
            );
    }

    /** A kind from a newer server is stored all the same, for when the app has been updated. */
    function confirm(changes) {
        for (const { kind, record } of changes)
            collections[kind]?.confirm(record);
        layEditsOver(
            changes.map(({ kind, record }) => ({ kind, recordId: record.id })),
        );
    }

    function publish(progress) {
        const lists = KINDS.map(({ name }) => [name, collections[name].list()]);
        onChange({
            records: Object.fromEntries(lists),
            hasFirstKinds: feed.cursor !== null,
            hasFinishedFirstSync: feed.hasFinishedFirstSync,
            ...progress,
        });
    }

    async function loadKinds(allKeys, kinds) {
        for (const { name } of kinds) {
            const records = await readRows(
                storage,
                allKeys,
                recordPrefix(name),
            );
            confirm(records.map(record => ({ kind: name, record })));
        }
        layEditsOver(outbox.list());
    }

    const restoreEntry = ({ kind, record }) => ({
        type: "edit",
        id: newId(),
        kind,
        action: "restore",
        recordId: record.id,
        updatedAt: record.updatedAt,
        copy: compact(kindNamed(kind), record),
    });

    async function takePage({ changes, cursor, more, now: serverNow }) {
        // Another phone has given a restored server a record that this one knows was deleted.
        const deletedAgain = changes.flatMap(({ kind, record }) => {
            const held = collections[kind]?.confirmed.get(record.id);
            return held?.deletedAt && !record.deletedAt
                ? [restoreEntry({ kind, record: held })]
                : [];
        });
        if (deletedAgain.length > 0) await outbox.addFirst(deletedAgain);

        const isFirstPage = feed.cursor === null;
        const nextFeed = {
            cursor,
            clockOffset: Date.parse(serverNow) - now(),
            hasFinishedFirstSync: feed.hasFinishedFirstSync || !more,
        };
        for (const rows of inChunks([
            ...changes.map(recordRow),
            [FEED_KEY, nextFeed],
        ]))
            await writeRows(storage, rows);
        feed = nextFeed;
        confirm(changes);
        if (!more) await checkSentPhotos();
        if (isFirstPage || !more) publish();
    }

    /** Queues the photos that the server has lost. Old files stay while a waiting edit may need them. */
    async function checkSentPhotos() {
        const { sentPhotos } = outbox;
        const requests = [];
        for (const notice of collections.notices.list())
            requests.push(
                ...(await lostPhotoRequests(notice, collections, sentPhotos)),
            );

        if (requests.length > 0) await queue(requests);
        if (!outbox.list().some(entry => entry.recordId))
            await sentPhotos.removeOld();
    }

    /** @param {import("./edits.js").Request[]} requests */
    function queue(requests) {
        const entries = entriesFor(requests, {
            shownOf: kind => collections[kind.name].shown,
            newId,
            serverNow: now() + feed.clockOffset,
        });
        return withEntries(entries, outbox.add);
    }

    async function withEntries(entries, changeOutbox) {
        await changeOutbox(entries);
        layEditsOver(entries);
        publish();
    }

    return {
        cursor: () => feed.cursor,
        takePage,
        queue,

        /** `initial` stands in for records that have not been downloaded yet. */
        async load(allKeys, initial) {
            feed = JSON.parse(await storage.getItem(FEED_KEY)) ?? UNREAD_FEED;
            confirm(initial);
            await loadKinds(
                allKeys,
                KINDS.filter(kind => kind.loadsFirst),
            );
            publish({ isOpen: true, hasFinishedFirstSync: false });
            await loadKinds(
                allKeys,
                KINDS.filter(kind => !kind.loadsFirst),
            );
            publish();
        },

        /** Drops edits that the feed now includes, or that the server has refused. */
        drop: entries => withEntries(entries, outbox.remove),

        /**
         * Takes the whole feed of a server that may have been restored from a backup. What only
         * this phone still has is queued ahead of its waiting edits, which rest on it.
         */
        async startOver(wholeFeed) {
            const { missing, outdated } = lostRecords(
                collections,
                wholeFeed.changes,
            );
            // A change can rest on a missing record, as a second sale does on its return.
            await outbox.addFirst([
                ...[...missing, ...outdated].map(restoreEntry),
                ...typesAfterRestore.map(type => ({ type, id: newId() })),
            ]);
            await removeRows(
                storage,
                missing.map(
                    ({ kind, record }) => recordPrefix(kind) + record.id,
                ),
            );
            for (const { kind, record } of missing)
                collections[kind].confirmed.delete(record.id);
            await takePage(wholeFeed);
        },
    };
}
