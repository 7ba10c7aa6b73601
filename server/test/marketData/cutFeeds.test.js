import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { gzipSync } from "node:zlib";
import { startTestServer } from "../support/server.js";
import { HEADER, daysAgo, emptyStore, storedSales } from "../comps/helpers.js";
import { serveFeed } from "./feedServer.js";

const server = await startTestServer();
after(server.stop);
beforeEach(() => emptyStore(server.db));

const line = (title, price = 25) =>
    `${title},${price},USD,${daysAgo(1)},Poshmark,id of ${title}`;
const csvOf = (...lines) => `${[`${HEADER},sale_id`, ...lines].join("\n")}\n`;
const stored = async field =>
    (await storedSales(server.db)).map(sale => sale[field]);

const FIRST_LINE = csvOf(line("Atlas"));
const WHOLE = csvOf(line("Atlas"), line("Banjo"));

function pull(feed) {
    server.settings.COMPS_FEEDS = [feed];
    return server.runJob("pull_feeds");
}

async function pullInTurn(t, ...bodies) {
    const feed = await serveFeed(t, (request, response) =>
        response.end(bodies.shift()),
    );
    while (bodies.length > 0) await pull(feed);
}

/** First answers with these headers and body. Then it is whole, unless asked whether it has changed. */
function serveCutOnce(t, headerLines, body) {
    let isCut = true;
    return serveFeed(t, ({ headers, socket }, response) => {
        const head = ["HTTP/1.1 200 OK", "connection: close", ...headerLines];
        const asks = headers["if-none-match"] || headers["if-modified-since"];
        if (isCut) socket.end(`${head.join("\r\n")}\r\n\r\n${body}`);
        else response.writeHead(asks ? 304 : 200).end(WHOLE);
        isCut = false;
    });
}

const ETAG = 'etag: "v1"';
const NOON = "Tue, 31 Mar 2026 12:00:00 GMT";

const CUTS_THAT_SHOW = {
    "short of its stated length": [
        [ETAG, `content-length: ${WHOLE.length}`],
        FIRST_LINE,
    ],
    "before its last chunk": [
        [ETAG, "transfer-encoding: chunked"],
        `${FIRST_LINE.length.toString(16)}\r\n${FIRST_LINE}\r\n`,
    ],
    "in a line, with no stated length": [[ETAG], WHOLE.slice(0, -3)],
    "in a line, with a transfer encoding that has no chunks": [
        [ETAG, "transfer-encoding: identity"],
        WHOLE.slice(0, -3),
    ],
    "between the lines of a quoted cell": [[ETAG], `${FIRST_LINE}"Banjo\n`],
};
const HIDDEN_CUTS = {
    "between two lines, with no stated length": [[ETAG], FIRST_LINE],
    "in the second that its file was being written": [
        [
            `last-modified: ${NOON}`,
            `date: ${NOON}`,
            `content-length: ${FIRST_LINE.length}`,
        ],
        FIRST_LINE,
    ],
};

for (const [where, answer] of Object.entries(CUTS_THAT_SHOW)) {
    test(`a feed cut ${where} adds nothing`, async t => {
        await pull(await serveCutOnce(t, ...answer));

        assert.deepEqual(await stored("title"), []);
    });
}

for (const [where, answer] of Object.entries({
    ...CUTS_THAT_SHOW,
    ...HIDDEN_CUTS,
})) {
    test(`a feed cut ${where} is read whole the next time`, async t => {
        const feed = await serveCutOnce(t, ...answer);

        await pull(feed);
        await pull(feed);

        assert.deepEqual(await stored("title"), ["Atlas", "Banjo"]);
    });
}

test("a gzipped feed that is cut short adds nothing until it comes whole", async t => {
    const answers = [gzipSync(WHOLE).subarray(0, -12), gzipSync(WHOLE)];
    const feed = await serveFeed(t, (request, response) =>
        response
            .writeHead(200, { "content-encoding": "gzip" })
            .end(answers.shift()),
    );

    await pull(feed);
    assert.deepEqual(await stored("title"), []);

    await pull(feed);
    assert.deepEqual(await stored("title"), ["Atlas", "Banjo"]);
});

test("a feed cut between two lines takes no sale away", async t => {
    await pullInTurn(t, WHOLE, FIRST_LINE);

    assert.deepEqual(await stored("title"), ["Atlas", "Banjo"]);
});

const [SLIP, CORRECTION] = [line("Atlas", 52), line("Atlas", 25)];

test("a feed cut before a sale's correction does not undo it", async t => {
    await pullInTurn(t, csvOf(SLIP, CORRECTION), csvOf(SLIP));

    assert.deepEqual(await stored("soldPrice"), [25_00]);
});

test("a later line can still take a correction back", async t => {
    await pullInTurn(t, csvOf(SLIP, CORRECTION), csvOf(SLIP, CORRECTION, SLIP));

    assert.deepEqual(await stored("soldPrice"), [52_00]);
});

test("a feed that goes on past a line it has taken out is not cut", async t => {
    await pullInTurn(t, csvOf(SLIP, CORRECTION), csvOf(SLIP, line("Banjo", 9)));

    assert.deepEqual(await stored("soldPrice"), [52_00, 9_00]);
});

test("the first lines of a held feed stay held, however often they come", async t => {
    const inCents = [..."ABCDEF"].map(letter => line(`Atlas ${letter}`, 0.25));
    const cut = csvOf(inCents[0]);

    await pullInTurn(t, csvOf(line("Atlas A")), csvOf(...inCents), cut, cut);

    assert.deepEqual(await stored("soldPrice"), [25_00]);
});
