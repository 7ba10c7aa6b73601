import assert from "node:assert/strict";
import { test } from "node:test";
import { quantise } from "../../src/recognition/models/quantise.js";
import { networkOf, noise } from "./networks.js";

process.env.ORT_DISABLE_TELEMETRY = "1";
const { InferenceSession, Tensor } = await import("onnxruntime-node");

const SIZE = { rows: 64, columns: 48 };

async function lastOutputOf(network, tokens) {
    const session = await InferenceSession.create(network);
    const values = Float32Array.from(tokens.flatMap(token => [...token]));
    const outputs = await session.run({
        tokens: new Tensor(values, [1, tokens.length, SIZE.rows]),
    });
    return outputs.pooler_output.data.slice(-SIZE.columns);
}

/** How far the last token's output moves in 8 bits, as a share of its length. */
async function errorOn(network, ...tokens) {
    const exact = await lastOutputOf(network, tokens);
    const rounded = await lastOutputOf(quantise(network), tokens);
    const errors = exact.map((value, at) => value - rounded[at]);
    return Math.hypot(...errors) / Math.hypot(...exact);
}

for (const opset of [11, 18]) {
    test(`a network of operator set ${opset} gives nearly the same answer in 8 bits`, async () => {
        const error = await errorOn(
            networkOf({ ...SIZE, opset }),
            noise(SIZE.rows),
        );
        assert.ok(error < 0.02, `The error is ${error}`);
    });
}

test("a huge token doesn't blur the others", async () => {
    const token = noise(SIZE.rows);
    const huge = token.map(value => value * 1000);
    const error = await errorOn(networkOf(SIZE), huge, token);
    assert.ok(error < 0.02, `The error is ${error}`);
});

test("the 32-bit weights are left out of the file", () => {
    const network = networkOf(SIZE);
    assert.ok(quantise(network).length < network.length / 3);
});
