import { isRejection, retryDelay } from "../../../Api/failures.js";
import { isPhotoEdit } from "./edits.js";

/**
 * Sends the ledger's edits one at a time, oldest first, then reads the server's change feed.
 * Photos go last, since a signal too weak for them can still carry a sale.
 * Only one request is ever out, so no answer can be older than the one before it.
 */
export function createSyncer({ ledger, api, now, onChange }) {
    let isRunning = false;
    let isPassWaiting = false;
    let lastPass = Promise.resolve();
    let failures = 0;
    let retryTimer;

    async function send(edit) {
        let item;
        try {
            item = await api.sendEdit(edit);
        } catch (error) {
            if (!isRejection(error)) throw error;
            if (isRunning) await ledger.reject(edit, error.message);
            return;
        }
        if (isRunning) await ledger.accept(edit, item);
    }

    async function push() {
        while (isRunning) {
            const edits = await ledger.waitingEdits();
            const next = edits.find(edit => !isPhotoEdit(edit));
            if (!next) return;
            await send(next);
        }
    }

    /** Gives way to an edit made meanwhile, which has asked for a pass of its own. */
    async function pushPhotos() {
        while (isRunning) {
            const edits = await ledger.waitingEdits();
            if (edits.length === 0 || !edits.every(isPhotoEdit)) return;
            await send(edits[0]);
        }
    }

    async function pull() {
        while (isRunning) {
            const page = await api.readChanges(await ledger.cursor());
            if (isRunning)
                await ledger.takePage(page, Date.parse(page.now) - now());
            if (!page.more) return;
        }
    }

    async function runPass() {
        isPassWaiting = false;
        clearTimeout(retryTimer);
        try {
            // An edit that cannot be sent yet must not keep other phones' changes out.
            await push().finally(pull);
            await pushPhotos();
            failures = 0;
            onChange({ syncError: null });
        } catch (error) {
            onChange({ syncError: error });
            if (isRunning)
                retryTimer = setTimeout(sync, retryDelay(failures++));
        }
    }

    /** Ends after a pass that began after the call. A failure shows in `syncError`. */
    function sync() {
        if (!isPassWaiting) lastPass = lastPass.then(runPass);
        isPassWaiting = true;
        return lastPass;
    }

    return {
        sync,
        start() {
            isRunning = true;
            return sync();
        },
        /** An answer that comes later is ignored, since sign-out may have wiped the storage. */
        stop() {
            isRunning = false;
            clearTimeout(retryTimer);
        },
    };
}
