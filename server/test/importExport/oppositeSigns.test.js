import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";
import { sheet } from "./reports.js";
import { bookkeeper } from "./support.js";

const server = await startTestServer();
after(server.stop);

const lamps = (headings, ...rows) =>
    sheet(
        `Item,Date sold,Sold for,Cost,${headings}`,
        ...rows.map(cells => `Lamp,2026-03-14,20,2,${cells}`),
    );
const preview = async (file, choices) =>
    (await bookkeeper(server)).preview(file, choices);

for (const headings of [
    "Label,Packaging",
    "Final fee,Ad fee",
    "Repairs,Cleaning",
]) {
    test(`opposite signs under ${headings} are asked about`, async () => {
        const { question } = await preview(lamps(headings, "-5,1"));
        assert.equal(question.code, "choose_opposite_signs");
    });
}

for (const [oppositeSigns, postage, profit] of [
    ["charges", 6_00, 12],
    ["credits", 4_00, 14],
]) {
    test(`the seller can say that they are ${oppositeSigns}`, async () => {
        const { money } = await preview(lamps("Label,Packaging", "-5,1"), {
            oppositeSigns,
        });
        assert.equal(money.postage, postage);
    });

    test(`a profit shows that they are ${oppositeSigns}`, async () => {
        const { money } = await preview(
            lamps("Label,Packaging,Profit", `-5,1,${profit}`),
        );
        assert.equal(money.postage, postage);
    });
}

test("opposite signs far down a sheet are noticed", async () => {
    const { question } = await preview(
        lamps("Label,Packaging", ...Array(60).fill("5,1"), "-5,1"),
    );
    assert.match(question.message, /^Line 62 /);
});
