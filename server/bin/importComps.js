import { open } from "node:fs/promises";
import { dirname, resolve } from "node:path";
import { parseArgs } from "node:util";
import { dateIn } from "@tagworth/rules/dates";
import { countText } from "@tagworth/rules/text";
import { systemClock } from "../src/core/clock.js";
import { layoutSchema } from "../src/marketData/files/layout.js";
import { readSales } from "../src/marketData/files/salesFile.js";
import { addSales } from "../src/marketData/store.js";
import { runCommand } from "./runCommand.js";
import { exitWith } from "./settingsOrExit.js";

const USAGE = `Usage: npm run comps:import -- FILE [options]
  --column NAME=HEADING   The file's heading for a column, such as sold_price="Final bid". Repeat it for each
  --platform NAME         The platform of sales that state none
  --currency CODE         The currency of sales that state none
  --date-language TAG     The language of the dates, such as de or en-GB
  --accept                Don't hold the load, however odd it looks`;
const PROGRESS_EVERY = 25_000;

const { file, layout, isAccepted } = argumentsOrExit();
await runCommand(importFile, "Nothing was imported. ");

async function importFile(db) {
    let badLines = 0;
    const handle = await open(file);
    const sales = readSales(handle.createReadStream(), {
        layout,
        today: dateIn("UTC", systemClock.now()),
        photoFolder: dirname(file),
        onBadLine(line, reason) {
            badLines++;
            console.error(`Line ${line}: ${reason}`);
        },
    });
    const { id, added, replaced, known, holdReason } = await addSales(
        db,
        withProgress(sales),
        { source: file, isAccepted },
    );

    if (holdReason) {
        console.error(`Load ${id} is held, so no scan sees it. ${holdReason}`);
        console.error(`If it is right, run: npm run comps:accept -- ${id}`);
    } else {
        const number = count => count.toLocaleString("en-US");
        console.log(
            `Added ${countText(added, "sale")}, already had ${number(known)}, skipped ${countText(badLines, "bad line")}.`,
        );
        if (replaced > 0)
            console.log(`Replaced ${countText(replaced, "sale")}.`);
        if (id) console.log(`To undo it, run: npm run comps:withdraw -- ${id}`);
    }
    if (holdReason || (badLines > 0 && !id)) process.exitCode = 1;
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

function argumentsOrExit() {
    try {
        const { values, positionals } = parseArgs({
            allowPositionals: true,
            options: {
                column: { type: "string", multiple: true, default: [] },
                platform: { type: "string" },
                currency: { type: "string" },
                "date-language": { type: "string" },
                accept: { type: "boolean" },
            },
        });
        if (positionals.length !== 1) throw new Error("Name one file.");
        return {
            // npm runs scripts in the project's root, and keeps the caller's folder in INIT_CWD.
            file: resolve(process.env.INIT_CWD ?? ".", positionals[0]),
            isAccepted: values.accept,
            layout: layoutSchema.validateSync({
                columns: Object.fromEntries(values.column.map(nameAndHeading)),
                platform: values.platform,
                currency: values.currency,
                dateLanguage: values["date-language"],
            }),
        };
    } catch (error) {
        return exitWith(`${error.message}\n${USAGE}`);
    }
}

function nameAndHeading(option) {
    const match = /^([^=]+)=(.+)$/.exec(option);
    if (!match) throw new Error(`Write --column ${option} as NAME=HEADING.`);
    return match.slice(1);
}
