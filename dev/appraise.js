// Runs a scan's own recognition and lookup without an account, and prints a JSON line an item.
// Everything else goes to stderr.
import { Console } from "node:console";
import { createReadStream } from "node:fs";
import { readFile } from "node:fs/promises";
import { dirname, resolve } from "node:path";
import { dateIn } from "@tagworth/rules/dates";
import { CURRENCIES } from "@tagworth/rules/money";
import { CONDITIONS } from "@tagworth/rules/scans";
import { systemClock } from "../server/src/core/clock.js";
import { openDatabase } from "../server/src/core/database.js";
import { readRecords } from "../server/src/csv/records.js";
import { NOTHING_SEEN } from "../server/src/recognition/answer.js";
import { loadRecogniser } from "../server/src/recognition/recogniser.js";
import { appraise } from "../server/src/scans/appraise.js";
import { prepareDatabase } from "./api/database.js";
import { devSettings } from "./api/settings.js";

const FIELDS = [
    "title",
    "suggestedTitle",
    "category",
    "barcode",
    "kind",
    "candidates",
    "compCount",
    "compLow",
    "compMedian",
    "compHigh",
    "confidence",
    "match",
    "saleCount",
    "doubt",
    "nextPhoto",
];
const UNREADABLE = {
    ...NOTHING_SEEN,
    compCount: 0,
    saleCount: 0,
    choices: [],
    confidence: "low",
};

if (process.argv.length !== 3) {
    console.error(
        "Usage: npm run appraise -- FILE\nFILE is a photo, or a CSV with currency and either title or photo, and optionally condition (used, new or any).",
    );
    process.exit(1);
}

// npm runs scripts in the project's root, and keeps the caller's folder in INIT_CWD.
const file = resolve(process.env.INIT_CWD ?? ".", process.argv[2]);
const log = new Console(process.stderr);
await prepareDatabase(devSettings.DATABASE_URL);
const db = openDatabase(devSettings.DATABASE_URL, log);
let recogniser;

try {
    for await (const row of rowsOf(file))
        console.log(JSON.stringify(await answerFor(row)));
} catch (error) {
    console.error(error.message);
    process.exitCode = 1;
} finally {
    await recogniser?.close();
    await db.close();
}

function rowsOf(path) {
    if (!/\.(csv|tsv|txt)$/i.test(path))
        return [{ record: { photo: path, currency: "USD" } }];
    return readRecords(createReadStream(path), {
        required: ["currency"],
        optional: ["title", "photo", "condition"],
    });
}

// A bad row still gets its line, so that answers line up with rows.
async function answerFor({ line, record, problem }) {
    // A file of titles needs no models.
    if (record.photo) recogniser ??= await openRecogniser();

    const start = performance.now();
    const result = await appraiseRecord(record, problem).catch(error => {
        console.error(line ? `Line ${line}: ${error.message}` : error.message);
        process.exitCode = 1;
        return UNREADABLE;
    });
    return {
        ...Object.fromEntries(
            FIELDS.map(field => [field, result[field] ?? null]),
        ),
        choices: result.choices.map(choice => choice.title),
        ms: Number((performance.now() - start).toFixed(1)),
    };
}

async function appraiseRecord(record, problem) {
    const { title, photo, currency } = record;
    const condition = record.condition?.toLowerCase() || "any";
    if (problem) throw new Error(problem);
    if (!title && !photo) throw new Error("Give a title or a photo.");
    if (!CURRENCIES[currency.toUpperCase()])
        throw new Error(
            `"${currency}" is not a currency that Tagworth supports.`,
        );
    if (!CONDITIONS.includes(condition))
        throw new Error(
            `The condition must be used, new or any, not "${record.condition}".`,
        );

    return appraise(
        { db, recogniser },
        {
            title,
            photos: title
                ? []
                : [await readFile(resolve(dirname(file), photo))],
            currency: currency.toUpperCase(),
            condition,
            today: dateIn("UTC", systemClock.now()),
        },
    );
}

async function openRecogniser() {
    const opened = await loadRecogniser({ db, log, settings: devSettings });
    // No worker may have run since the last import.
    let total = 0;
    let tried;
    while ((tried = await opened.indexPictures(systemClock.now())) > 0) {
        total += tried;
        log.info(`Indexing the sales' pictures: ${total} so far`);
    }
    return opened;
}
