// Lists, withdraws and accepts loads of market data.
import {
    acceptLoad,
    listLoads,
    withdrawLoad,
} from "../src/marketData/store.js";
import { runCommand } from "./runCommand.js";
import { exitWith } from "./settingsOrExit.js";

const [action, number] = process.argv.slice(2);
if (action !== "list" && !/^\d{1,9}$/.test(number))
    exitWith(
        `Usage: npm run comps:${action} -- LOAD\n\`npm run comps:loads\` lists the loads.`,
    );
await runCommand({ list, withdraw, accept }[action]);

async function list(db) {
    const loads = await listLoads(db);
    if (loads.length === 0) return console.log("Nothing has been loaded.");

    const rowOf = load => ({
        "loaded (UTC)": load.loadedAt.toISOString().slice(0, 16),
        source: load.source,
        status: load.status,
        added: load.addedCount,
        replaced: load.replacedCount,
    });
    console.table(
        Object.fromEntries(loads.map(load => [load.id, rowOf(load)])),
    );
    for (const load of loads.filter(({ status }) => status === "held"))
        console.log(`Load ${load.id} is held. ${load.holdReason}`);
}

async function withdraw(db) {
    const others = await withdrawLoad(db, number);
    console.log(`Load ${number} is withdrawn.`);
    if (others.length > 0)
        console.log(
            `Some of its sales remain, as these loads gave them: ${others.join(", ")}.`,
        );
}

async function accept(db) {
    await acceptLoad(db, number);
    console.log(`Load ${number} is live.`);
}
