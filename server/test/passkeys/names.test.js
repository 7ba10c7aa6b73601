import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { openDatabase } from "../../src/core/database.js";
import { migrate } from "../../src/core/migrate.js";
import { addNamedPasskey } from "../../src/passkeys/names.js";
import { listPasskeys } from "../../src/passkeys/store.js";
import { createScratchDatabase } from "../support/database.js";
import { startTestServer } from "../support/server.js";

const MIGRATIONS_IN_1_1 = 14;

const server = await startTestServer();
after(() => server.stop());

function createOn(phoneName, user) {
    const credential = { id: randomUUID(), publicKey: "", counter: 0 };
    server.clock.advance(1000);
    return addNamedPasskey(
        server.db,
        user.id,
        credential,
        phoneName,
        server.clock.now(),
    );
}

async function namesOf(user) {
    const { body } = await user.get("/passkeys");
    return body.passkeys.map(passkey => passkey.name);
}

test("passkeys made on the same kind of phone are numbered", async () => {
    const user = await server.signIn();
    for (const phone of ["iPhone", "Pixel 9", "iPhone", "iPhone"])
        await createOn(phone, user);
    assert.deepEqual(await namesOf(user), [
        "iPhone",
        "Pixel 9",
        "iPhone (2)",
        "iPhone (3)",
    ]);
});

test("a passkey from an app that names no phone still has a name", async () => {
    const user = await server.signIn();
    await createOn(undefined, user);
    assert.deepEqual(await namesOf(user), ["Passkey"]);
});

test("a passkey can be renamed", async () => {
    const user = await server.signIn();
    const { id } = await createOn("iPhone", user);
    await user.patch(`/passkeys/${id}`, { name: "Work phone" });
    assert.deepEqual(await namesOf(user), ["Work phone"]);
});

test("a passkey can't take another's name, in any letter case", async () => {
    const user = await server.signIn();
    await createOn("iPhone", user);
    const { id } = await createOn("Pixel 9", user);
    const { status, body } = await user.patch(`/passkeys/${id}`, {
        name: "IPHONE",
    });
    assert.deepEqual([status, body.field], [409, "name"]);
});

test("passkeys stored by 1.1 are numbered from the oldest", async t => {
    const database = await createScratchDatabase(MIGRATIONS_IN_1_1);
    const db = openDatabase(database.url);
    t.after(() => db.close().then(database.drop));
    const user = await db.row(
        "insert into users (email, created_at) values ('early@example.com', now()) returning id",
    );
    await db.run(
        `insert into passkeys (user_id, credential_id, public_key, counter, created_at)
         values ($1, 'newer', '', 0, '2027-01-02'), ($1, 'older', '', 0, '2027-01-01')`,
        [user.id],
    );

    await migrate(database.url);
    const passkeys = await listPasskeys(db, user.id);
    assert.deepEqual(
        passkeys.map(passkey => passkey.name),
        ["Passkey", "Passkey (2)"],
    );
});
