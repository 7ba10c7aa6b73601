import { v4 as newId } from "uuid";
import { createStore } from "zustand";
import { isTransient, retryDelay } from "../../Api/failures";

const ROW_PREFIX = "scans/v1/";

/**
 * Scans that the server has not accepted yet. Each is saved with its photos before it is sent, and
 * leaves only when the server has it or the user discards it. `refusals` holds, by scan id, why the
 * server turned one down; such a scan is not sent again until `retry`.
 */
export function createScanQueue({ storage, photos, upload }) {
    const store = createStore(() => ({
        scans: [],
        refusals: {},
        sendingId: null,
    }));
    let isRunning = false;
    let isSending = false;
    let failures = 0;
    let retryTimer;

    async function load() {
        const keys = (await storage.getAllKeys()).filter(key =>
            key.startsWith(ROW_PREFIX),
        );
        const rows = await Promise.all(keys.map(storage.getItem));
        const scans = rows.map(row => JSON.parse(row));
        store.setState({
            scans: scans.sort((a, b) => a.createdAt.localeCompare(b.createdAt)),
        });
        sendAll();
    }

    async function add({ photoUris = [], title = null, deep, askingPrice }) {
        const photoIds = photoUris.map(() => newId());
        await Promise.all(
            photoIds.map((photoId, index) =>
                photos.keep(photoId, photoUris[index]),
            ),
        );

        const scan = {
            id: newId(),
            createdAt: new Date().toISOString(),
            title,
            deep,
            askingPrice,
            photoIds,
        };
        await storage.setItem(ROW_PREFIX + scan.id, JSON.stringify(scan));
        store.setState(({ scans }) => ({ scans: [...scans, scan] }));
        sendAll();
        return scan.id;
    }

    async function remove({ id, photoIds }) {
        await storage.removeItem(ROW_PREFIX + id);
        store.setState(({ scans }) => ({
            scans: scans.filter(scan => scan.id !== id),
        }));
        await Promise.all(photoIds.map(photoId => photos.remove(photoId)));
    }

    function setRefusal(id, refusal) {
        store.setState(({ refusals }) => ({
            refusals: { ...refusals, [id]: refusal },
        }));
    }

    function sendable() {
        const { scans, refusals } = store.getState();
        return isRunning ? scans.filter(scan => !refusals[scan.id]) : [];
    }

    async function send(scan) {
        store.setState({ sendingId: scan.id });
        try {
            await upload(scan);
            await remove(scan);
        } catch (error) {
            if (!isTransient(error)) setRefusal(scan.id, error);
        }
        store.setState({ sendingId: null });
    }

    async function sendAll() {
        if (isSending) return;
        isSending = true;
        clearTimeout(retryTimer);

        const tried = new Set();
        const next = () => sendable().find(scan => !tried.has(scan));
        for (let scan = next(); scan; scan = next()) {
            tried.add(scan);
            await send(scan);
        }

        isSending = false;
        if (sendable().length > 0)
            retryTimer = setTimeout(sendAll, retryDelay(failures++));
        else failures = 0;
    }

    return {
        store,
        load,
        add,
        remove,
        retry(scan) {
            setRefusal(scan.id, null);
            sendAll();
        },
        resume() {
            isRunning = true;
            sendAll();
        },
        pause() {
            isRunning = false;
            clearTimeout(retryTimer);
        },
    };
}
