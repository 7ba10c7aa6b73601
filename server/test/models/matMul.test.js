import assert from "node:assert/strict";
import { join } from "node:path";
import { test } from "node:test";
import { int8MatMul } from "../../src/recognition/models/matMul.js";
import {
    createGraph,
    saveGraph,
} from "../../src/recognition/models/onnxGraph.js";
import { scratchFolder } from "./hub.js";

process.env.ORT_DISABLE_TELEMETRY = "1";
const { InferenceSession, Tensor } = await import("onnxruntime-node");

/** Asserts that each token's 8-bit product with one row of weights is within 2% of the true one. */
async function assertAccurate(t, tokens, row) {
    const dims = [tokens.length, row.length];
    const graph = createGraph();
    const product = int8MatMul(graph, graph.input(Float32Array, dims), {
        dims: [1, row.length],
        data: Float32Array.from(row),
    });
    const file = join(await scratchFolder(t), "product.onnx");
    await saveGraph(graph.output(product), file);
    const network = await InferenceSession.create(file);
    const input = new Tensor(Float32Array.from(tokens.flat()), dims);
    const { output } = await network.run({ input });

    tokens.forEach((token, n) => {
        const exact = token.reduce(
            (sum, value, at) => sum + value * row[at],
            0,
        );
        assert.ok(
            Math.abs(output.data[n] / exact - 1) < 0.02,
            `${output.data[n]} is not ${exact}.`,
        );
    });
}

test("a small token stays accurate beside one a thousand times its size", t =>
    assertAccurate(
        t,
        [
            [0.1, 0.2, -0.05],
            [300, -100, 200],
        ],
        [0.5, 0.3, -0.2],
    ));

test("the largest values and weights do not overflow", t =>
    assertAccurate(t, [Array(64).fill(1)], Array(64).fill(1)));
