import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { after, test } from "node:test";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { creditsOf } from "../support/usage.js";
import { startAppleShop } from "./appleShop.js";

const SCRIPT = fileURLToPath(
    new URL("../../bin/grantCredits.js", import.meta.url),
);

const { server, pack, send } = await startAppleShop();
after(() => server.stop());

const grant = (...args) =>
    promisify(execFile)(process.execPath, [SCRIPT, ...args], {
        env: { DATABASE_URL: server.settings.DATABASE_URL },
    });

test("granted credits add to those that were bought", async () => {
    const user = await server.signIn();
    await send(user, pack(user));
    const { stdout } = await grant(user.email, "100");

    assert.equal(stdout, `${user.email} now has 110 credits.\n`);
    assert.equal(await creditsOf(user), 110);
});

test("the address may be in any letter case", async () => {
    const user = await server.signIn();
    await grant(user.email.toUpperCase(), "5");
    assert.equal(await creditsOf(user), 5);
});

test("a negative count takes granted credits back", async () => {
    const user = await server.signIn();
    await grant(user.email, "100");
    await grant(user.email, "-90");
    assert.equal(await creditsOf(user), 10);
});

test("bought credits can't be taken back", async () => {
    const user = await server.signIn();
    await send(user, pack(user));
    await assert.rejects(grant(user.email, "-1"), /has been granted 0 credits/);
});

test("an address with no account is refused", async () => {
    await assert.rejects(
        grant("nobody@example.com", "5"),
        /No account has the address nobody@example.com/,
    );
});

for (const count of ["0", "1.5", "10000", "ten"]) {
    test(`a count of ${count} is refused`, async () => {
        const user = await server.signIn();
        await assert.rejects(grant(user.email, count), /Usage:/);
    });
}
