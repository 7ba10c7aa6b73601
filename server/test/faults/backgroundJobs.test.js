import assert from "node:assert/strict";
import { test } from "node:test";
import { addJob } from "../../src/core/addJob.js";
import { scan, startScanningServer } from "../support/scans.js";
import { until } from "../support/until.js";

const server = await startScanningServer();

async function twoJobsAreStuck() {
    const { count } = await server.db.row(
        "select count(*) from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return count >= 2;
}

test("a scan does not wait behind slow background jobs", async () => {
    const user = await server.signIn();
    await server.db.transaction(async tx => {
        // Sweeps stall on this table until the transaction ends.
        await tx.run("lock table sign_in_codes");
        for (let count = 0; count < 10; count++)
            await addJob(server.db, "sweep_sign_ins");
        await until(twoJobsAreStuck);

        assert.equal((await scan(user)).status, "done");
    });
});
