import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { MINUTE_MS } from "../../src/core/clock.js";
import { scan, startScanningServer } from "../support/scans.js";
import {
    busyAccount,
    MARK,
    requestsAbout,
    routesOf,
    send,
} from "./requests.js";

const server = await startScanningServer();
const { user: owner, ids } = await busyAccount(server);
const requests = requestsAbout(ids);
const privateRoutes = routesOf(server, route => !route.config?.public);

async function everythingOfTheOwner() {
    const reads = privateRoutes.filter(route => route.startsWith("GET"));
    const answers = await Promise.all(
        reads.map(route => send(owner, route, requests[route])),
    );
    // The items feed also tells the time, which moves by itself.
    return answers.map(({ bytes }) =>
        bytes.toString().replace(/"now":".*?"/, ""),
    );
}

test("these tests cover every route", () => {
    assert.deepEqual(Object.keys(requests).sort(), routesOf(server).sort());
});

for (const route of privateRoutes) {
    test(`${route} needs a session`, async () => {
        assert.equal(
            (await send(server.visitor, route, requests[route])).status,
            401,
        );
    });

    test(`${route} shows a stranger nothing of the owner's`, async () => {
        const { status, bytes } = await send(
            await server.signIn(),
            route,
            requests[route],
        );
        const nobodysIds = Object.fromEntries(
            Object.keys(ids).map(name => [name, randomUUID()]),
        );
        const aboutNothing = await send(
            await server.signIn(),
            route,
            requestsAbout(nobodysIds)[route],
        );

        assert.equal(status, aboutNothing.status);
        assert.doesNotMatch(
            bytes.toString(),
            new RegExp([MARK, owner.id, owner.email].join("|"), "i"),
        );
    });

    test(`${route} lets a stranger change nothing of the owner's`, async () => {
        // Past every rate limit, so that a 429 cannot hide a change.
        server.clock.advance(MINUTE_MS);
        const before = await everythingOfTheOwner();
        await send(await server.signIn(), route, requests[route]);
        assert.deepEqual(await everythingOfTheOwner(), before);
    });
}

for (const link of ["scanId", "photoId", "platformId"]) {
    test(`a stranger's item cannot refer to the owner's ${link}`, async () => {
        const stranger = await server.signIn();
        const { status } = await stranger.put(`/items/${randomUUID()}`, {
            title: "Lamp",
            cost: 1,
            [link]: ids[link],
        });
        assert.equal(status, 404);
    });
}

test("a stranger's scan cannot use the owner's platform", async () => {
    const stranger = await server.signIn();
    const { id } = await scan(stranger);
    assert.equal(
        (await stranger.patch(`/scans/${id}`, { platformId: ids.platformId }))
            .status,
        404,
    );
});
