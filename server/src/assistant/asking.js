// An answer reads all of an account's records. For a large account that would hold up every other
// request, so it is worked out on another thread.
import { Piscina } from "piscina";
import { MINUTE_MS } from "../core/clock.js";
import { openDatabase } from "../core/database.js";
import { sizeAndVersion } from "./store.js";
import { readSummary } from "./summary.js";

const RULE_ANSWERER = new URL("./answerer.js", import.meta.url).href;
// About 30 ms of work.
const MOST_RECORDS_IN_PLACE = 3000;
// With two, the largest account's question leaves a thread for another's.
const THREADS = 2;

async function answerFrom(summary, { answererUrl, question, context }) {
    const { answer } = await import(answererUrl);
    return answer({ question, context, summary });
}

// Reading is most of the work, so each thread keeps its last summary for the next question.
let kept = null;

export async function answerOnThread(asked) {
    const { databaseUrl, user, version, today } = asked;
    // Every change to an account's records or settings raises its revision.
    const key = `${user.id} ${user.lastRevision} ${version} ${today}`;
    if (kept?.key !== key) {
        // Two large summaries need not be in memory at once.
        kept = null;
        const db = openDatabase(databaseUrl);
        const summary = await readSummary(db, user, today).finally(db.close);
        kept = { key, summary };
    }
    return answerFrom(kept.summary, asked);
}

/** `ask({user, today, question, context})` promises what the answerer gives. */
export function startAsking({ db, settings, answererUrl = RULE_ANSWERER }) {
    const databaseUrl = settings.DATABASE_URL;
    const threads = new Piscina({
        filename: import.meta.url,
        name: answerOnThread.name,
        minThreads: 0,
        maxThreads: THREADS,
        idleTimeout: 5 * MINUTE_MS,
        // Reading a summary makes many objects at once. More room for them means fewer collections.
        resourceLimits: { maxYoungGenerationSizeMb: 192 },
    });

    return {
        async ask({ user, today, question, context }) {
            const asked = { answererUrl, user, today, question, context };
            const { records, version } = await sizeAndVersion(db, user.id);
            if (records <= MOST_RECORDS_IN_PLACE)
                return answerFrom(await readSummary(db, user, today), asked);
            return threads.run({ ...asked, version, databaseUrl });
        },
        close: () => threads.close(),
    };
}
