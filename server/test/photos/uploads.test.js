import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { after, test } from "node:test";
import { inAccountsTurn, REQUESTS_AT_ONCE } from "../../src/photos/images.js";
import { closedGate } from "../support/gate.js";
import { formOf, plainImage } from "../support/photos.js";
import { startTestServer } from "../support/server.js";
import { until } from "../support/until.js";

const server = await startTestServer();
after(server.stop);

const jpeg = await plainImage(80, 60).jpeg().toBuffer();

const upload = (user, photo = jpeg) =>
    user.put(`/photos/${randomUUID()}`, formOf([photo]));

/** Takes all the account's turns, and gives a function that frees them. */
function holdTurns(user) {
    const { opened, open } = closedGate();
    for (let count = 0; count < REQUESTS_AT_ONCE; count++)
        inAccountsTurn(user.id, () => opened);
    return open;
}

async function requestsCounted() {
    const { count } = await server.db.row(
        "select coalesce(sum(hits), 0) as count from rate_counters",
    );
    return count;
}

/** Starts as many uploads as the account has turns, and loses the signal in the middle of each. */
async function abandonUploads({ token }) {
    const expected = (await requestsCounted()) + REQUESTS_AT_ONCE;
    const uploads = Array.from({ length: REQUESTS_AT_ONCE }, () =>
        request(`${server.url}/photos/${randomUUID()}`, {
            method: "PUT",
            headers: {
                authorization: `Bearer ${token}`,
                "content-type": "multipart/form-data; boundary=edge",
            },
        }),
    );
    for (const started of uploads)
        started.write(
            '--edge\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nthe start of',
        );
    await until(async () => (await requestsCounted()) >= expected);
    await Promise.all(uploads.map(started => once(started.destroy(), "error")));
    // By the time that the server answers this, it has seen them close.
    await server.visitor.get("/health");
}

test("an account's further uploads wait their turn, and another's do not", async () => {
    const [busy, bystander] = [await server.signIn(), await server.signIn()];
    const freeTurns = holdTurns(busy);
    const answered = [];

    const waiting = upload(busy).then(() => answered.push("busy"));
    for (let count = 0; count < 2; count++)
        await upload(bystander).then(() => answered.push("bystander"));
    freeTurns();
    await waiting;

    assert.deepEqual(answered, ["bystander", "bystander", "busy"]);
});

test(
    "an upload abandoned in its turn gives the turn back",
    { timeout: 30_000 },
    async () => {
        const user = await server.signIn();
        await abandonUploads(user);
        assert.equal((await upload(user)).status, 200);
    },
);

test(
    "an upload abandoned before its turn does not keep it",
    { timeout: 30_000 },
    async () => {
        const user = await server.signIn();
        const freeTurns = holdTurns(user);
        await abandonUploads(user);
        freeTurns();
        assert.equal((await upload(user)).status, 200);
    },
);

test("a very long strip is refused, however few its pixels", async () => {
    const strip = await plainImage(20_000, 10).png().toBuffer();
    const { status, body } = await upload(await server.signIn(), strip);
    assert.equal(status, 413);
    assert.match(body.message, /16,384 pixels a side/);
});
