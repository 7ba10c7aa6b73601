import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { test } from "node:test";
import { loadPicture } from "../../src/recognition/pictures/source.js";

const sendPicture = (_, response) => response.end("picture");

async function serve(t, respond = sendPicture) {
    const handler = t.mock.fn(respond);
    const server = createServer(handler).listen(0, "127.0.0.1");
    await once(server, "listening");
    t.after(() => server.close().closeAllConnections());
    const { port } = server.address();
    return { port, host: `127.0.0.1:${port}`, requests: handler.mock };
}

const redirectTo = location => (request, response) =>
    request.url === "/moved"
        ? sendPicture(request, response)
        : response.writeHead(302, { location }).end();

const ownPicture = feed => ({
    source: `http://${feed.host}/1.jpg`,
    feedHost: feed.host,
});

test("a feed's picture is fetched from its own host, though that is private", async t => {
    assert.equal(
        String(await loadPicture(ownPicture(await serve(t)))),
        "picture",
    );
});

test("a redirect within the feed's host is followed", async t => {
    const feed = await serve(t, redirectTo("/moved"));
    assert.equal(String(await loadPicture(ownPicture(feed))), "picture");
});

for (const name of ["127.0.0.1", "localhost", "[::ffff:127.0.0.1]"]) {
    test(`a feed can't reach another private server as ${name}`, async t => {
        const [feed, other] = [await serve(t), await serve(t)];
        await assert.rejects(
            loadPicture({
                source: `http://${name}:${other.port}/`,
                feedHost: feed.host,
            }),
            /not allowed/,
        );
        assert.equal(other.requests.callCount(), 0);
    });
}

test("a feed can't redirect to another private server", async t => {
    const other = await serve(t);
    const feed = await serve(t, redirectTo(`http://${other.host}/`));
    await assert.rejects(loadPicture(ownPicture(feed)), /not allowed/);
    assert.equal(other.requests.callCount(), 0);
});

test("an imported file can't name a private server", async t => {
    const { host } = await serve(t);
    await assert.rejects(
        loadPicture({ source: `http://${host}/`, feedHost: null }),
        /not allowed/,
    );
});

test("a feed can't name a file on the server", async t => {
    const feed = await serve(t);
    await assert.rejects(
        loadPicture({ source: import.meta.filename, feedHost: feed.host }),
        /Invalid URL/,
    );
});

test("a picture over the size limit is refused", async t => {
    const feed = await serve(t, (_, response) =>
        response.end(Buffer.alloc(2000)),
    );
    await assert.rejects(
        loadPicture(ownPicture(feed), { maxBytes: 1000 }),
        /1000 exceeded/,
    );
});

test("a picture that never ends is given up on", async t => {
    const feed = await serve(t, (_, response) => response.write("pic"));
    await assert.rejects(loadPicture(ownPicture(feed), { timeoutMs: 100 }), {
        code: "ERR_CANCELED",
    });
});

test("a loop of redirects is given up on", async t => {
    const feed = await serve(t, redirectTo("/again"));
    await assert.rejects(
        loadPicture(ownPicture(feed)),
        /redirects too many times/,
    );
});
