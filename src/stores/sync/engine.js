// Nothing in this folder imports React Native, so that tests and benchmarks run it in Node.
import { SETTINGS, settingsOf } from "@tagworth/rules/account";
import { KINDS } from "@tagworth/rules/records/kinds";
import { createStore } from "zustand/vanilla";
import { sendSync } from "../../Api/sync.js";
import { createDispatcher } from "./dispatcher.js";
import { createExchange } from "./exchange.js";
import { createOutbox } from "./outbox.js";
import { photoSender, photosOfDeleted, withPhotosApart } from "./photos.js";
import { createReplica } from "./replica.js";
import { once, takingTurns } from "./turns.js";
import { upgradeStorage } from "./upgrade.js";

const UNOPENED = {
    records: Object.fromEntries(KINDS.map(kind => [kind.name, []])),
    waiting: [],
    // The uploads that have failed since the app opened.
    failedIds: new Set(),
    syncError: null,
    storageError: null,
    // Whether the settings, the platforms and the outbox have been read from storage.
    isOpen: false,
    hasFirstKinds: false,
    // Totals made before the first download has ended would be too low.
    hasFinishedFirstSync: false,
};

/**
 * One account's records and outbox on one phone. An action ends once it is in storage, and throws
 * if it is invalid or cannot be stored. Sending happens afterwards.
 *
 * @param {{account: object, api: object, storage: object, photos: object}} scope
 * @param {{senders?: Object<string, import("./dispatcher.js").Sender>, newId: Function, isOnline?: Function, now?: Function}} options
 */
export function createSyncEngine(
    scope,
    { senders = {}, newId, isOnline = () => true, now = Date.now },
) {
    const { account, storage, photos } = scope;
    const store = createStore(() => UNOPENED);
    let isStarted = false;
    const isRunning = () => isStarted;
    // Only in memory, so that closing the app ends every hold.
    const holdIds = new Set();

    const outbox = createOutbox({
        storage,
        photos,
        onChange: waiting => store.setState({ waiting }),
    });
    const { load, ...replicaSteps } = createReplica({
        storage,
        outbox,
        newId,
        now,
        onChange: store.setState,
        typesAfterRestore: Object.keys(senders).filter(
            type => senders[type].followsRestore,
        ),
    });

    const whenOpen = once(async () => {
        const allKeys = await upgradeStorage(storage, account);
        await outbox.load(allKeys);
        return allKeys;
    });
    const initial = [{ kind: SETTINGS.name, record: settingsOf(account) }];
    const whenLoaded = once(async () => load(await whenOpen(), initial));
    const replica = takingTurns(replicaSteps, whenLoaded);

    const dispatcher = createDispatcher({
        outbox,
        senders: {
            ...senders,
            photo: photoSender({
                scope,
                replica,
                sendEdits: () => dispatcher.sendType("edit"),
            }),
        },
        exchange: createExchange({
            sendSync: body => sendSync(scope, body),
            replica,
            isRunning,
        }),
        whenOpen,
        isRunning,
        isOnline,
        isHeld: entry => holdIds.has(entry.holdId),
        store,
    });

    /** @param {import("./edits.js").Request[]} requests */
    async function save(requests) {
        await replica.queue(await withPhotosApart(requests, photos));
        await startSending(requests);
    }

    async function startSending(requests) {
        const orphans = photosOfDeleted(requests, outbox.list());
        if (orphans.length > 0) await replica.drop(orphans);
        dispatcher.sync();
    }

    return {
        store,
        save,
        sync: dispatcher.sync,

        /** Like `save`, but if the server refuses one edit, none is applied. */
        async saveTogether(requests) {
            const groupId = newId();
            await save(requests.map(request => ({ ...request, groupId })));
        },

        /**
         * Deletes records on the phone, but tells the server only on `release()`. Until then
         * `takeBack()` undoes it, which nothing can afterwards: a deleted record stays deleted.
         */
        async holdDeletes(kind, ids) {
            const requests = ids.map(recordId => ({
                kind,
                action: "delete",
                recordId,
            }));
            const holdId = newId();
            holdIds.add(holdId);
            await replica.queue(
                requests.map(request => ({ ...request, holdId })),
            );
            return {
                async release() {
                    if (holdIds.delete(holdId)) await startSending(requests);
                },
                async takeBack() {
                    await replica.drop(
                        outbox.list().filter(entry => entry.holdId === holdId),
                    );
                    holdIds.delete(holdId);
                },
            };
        },

        /** Gives the record's id. Adding the same id again does nothing. */
        async add(kind, { id = newId(), ...fields }) {
            await save([{ kind, action: "add", recordId: id, fields }]);
            return id;
        },

        change: (kind, recordId, fields, seen) =>
            save([{ kind, action: "change", recordId, fields, seen }]),

        remove: (kind, recordId) =>
            save([{ kind, action: "delete", recordId }]),

        /** Queues an entry for one of `senders`, and gives its id. */
        async enqueue(entry) {
            const id = newId();
            await whenOpen();
            await outbox.add([{ ...entry, id }]);
            dispatcher.sendType(entry.type);
            return id;
        },

        dequeue: outbox.remove,

        /** Sends a refused entry again. */
        async retry({ id, type }) {
            await outbox.update(id, { refusal: null });
            await dispatcher.sendType(type);
        },

        start() {
            isStarted = true;
            whenLoaded().catch(storageError =>
                store.setState({ storageError }),
            );
            return dispatcher.sync();
        },

        stop() {
            isStarted = false;
            dispatcher.cancelRetries();
        },
    };
}
