import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { apiClient } from "../support/client.js";
import { photoOf } from "../support/photos.js";
import {
    CAMERA,
    sendScan,
    settled,
    startServerWithSales,
} from "../support/scans.js";
import { signInWith, usageOf } from "../support/usage.js";
import { startApiProcess, startWorkerProcess } from "./processes.js";

const server = await startServerWithSales();

test("with two API processes and two workers", async t => {
    const [first, second] = await Promise.all([
        startApiProcess(t, server),
        startApiProcess(t, server),
        startWorkerProcess(t, server),
        startWorkerProcess(t, server),
    ]);

    /** Sends every photo to both APIs at once, and counts how the scans ended. */
    async function scanThroughBoth(user, photos) {
        async function endingOf(photo) {
            const fields = { id: randomUUID(), photos: [photo] };
            await Promise.all(
                [first, second].map(api => sendScan(api.as(user), fields)),
            );
            return (
                (await settled(second.as(user), fields.id)).status ?? "refused"
            );
        }
        const counts = { done: 0, failed: 0, refused: 0 };
        for (const ending of await Promise.all(photos.map(endingOf)))
            counts[ending]++;
        return counts;
    }

    const camera = await photoOf({ title: CAMERA });
    const wall = await photoOf({});

    await t.test(
        "an account gets exactly the scans that it can pay for",
        async () => {
            const user = await signInWith(server, { credits: 4 });
            const counts = await scanThroughBoth(user, Array(20).fill(camera));
            assert.deepEqual(counts, { done: 7, failed: 0, refused: 13 });
        },
    );

    await t.test(
        "an account pays for exactly the scans that were done",
        async () => {
            const user = await signInWith(server, { credits: 20 });
            const counts = await scanThroughBoth(
                user,
                Array(10).fill([camera, wall]).flat(),
            );
            const { freeLeft, credits } = await usageOf(user);
            assert.deepEqual(counts, { done: 10, failed: 10, refused: 0 });
            assert.equal(freeLeft + credits, 3 + 20 - 10);
        },
    );
});

test("an API told to stop answers the request in hand", async t => {
    const api = await startApiProcess(t, server);
    const user = api.as(await server.signIn());
    const { body } = await sendScan(user);

    const reply = user.get(`/scans/${body.id}?wait=true`);
    await api.logs(/"method":"GET"/);
    const exitCode = api.signal("SIGTERM");
    assert.deepEqual([(await reply).status, await exitCode], [200, 0]);
});

test("by default, callers behind a proxy on the same machine have a sign-in limit each", async t => {
    const proxy = apiClient((await startApiProcess(t, server)).url);
    async function triesLeftFor(address) {
        const { headers } = await proxy.send(
            "POST",
            "/auth/code/verify",
            {},
            { "x-forwarded-for": address },
        );
        return headers.get("x-ratelimit-remaining");
    }
    assert.deepEqual(
        [await triesLeftFor("192.0.2.1"), await triesLeftFor("192.0.2.2")],
        ["59", "59"],
    );
});
