import assert from "node:assert/strict";
import { test } from "node:test";
import { startScanningServer } from "../support/scans.js";
import { until } from "../support/until.js";
import { busyAccount, MARK } from "./requests.js";

const server = await startScanningServer();

/** The tables, the job queue's too, that have one of these texts in any column. */
async function tablesMentioning(...texts) {
    const tables = await server.db.rows(
        "select relid::regclass::text as name from pg_stat_user_tables order by 1",
    );
    const found = [];
    for (const { name } of tables) {
        const patterns = texts.map(text => `%${text}%`);
        if (
            await server.db.row(
                `select 1 from ${name} whole where whole::text ilike any($1)`,
                [patterns],
            )
        )
            found.push(name);
    }
    return found;
}

test("deleting an account leaves nothing of it in any table", async () => {
    const { user, ids } = await busyAccount(server);
    await server.visitor.post("/auth/code/request", { email: user.email });
    await until(
        async () =>
            !(await tablesMentioning(user.id)).some(name =>
                name.startsWith("graphile_worker"),
            ),
    );

    assert.equal((await user.delete("/account")).status, 204);
    assert.deepEqual(
        await tablesMentioning(
            user.id,
            user.email,
            MARK,
            ...Object.values(ids),
        ),
        [],
    );
});

test("the account in these tests has a row in every table of user data", async () => {
    const { user } = await busyAccount(server);
    const filled = await tablesMentioning(user.id);
    const withUsers = await server.db.rows(
        `select table_name from information_schema.columns join pg_stat_user_tables on relname = table_name
         where table_schema = 'public' and column_name = 'user_id'`,
    );
    assert.deepEqual(
        withUsers.filter(({ tableName }) => !filled.includes(tableName)),
        [],
    );
});

test("deleting an account ends its sessions on other phones", async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn({ email: phone.email });
    await phone.delete("/account");
    assert.equal((await tablet.get("/account")).status, 401);
});
