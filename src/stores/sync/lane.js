import { retryDelay } from "../../Api/failures.js";

/** Runs `pass` one at a time, and again after a growing wait for as long as it fails. */
export function createLane({ pass, isRunning, onResult }) {
    let isPassWaiting = false;
    let lastPass = Promise.resolve();
    let failures = 0;
    let retryTimer;

    async function runPass() {
        isPassWaiting = false;
        clearTimeout(retryTimer);
        if (!isRunning()) return;
        try {
            await pass();
            failures = 0;
            onResult(null);
        } catch (error) {
            onResult(error);
            if (isRunning())
                retryTimer = setTimeout(run, retryDelay(failures++));
        }
    }

    /** Ends after a pass that began after the call. It never rejects. */
    function run() {
        if (!isPassWaiting) lastPass = lastPass.then(runPass);
        isPassWaiting = true;
        return lastPass;
    }

    return { run, cancelRetry: () => clearTimeout(retryTimer) };
}
