import assert from "node:assert/strict";
import { after, test } from "node:test";
import { settleScan } from "../../src/scans/settle.js";
import { sendScan } from "../support/scans.js";
import { startTestServer } from "../support/server.js";
import { usageOf } from "../support/usage.js";

const server = await startTestServer();
after(server.stop);

const LATE_ON_JANUARY_31_IN_SYDNEY = "2027-01-31T12:55:00Z";
const EARLY_ON_FEBRUARY_1_IN_SYDNEY = "2027-01-31T13:05:00Z";

async function sydneyUserWithJanuaryUsedUp() {
    server.clock.set(LATE_ON_JANUARY_31_IN_SYDNEY);
    const user = await server.signIn({ timeZone: "Australia/Sydney" });
    for (let count = 0; count < 3; count++) await sendScan(user);
    return user;
}

test("a refusal says when the free scans return", async () => {
    const { body } = await sendScan(await sydneyUserWithJanuaryUsedUp());
    assert.equal(body.resetsOn, "2027-02-01");
    assert.match(body.message, /Feb 1/);
});

test("free scans return at midnight in the account's time zone", async () => {
    const user = await sydneyUserWithJanuaryUsedUp();
    server.clock.set(EARLY_ON_FEBRUARY_1_IN_SYDNEY);
    assert.equal((await usageOf(user)).freeLeft, 3);
});

test("changing time zone never grants a month's free scans twice", async () => {
    const user = await sydneyUserWithJanuaryUsedUp();
    server.clock.set(EARLY_ON_FEBRUARY_1_IN_SYDNEY);
    for (let count = 0; count < 3; count++) await sendScan(user);

    for (const timeZone of ["Pacific/Honolulu", "Australia/Sydney"]) {
        await user.patch("/account", { timeZone });
        assert.equal((await sendScan(user)).status, 402, timeZone);
    }
});

test("a scan that fails in the next month adds nothing to that month", async () => {
    const user = await sydneyUserWithJanuaryUsedUp();
    const [january] = (await user.get("/scans")).body.scans;
    server.clock.set(EARLY_ON_FEBRUARY_1_IN_SYDNEY);
    await sendScan(user);
    await settleScan(
        server.db,
        { ...january, userId: user.id },
        { failure: "error" },
    );

    assert.equal((await usageOf(user)).freeLeft, 2);
});
