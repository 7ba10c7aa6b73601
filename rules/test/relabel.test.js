import assert from "node:assert/strict";
import { test } from "node:test";
import { platformIn, PLATFORMS } from "../platforms.js";
import { KINDS } from "../records/kinds.js";
import { newRecord } from "../records/merge.js";
import { relabelEdits } from "../records/relabel.js";
import { withValues } from "../records/values.js";

const NOW = "2027-01-08T12:00:00.000Z";
const NO_RECORDS = Object.fromEntries(KINDS.map(({ name }) => [name, []]));
const TRADERA = newRecord(
    PLATFORMS,
    { name: "Tradera", feePct: 10, shippingCosts: { USD: 60_00 } },
    NOW,
);

const edited = (platform, fields) =>
    withValues(PLATFORMS, platform, fields, NOW);

function relabelled(platform, from, to) {
    const [{ fields }] = relabelEdits(
        { ...NO_RECORDS, platforms: [platform] },
        from,
        to,
    );
    return edited(platform, fields);
}

test("postage that was in SEK all along no longer applies to a scan in USD", () => {
    const platform = relabelled(TRADERA, "USD", "SEK");
    assert.equal(platformIn(platform, "USD").shippingDefault, 0);
});

test("relabelling back takes the postage as it now stands", () => {
    const raised = edited(relabelled(TRADERA, "USD", "SEK"), {
        shippingCosts: { SEK: 70_00 },
    });
    const platform = relabelled(raised, "SEK", "USD");
    assert.equal(platformIn(platform, "USD").shippingDefault, 70_00);
});
