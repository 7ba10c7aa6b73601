import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";

/** A feed on a local server that lasts as long as the test. */
export async function serveFeed(t, answer) {
    const feedServer = createServer(answer).listen(0, "127.0.0.1");
    await once(feedServer, "listening");
    t.after(() => feedServer.close().closeAllConnections());
    return {
        url: `http://127.0.0.1:${feedServer.address().port}/${randomUUID()}.csv`,
    };
}
