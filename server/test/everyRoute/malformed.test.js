import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { MINUTE_MS } from "../../src/core/clock.js";
import { startScanningServer } from "../support/scans.js";
import { busyAccount, requestsAbout, routesOf, send } from "./requests.js";

const server = await startScanningServer();

const BAD_VALUES = [
    ...[null, true, [], [1], {}, { toString: 1 }],
    ...["", "a\0b", "\ud800", "x".repeat(6000), "'; select 1 --", "%"],
    ...[-1, 0.5, 2 ** 31, 1e308, "9".repeat(30)],
    ...["2026-02-30", "0000-01-01", "2026-13", "2026-02-30T25:61:00Z"],
    ...fc.sample(fc.jsonValue({ maxDepth: 2 }), { seed: 1, numRuns: 8 }),
];

const asText = value =>
    typeof value === "string" ? value.toWellFormed() : JSON.stringify(value);

/** Each place in a request that holds a value, as `[part, name]`. */
function placesIn(request) {
    return ["params", "query", "body"].flatMap(part =>
        Object.keys(request[part] ?? {}).map(name => [part, name]),
    );
}

for (const route of routesOf(server).filter(
    name => placesIn(requestsAbout({})[name]).length > 0,
)) {
    test(`no malformed value makes ${route} fail`, async () => {
        const { user, ids } = await busyAccount(server);
        for (const [part, name] of placesIn(requestsAbout(ids)[route])) {
            // Past every rate limit, so that a 429 cannot hide a failure.
            server.clock.advance(MINUTE_MS);
            for (const value of BAD_VALUES) {
                const request = requestsAbout(ids)[route];
                request[part] = {
                    ...request[part],
                    [name]: part === "body" ? value : asText(value),
                };
                const { status } = await send(user, route, request);
                assert.ok(
                    status < 500,
                    `${name} = ${JSON.stringify(value).slice(0, 40)} gave ${status}`,
                );
            }
        }
    });
}

const BAD_BODIES = [
    ["application/json", '{"title": '],
    ["application/json", "[]"],
    ["application/json", '{"__proto__": {}, "constructor": 1}'],
    ["application/json", JSON.stringify({ title: "x".repeat(200_000) })],
    ["text/plain", "\0"],
    ["multipart/form-data", "no boundary"],
    [
        "multipart/form-data; boundary=b",
        '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut',
    ],
];

test("no malformed body makes any route fail", async () => {
    const { user, ids } = await busyAccount(server);
    for (const [type, body] of BAD_BODIES) {
        const headers = {
            authorization: `Bearer ${user.token}`,
            "content-type": type,
        };
        const rawClient = {
            send: (method, path) =>
                fetch(server.url + path, { method, headers, body }),
        };
        for (const route of routesOf(server, ({ method }) =>
            ["POST", "PUT", "PATCH"].includes(method),
        )) {
            const { status } = await send(
                rawClient,
                route,
                requestsAbout(ids)[route],
            );
            assert.ok(status < 500, `${route} with ${type} gave ${status}`);
        }
    }
});
