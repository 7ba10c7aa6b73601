import { apiClient } from "../support/client.js";
import { startProcess, startProductionApi } from "../support/processes.js";

/** The production API on `server`'s database, until the test ends. */
export async function startApiProcess(t, server) {
    const api = await startProductionApi(server.settings.DATABASE_URL);
    t.after(() => api.signal("SIGKILL"));
    return { ...api, as: user => apiClient(api.url, user.token) };
}

/** A worker on `server`'s database. With `hold`, it stays in mid-scan until `release()`. */
export async function startWorkerProcess(t, server, { hold = false } = {}) {
    const { child, signal, sends, logs } = startProcess(
        new URL("./workerProcess.js", import.meta.url),
        { DATABASE_URL: server.settings.DATABASE_URL },
        hold ? ["--hold"] : [],
    );
    t.after(() => signal("SIGKILL"));
    await sends(/ready/);
    return {
        signal,
        logs,
        startsRecognising: () => sends(/recognising/),
        release: () => child.send("go on"),
    };
}
