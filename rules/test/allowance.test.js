import assert from "node:assert/strict";
import { test } from "node:test";
import { chargeFor, scansLeft } from "../allowance.js";

const free = usage => ({
    plan: "free",
    freeLeft: 0,
    includedLeft: 0,
    credits: 0,
    ...usage,
});
const subscriber = usage => free({ plan: "subscriber", freeLeft: 3, ...usage });
const standard = usage => chargeFor(usage, false);
const deep = usage => chargeFor(usage, true);

test("free scans are used before credits", () => {
    assert.deepEqual(standard(free({ freeLeft: 1, credits: 5 })), {
        from: "free",
        credits: 0,
    });
    assert.deepEqual(standard(free({ credits: 5 })), {
        from: "credit",
        credits: 1,
    });
});

test("free scans never pay for a Deep Scan", () => {
    assert.deepEqual(deep(free({ freeLeft: 3, credits: 2 })), {
        refusal: "deep_scan_locked",
    });
    assert.deepEqual(deep(free({ freeLeft: 3, credits: 3 })), {
        from: "credit",
        credits: 3,
    });
});

test("a subscriber past the cap pays in credits, not in free scans", () => {
    assert.deepEqual(standard(subscriber({ credits: 1 })), {
        from: "credit",
        credits: 1,
    });
    assert.deepEqual(standard(subscriber()), { refusal: "fair_use_reached" });
});

test("a subscriber who cannot pay for a Deep Scan is not told to subscribe", () => {
    assert.deepEqual(deep(subscriber({ credits: 2 })), {
        refusal: "fair_use_reached",
    });
});

test("scans left are the month's plus the credits", () => {
    assert.equal(scansLeft(free({ freeLeft: 2, credits: 10 })), 12);
    assert.equal(
        scansLeft(subscriber({ includedLeft: 490, credits: 10 })),
        500,
    );
});

test("a debt takes nothing from the month's scans", () => {
    assert.equal(scansLeft(free({ freeLeft: 2, credits: -10 })), 2);
});
