import assert from "node:assert/strict";
import { test } from "node:test";
import {
    apiSettings,
    readSettings,
    workerSettings,
} from "../../src/settings.js";

const WORKER = {
    DATABASE_URL: "postgres://db.example/tagworth",
    OCR_MODEL_DIR: "models",
};

test("every missing setting is named at once", () => {
    for (const name of [
        "DATABASE_URL",
        "PUBLIC_URL",
        "CODE_SECRET",
        "SMTP_URL",
    ]) {
        assert.throws(
            () => readSettings(apiSettings, {}),
            new RegExp(`${name} is not set`),
        );
    }
});

test("the public address must be HTTPS", () => {
    assert.throws(
        () =>
            readSettings(apiSettings, {
                PUBLIC_URL: "http://tagworth.example",
            }),
        /PUBLIC_URL must start with https/,
    );
});

test("a trusted proxy is an address or a range, and not a host name", () => {
    const TRUSTED_PROXIES = "loopback, 10.0.0.0/8, fd00::1, nginx";
    assert.throws(
        () =>
            readSettings(apiSettings.pick(["TRUSTED_PROXIES"]), {
                TRUSTED_PROXIES,
            }),
        /settings:\n- TRUSTED_PROXIES\[3\] must be an IP address.*$/,
    );
});

test("feeds are read from JSON", () => {
    const feeds = [
        { url: "https://feed.example/sales.csv", authorization: "Bearer abc" },
    ];
    assert.deepEqual(
        readSettings(workerSettings, {
            ...WORKER,
            COMPS_FEEDS: JSON.stringify(feeds),
        }).COMPS_FEEDS,
        feeds,
    );
});

test("a bad setting's value, which may be secret, stays out of the message", () => {
    assert.throws(
        () =>
            readSettings(workerSettings, {
                ...WORKER,
                COMPS_FEEDS: "Bearer abc",
            }),
        error =>
            error.message.includes("COMPS_FEEDS") &&
            !error.message.includes("abc"),
    );
});
