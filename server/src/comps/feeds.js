import { createHash } from "node:crypto";
import { MINUTE_MS } from "../core/clock.js";
import { readSales } from "./salesFile.js";
import { addSales } from "./store.js";

// Time for millions of rows. A feed that only trickles must not hold a worker for good.
const PULL_TIMEOUT_MS = 15 * MINUTE_MS;
const BAD_LINES_LOGGED = 10;
const LINE_ENDS = Buffer.from("\r\n");

/**
 * Adds a feed's sales from `since` on, all or none. Gives `{ added, known, badLines }`,
 * or null if the feed has not changed since it was last read in full.
 */
export async function pullFeed(
    db,
    { url, authorization },
    { today, since, log },
) {
    const urlHash = createHash("sha256").update(url).digest("hex");
    const last = await db.row(
        "select etag, last_modified from comp_feeds where url_hash = $1",
        [urlHash],
    );
    const response = await fetch(url, {
        signal: AbortSignal.timeout(PULL_TIMEOUT_MS),
        headers: {
            // fetch would send "no-cache", which makes some servers ignore the two questions below.
            "cache-control": "max-age=0",
            ...(authorization && { authorization }),
            ...(last?.etag && { "if-none-match": last.etag }),
            ...(last?.lastModified && {
                "if-modified-since": last.lastModified,
            }),
        },
    });
    if (response.status === 304) return null;
    if (response.status !== 200) {
        await response.body?.cancel();
        throw new Error(`It answered ${response.status}.`);
    }

    let badLines = 0;
    const sales = readSales(wholeBodyOf(response), {
        today,
        onBadLine(line, reason) {
            if (++badLines <= BAD_LINES_LOGGED)
                log.warn(`Line ${line}: ${reason}`);
        },
    });
    const counts = await addSales(db, soldSince(since, sales), {
        feedHost: new URL(url).host,
    });

    await db.run(
        `insert into comp_feeds (url_hash, etag, last_modified) values ($1, $2, $3)
         on conflict (url_hash) do update set etag = $2, last_modified = $3`,
        [
            urlHash,
            response.headers.get("etag"),
            response.headers.get("last-modified"),
        ],
    );
    return { ...counts, badLines };
}

/** fetch notices a cut only if the answer has a length or comes in chunks. Any other must end its last line. */
async function* wholeBodyOf({ body, headers }) {
    let lastByte;
    for await (const chunk of body) {
        lastByte = chunk.at(-1);
        yield chunk;
    }
    const hasMarkedEnd =
        headers.has("content-length") || headers.has("transfer-encoding");
    if (!hasMarkedEnd && !LINE_ENDS.includes(lastByte ?? 0))
        throw new Error("It stopped in the middle of a line.");
}

async function* soldSince(date, sales) {
    for await (const sale of sales) {
        if (sale.soldDate >= date) yield sale;
    }
}
