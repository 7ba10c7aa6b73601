// Two ways to multiply tokens by a layer's weights, which have a row for each output.

// Processors without VNNI add pairs of products in 16 bits, which larger weights can overflow.
const LARGEST_WEIGHT = 64;

export function floatMatMul({ op, constant }, tokens, weights) {
    return op("MatMul", [tokens, op("Transpose", [constant(weights)])]);
}

/**
 * The runtime quantises all tokens on one scale, which rounds SigLIP's smaller tokens too coarsely.
 * So each token is divided by its own peak first, and scaled back afterwards.
 */
export function int8MatMul({ op, constant }, tokens, weights) {
    const { quantised, scales } = quantise(weights);
    const peaks = op("ReduceMax", [op("Abs", [tokens])], { axes: [-1] });
    const product = op("com.microsoft:DynamicQuantizeMatMul", [
        op("Div", [tokens, peaks]),
        constant(quantised),
        constant(scales),
    ]);
    return op("Mul", [product, peaks]);
}

/** The weights transposed and in 8 bits, with the scale that restores each output. */
function quantise({ dims: [outputs, inputs], data }) {
    const bytes = new Int8Array(data.length);
    const scales = new Float32Array(outputs);
    for (let output = 0; output < outputs; output++) {
        const row = data.subarray(output * inputs, (output + 1) * inputs);
        const peak = row.reduce(
            (most, each) => Math.max(most, Math.abs(each)),
            0,
        );
        scales[output] = peak / LARGEST_WEIGHT;
        for (let input = 0; input < inputs; input++)
            bytes[input * outputs + output] = Math.round(
                row[input] / scales[output],
            );
    }
    return {
        quantised: { dims: [inputs, outputs], data: bytes },
        scales: { data: scales },
    };
}
