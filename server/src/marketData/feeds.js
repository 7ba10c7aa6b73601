import { createHash } from "node:crypto";
import axios from "axios";
import { MINUTE_MS } from "../core/clock.js";
import { readSales } from "./files/salesFile.js";
import { addSales } from "./store.js";

// Time for millions of rows. A feed that only trickles must not hold a worker for good.
const PULL_TIMEOUT_MS = 15 * MINUTE_MS;
const BAD_LINES_LOGGED = 10;

/**
 * Loads a feed's sales from `since` on, all or none. Gives the LoadResult and a count of `badLines`,
 * or null if the feed has not changed since it was last read in full.
 */
export async function pullFeed(
    db,
    { url, authorization, ...layout },
    { today, since, log },
) {
    // A feed is read anew once the operator describes it differently.
    const key = createHash("sha256")
        .update(JSON.stringify([url, layout]))
        .digest("hex");
    const last = await db.row(
        "select etag, last_modified from comp_feeds where url_hash = $1",
        [key],
    );
    const { status, headers, data } = await axios.get(url, {
        signal: AbortSignal.timeout(PULL_TIMEOUT_MS),
        headers: {
            authorization,
            "accept-encoding": "gzip",
            "if-none-match": last?.etag,
            "if-modified-since": last?.lastModified,
        },
        responseType: "stream",
        // HTTP clients forgive a gzip body that is cut short, and readSales does not.
        decompress: false,
        proxy: false,
        validateStatus: null,
    });
    if (status !== 200) {
        data.destroy();
        if (status === 304) return null;
        throw new Error(`It answered ${status}.`);
    }

    let badLines = 0;
    const sales = readSales(data, {
        layout,
        today,
        needsLastLineBreak: !isFramed(headers),
        onBadLine(line, reason) {
            if (++badLines <= BAD_LINES_LOGGED)
                log.warn(`Line ${line}: ${reason}`);
        },
    });
    const load = await addSales(db, soldSince(since, sales), {
        source: new URL(url).host,
        isFeed: true,
    });

    const { etag, lastModified } = versionOfWhole(headers);
    await db.run(
        `insert into comp_feeds (url_hash, etag, last_modified) values ($1, $2, $3)
         on conflict (url_hash) do update set etag = $2, last_modified = $3`,
        [key, etag, lastModified],
    );
    return { ...load, badLines };
}

/** HTTP shows a cut only if the answer has a length or comes in chunks. */
function isFramed(headers) {
    return (
        Boolean(headers["content-length"]) ||
        /chunked$/i.test(headers["transfer-encoding"])
    );
}

/** What the next pull may be skipped by. A cut answer must never stand for the whole one. */
function versionOfWhole(headers) {
    if (!isFramed(headers)) return {};
    const { etag, date, "last-modified": lastModified } = headers;
    // A file that is still being written can grow within the same second.
    const mayStillGrow = Date.parse(lastModified) >= Date.parse(date);
    return mayStillGrow ? {} : { etag, lastModified };
}

async function* soldSince(date, sales) {
    for await (const sale of sales) {
        if (sale.soldDate >= date) yield sale;
    }
}
