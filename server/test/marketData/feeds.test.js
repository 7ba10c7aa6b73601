import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { DAY_MS } from "../../src/core/clock.js";
import { startTestServer } from "../support/server.js";
import { HEADER, daysAgo, emptyStore, storedSales } from "../comps/helpers.js";
import { serveFeed } from "./feedServer.js";

const server = await startTestServer();
after(server.stop);
beforeEach(() => {
    server.clock.set(new Date());
    return emptyStore(server.db);
});

const line = (title, age = 1) => `${title},25,USD,${daysAgo(age)},Poshmark`;
const csvOf = (...lines) => `${[HEADER, ...lines].join("\n")}\n`;
const storedTitles = async () =>
    (await storedSales(server.db)).map(sale => sale.title);

const serveCsv = (t, csv) =>
    serveFeed(t, (request, response) => response.end(csv));

function pull(...feeds) {
    server.settings.COMPS_FEEDS = feeds;
    return server.runJob("pull_feeds");
}

test("a feed is pulled with its authorization header", async t => {
    const feed = await serveFeed(t, ({ headers }, response) => {
        response
            .writeHead(headers.authorization === "Bearer key" ? 200 : 401)
            .end(csvOf(line("Atlas")));
    });

    await pull({ ...feed, authorization: "Bearer key" });

    assert.deepEqual(await storedTitles(), ["Atlas"]);
});

test("a feed that repeats earlier sales adds only the new ones", async t => {
    const answers = [csvOf(line("Atlas")), csvOf(line("Banjo"), line("Atlas"))];
    const feed = await serveFeed(t, (request, response) =>
        response.end(answers.shift()),
    );

    await pull(feed);
    await pull(feed);

    assert.deepEqual(await storedTitles(), ["Atlas", "Banjo"]);
});

test("two pulls at once add each sale once", async t => {
    const feed = await serveCsv(t, csvOf(line("Atlas"), line("Banjo")));

    await Promise.all([pull(feed), pull(feed)]);

    assert.deepEqual(await storedTitles(), ["Atlas", "Banjo"]);
});

for (const [header, question, version] of [
    ["etag", "if-none-match", '"v1"'],
    ["last-modified", "if-modified-since", "Tue, 31 Mar 2026 08:00:00 GMT"],
]) {
    test(`a feed whose ${header} is unchanged is not downloaded again`, async t => {
        const statuses = [];
        const feed = await serveFeed(t, ({ headers }, response) => {
            const isFresh =
                headers[question] === version &&
                headers["cache-control"] !== "no-cache";
            statuses.push(isFresh ? 304 : 200);
            response
                .writeHead(statuses.at(-1), { [header]: version })
                .end(csvOf(line("Atlas")));
        });

        await pull(feed);
        await pull(feed);

        assert.deepEqual(statuses, [200, 304]);
    });
}

for (const [what, fail] of [
    ["hangs up", response => response.destroy()],
    [
        "answers 503",
        response => response.writeHead(503).end(csvOf(line("Banjo"))),
    ],
    ["serves a web page", response => response.end("<html>Sign in</html>")],
]) {
    test(`a feed that ${what} does not stop the next one`, async t => {
        const broken = await serveFeed(t, (request, response) =>
            fail(response),
        );

        await pull(broken, await serveCsv(t, csvOf(line("Atlas"))));

        assert.deepEqual(await storedTitles(), ["Atlas"]);
    });
}

test("a feed is read in the layout that its setting describes", async t => {
    const feed = await serveCsv(
        t,
        `name,sold_price,sold_date\nAtlas,25,${daysAgo(1)}\n`,
    );

    await pull({
        ...feed,
        columns: { title: "name" },
        platform: "eBay",
        currency: "USD",
    });

    assert.deepEqual(await storedTitles(), ["Atlas"]);
});

test("health counts the loads that are held", async t => {
    await pull(
        await serveCsv(t, csvOf(line("Atlas globe"), line("Atlas globe"))),
    );
    await pull(
        await serveCsv(t, csvOf(line("Atlas globe").replace(",25,", ",2500,"))),
    );

    assert.equal((await server.visitor.get("/health")).body.heldLoads, 1);
});

test("a feed's photo may be an address but not a path on our server", async t => {
    const address = "https://pictures.example/atlas.jpg";
    const feed = await serveCsv(
        t,
        `${HEADER},photo\n${line("Atlas")},${address}\n${line("Banjo")},/srv/banjo.jpg\n`,
    );

    await pull(feed);

    assert.deepEqual(
        await server.db.rows("select source, feed_host from comp_pictures"),
        [{ source: address, feedHost: new URL(feed.url).host }],
    );
});

test("a feed's sales that are too old to use are left out", async t => {
    await pull(
        await serveCsv(t, csvOf(line("Atlas", 180), line("Banjo", 200))),
    );

    assert.deepEqual(await storedTitles(), ["Atlas"]);
});

test("pruning deletes the sales that no scan can reach, with their titles and terms", async t => {
    await pull(
        await serveCsv(
            t,
            csvOf(line("Red atlas", 170), line("Red banjo", 175)),
        ),
    );

    server.clock.advance(10 * DAY_MS);
    await server.runJob("prune_sales");

    assert.deepEqual(await storedTitles(), ["Red atlas"]);
    assert.deepEqual(
        await server.db.rows(
            "select term, product_count from comp_terms where term in ('red', 'banjo')",
        ),
        [{ term: "red", productCount: 1 }],
    );
});

test("health gives the newest sale's date", async t => {
    assert.equal(
        (await server.visitor.get("/health")).body.newestSaleDate,
        null,
    );

    await pull(await serveCsv(t, csvOf(line("Atlas", 2), line("Banjo", 9))));

    assert.equal(
        (await server.visitor.get("/health")).body.newestSaleDate,
        daysAgo(2),
    );
});
