import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** Serves `files` by name as a model hub does, ranges included. A test may replace `respond`. */
export async function startHub(t, files) {
    const respond = t.mock.fn((request, response) => {
        const bytes = files[request.url.slice(1)];
        if (!bytes) return response.writeHead(404).end();
        const [start] = request.headers.range.match(/\d+/);
        response.writeHead(206).end(bytes.subarray(Number(start)));
    });
    const server = createServer(respond).listen(0, "127.0.0.1");
    await once(server, "listening");
    t.after(() => server.close().closeAllConnections());
    return { url: `http://127.0.0.1:${server.address().port}`, respond };
}

export async function scratchFolder(t) {
    const folder = await mkdtemp(join(tmpdir(), "tagworth-"));
    t.after(() => rm(folder, { recursive: true }));
    return folder;
}

/** A log that keeps its `lines`. */
export function recordingLog() {
    const lines = [];
    const record = line => lines.push(line);
    return { lines, info: record, warn: record, error: record };
}
