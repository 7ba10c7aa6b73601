import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { lockUsers } from "../../src/account/lock.js";
import { deleteUser } from "../../src/account/store.js";
import { LAMP } from "../support/seller.js";
import { startTestServer } from "../support/server.js";
import { until } from "../support/until.js";
import { startApiProcess } from "./processes.js";

const server = await startTestServer();
after(server.stop);

const addItem = user => user.put(`/items/${randomUUID()}`, LAMP);
const setGoal = user => user.put("/goals/2027-01", { profitTarget: 1 });

for (const write of [addItem, setGoal]) {
    test(`${write.name} is told of the sign-out when the account is deleted under it`, async () => {
        const user = await server.signIn();
        let reply;
        await server.db.transaction(async tx => {
            await deleteUser(tx, user.id);
            reply = write(user);
            await until(() =>
                tx.row(
                    "select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))",
                ),
            );
        });
        assert.equal((await reply).body.code, "signed_out");
    });
}

test("writes that wait for one account's lock hold up no other account", async () => {
    const [busy, other] = [await server.signIn(), await server.signIn()];
    const count = 2 * server.db.pool.options.max;
    let waiting;
    const reply = await server.db.transaction(async tx => {
        await lockUsers(tx, [busy.id]);
        waiting = Array.from({ length: count }, () => addItem(busy));
        await until(() =>
            tx.row("select from rate_counters where hits > $1", [count / 2]),
        );
        return addItem(other);
    });
    const replies = [reply, ...(await Promise.all(waiting))];
    assert.deepEqual(
        replies.filter(({ status }) => status !== 200),
        [],
    );
});

const SHORTFALLS = {
    "was never migrated": "drop table migrations",
    "lacks a migration": "delete from migrations where name = '012_books'",
};

for (const [shortfall, statement] of Object.entries(SHORTFALLS)) {
    test(`an API refuses to start on a database that ${shortfall}`, async t => {
        const outdated = await startTestServer();
        t.after(outdated.stop);
        await outdated.db.run(statement);
        await assert.rejects(startApiProcess(t, outdated), /npm run migrate/);
    });
}
