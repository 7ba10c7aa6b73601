import { dateIn } from "@tagworth/rules/dates";
import { accountsDue, recordSnapshots, timeZonesInUse } from "./store.js";

// Three queries serve a whole batch, and its items still fit in memory if every account is large.
const ACCOUNTS_PER_BATCH = 50;
const BEFORE_EVERY_ID = "00000000-0000-0000-0000-000000000000";

export function snapshotJobs({ db, clock }) {
    async function run() {
        const now = clock.now();
        const zones = await timeZonesInUse(db);
        const todays = Object.fromEntries(
            zones.map(zone => [zone, dateIn(zone, now)]),
        );
        const batchAfter = id =>
            accountsDue(db, todays, id, ACCOUNTS_PER_BATCH);

        let accounts = await batchAfter(BEFORE_EVERY_ID);
        while (accounts.length > 0) {
            await recordSnapshots(db, accounts);
            accounts = await batchAfter(accounts.at(-1).id);
        }
    }

    // Some account's day ends every hour, and the last run of a day leaves its closing value.
    return [{ name: "write_snapshots", schedule: "55 * * * *", run }];
}
