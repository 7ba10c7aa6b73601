// An answer reads all of an account's records. For a large account that would hold up every other
// request, so it is worked out on another thread.
import { Piscina } from "piscina";
import { countRows } from "../account/rowLimits.js";
import { MINUTE_MS } from "../core/clock.js";
import { openDatabase } from "../core/database.js";
import { readSummary } from "./summary.js";

const RULE_ANSWERER = new URL("./answerer.js", import.meta.url).href;
// About 30 ms of work.
const MOST_RECORDS_IN_PLACE = 3000;
// With two, the largest account's question leaves a thread for another's.
const THREADS = 2;

async function answerFrom(db, { answererUrl, user, today, question, context }) {
    const { answer } = await import(answererUrl);
    return answer({
        question,
        context,
        summary: await readSummary(db, user, today),
    });
}

export async function answerOnThread({ databaseUrl, ...asked }) {
    const db = openDatabase(databaseUrl);
    try {
        return await answerFrom(db, asked);
    } finally {
        await db.close();
    }
}

/** `ask({user, today, question, context})` promises what the answerer gives. */
export function startAsking({ db, settings, answererUrl = RULE_ANSWERER }) {
    const threads = new Piscina({
        filename: import.meta.url,
        name: answerOnThread.name,
        minThreads: 0,
        maxThreads: THREADS,
        idleTimeout: 5 * MINUTE_MS,
    });

    return {
        async ask(asked) {
            const count = table => countRows(db, asked.user.id, table);
            const records =
                (await count("items")) +
                (await count("expenses")) +
                (await count("returns"));
            return records <= MOST_RECORDS_IN_PLACE
                ? answerFrom(db, { ...asked, answererUrl })
                : threads.run({
                      ...asked,
                      answererUrl,
                      databaseUrl: settings.DATABASE_URL,
                  });
        },
        close: () => threads.close(),
    };
}
