import { v4 as newId } from "uuid";
import { createStore } from "zustand";
import { retryDelay } from "../../Api/failures";

/**
 * Entries that are saved on the phone first and then given to `send`, oldest first, until it
 * succeeds. `errors` holds each one's last failure by id. An entry whose failure `needsUser`
 * waits for `retry`.
 */
export function createOutbox({
    storage,
    rowPrefix,
    send,
    onRemoved,
    needsUser,
}) {
    const store = createStore(() => ({ entries: [], errors: {} }));
    let isPaused = true;
    let isSending = false;
    let failedRounds = 0;
    let retryTimer;

    async function load() {
        const keys = await storage.getAllKeys();
        const rows = await storage.getMany(
            keys.filter(key => key.startsWith(rowPrefix)),
        );
        store.setState({
            entries: Object.values(rows)
                .map(row => JSON.parse(row))
                .sort((a, b) => a.createdAt.localeCompare(b.createdAt)),
        });
        sendAll();
    }

    async function add(fields) {
        const entry = {
            ...fields,
            id: newId(),
            createdAt: new Date().toISOString(),
        };
        await storage.setItem(rowPrefix + entry.id, JSON.stringify(entry));
        store.setState(({ entries }) => ({ entries: [...entries, entry] }));
        sendAll();
        return entry.id;
    }

    async function remove(entry) {
        store.setState(({ entries }) => ({
            entries: entries.filter(({ id }) => id !== entry.id),
        }));
        await storage.removeItem(rowPrefix + entry.id);
        await onRemoved?.(entry);
    }

    function setError({ id }, error) {
        store.setState(({ errors }) => ({
            errors: { ...errors, [id]: error },
        }));
    }

    function sendable() {
        const { entries, errors } = store.getState();
        return isPaused
            ? []
            : entries.filter(({ id }) => !needsUser?.(errors[id]));
    }

    async function sendAll() {
        if (isSending) return;
        isSending = true;
        clearTimeout(retryTimer);

        const tried = new Set();
        const next = () => sendable().find(entry => !tried.has(entry));
        for (let entry = next(); entry; entry = next()) {
            tried.add(entry);
            try {
                await send(entry);
                await remove(entry);
            } catch (error) {
                setError(entry, error);
            }
        }

        isSending = false;
        if (sendable().length > 0)
            retryTimer = setTimeout(sendAll, retryDelay(failedRounds++));
        else failedRounds = 0;
    }

    return {
        store,
        load,
        add,
        remove,
        retry(entry) {
            setError(entry, null);
            sendAll();
        },
        resume() {
            isPaused = false;
            sendAll();
        },
        pause() {
            isPaused = true;
            clearTimeout(retryTimer);
        },
    };
}
