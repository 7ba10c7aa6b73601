import { open } from "node:fs/promises";
import { dirname, resolve } from "node:path";
import { dateIn } from "@tagworth/rules/dates";
import { countText } from "@tagworth/rules/text";
import { readSales } from "../src/comps/salesFile.js";
import { addSales } from "../src/comps/store.js";
import { systemClock } from "../src/core/clock.js";
import { openDatabase } from "../src/core/database.js";
import { isMigrated } from "../src/core/migrate.js";
import { databaseSettings } from "../src/settings.js";
import { settingsOrExit } from "./settingsOrExit.js";

const PROGRESS_EVERY = 25_000;

if (process.argv.length !== 3) {
    console.error("Usage: npm run comps:import -- FILE");
    process.exit(1);
}

// npm runs scripts in the project's root, and keeps the caller's folder in INIT_CWD.
const file = resolve(process.env.INIT_CWD ?? ".", process.argv[2]);
const db = openDatabase(settingsOrExit(databaseSettings).DATABASE_URL);
let badLines = 0;

try {
    if (!(await isMigrated(db)))
        throw new Error("Run `npm run migrate` first.");
    const handle = await open(file);
    const sales = readSales(handle.createReadStream(), {
        today: dateIn("UTC", systemClock.now()),
        photoFolder: dirname(file),
        onBadLine(line, reason) {
            badLines++;
            console.error(`Line ${line}: ${reason}`);
        },
    });
    const { added, known } = await addSales(db, withProgress(sales));
    console.log(
        `Added ${countText(added, "sale")}, already had ${known.toLocaleString("en-US")}, skipped ${countText(badLines, "bad line")}.`,
    );
    if (badLines > 0 && added + known === 0) process.exitCode = 1;
} catch (error) {
    console.error(`Nothing was imported. ${error.message || error.code}`);
    process.exitCode = 1;
} finally {
    await db.close();
}

async function* withProgress(sales) {
    let count = 0;
    for await (const sale of sales) {
        yield sale;
        if (++count % PROGRESS_EVERY === 0)
            console.log(`Read ${countText(count, "sale")}…`);
    }
    console.log(`Saving ${countText(count, "sale")}…`);
}
