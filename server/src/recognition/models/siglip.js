// SigLIP's two networks, written as ONNX from the publisher's weights. The layers and their names
// follow SiglipModel in Hugging Face's transformers.
import { floatMatMul, int8MatMul } from "./matMul.js";
import { createGraph } from "./onnxGraph.js";

export const IMAGE_SIDE = 224;
// The model was trained on text padded to this many tokens, and misreads any other length.
export const TEXT_LENGTH = 64;
const ATTENTION_HEADS = 12n;
const LAYER_NORM_EPSILON = 1e-6;
// Half of all the rounding error would come from this layer.
const NEVER_QUANTISED = "vision_model.encoder.layers.0.mlp.fc1";

/** A graph that takes a square of RGB bytes and gives its embedding. */
export function visionNetwork(weights, matMul = int8MatMul) {
    const graph = createGraph();
    const net = { ...graph, weights, matMul };

    const pixels = graph.input(Uint8Array, [1, IMAGE_SIDE, IMAGE_SIDE, 3]);
    let tokens = embedPatches(net, "vision_model.embeddings", pixels);
    tokens = addPositions(net, "vision_model.embeddings", tokens);
    tokens = encoder(net, "vision_model.encoder", tokens);
    tokens = layerNorm(net, "vision_model.post_layernorm", tokens);
    return graph.output(attentionPool(net, "vision_model.head", tokens));
}

/** A graph that takes a text's token ids and gives its embedding. */
export function textNetwork(weights, matMul = int8MatMul) {
    const graph = createGraph();
    const net = { ...graph, weights, matMul };

    const ids = graph.input(Int32Array, [1, TEXT_LENGTH]);
    let tokens = embedTokens(net, "text_model.embeddings", ids);
    tokens = addPositions(net, "text_model.embeddings", tokens);
    tokens = encoder(net, "text_model.encoder", tokens);
    tokens = layerNorm(net, "text_model.final_layer_norm", tokens);
    const last = net.op("Gather", [tokens, net.integers([-1])], { axis: 1n });
    return graph.output(linear(net, "text_model.head", last));
}

function embedPatches(net, name, pixels) {
    const { op, constant, float, integers } = net;
    const kernel = net.weights.get(`${name}.patch_embedding.weight`);
    const [width, , ...patchSize] = kernel.dims;

    const levels = op("DequantizeLinear", [pixels, float(2 / 255)]);
    const centred = op("Sub", [levels, float(1)]);
    const planes = op("Transpose", [centred], { perm: [0, 3, 1, 2] });
    const grid = op(
        "Conv",
        [
            planes,
            constant(kernel),
            parameter(net, `${name}.patch_embedding.bias`),
        ],
        { strides: patchSize },
    );
    const patches = op("Reshape", [grid, integers([1, width, -1])]);
    return op("Transpose", [patches], { perm: [0, 2, 1] });
}

function embedTokens(net, name, ids) {
    const table = parameter(net, `${name}.token_embedding.weight`);
    return net.op("Gather", [table, ids]);
}

function addPositions(net, name, tokens) {
    const positions = parameter(net, `${name}.position_embedding.weight`);
    return net.op("Add", [tokens, positions]);
}

function encoder(net, name, input) {
    const hasLayer = n => net.weights.has(`${name}.layers.${n}.mlp.fc1.weight`);
    let tokens = input;
    for (let n = 0; hasLayer(n); n++)
        tokens = encoderLayer(net, `${name}.layers.${n}`, tokens);
    return tokens;
}

function encoderLayer(net, name, input) {
    let normed = layerNorm(net, `${name}.layer_norm1`, input);
    const attended = selfAttention(net, `${name}.self_attn`, normed);
    const tokens = net.op("Add", [input, attended]);

    normed = layerNorm(net, `${name}.layer_norm2`, tokens);
    return net.op("Add", [tokens, mlp(net, `${name}.mlp`, normed)]);
}

function selfAttention(net, name, tokens) {
    const attended = attention(net, [
        linear(net, `${name}.q_proj`, tokens),
        linear(net, `${name}.k_proj`, tokens),
        linear(net, `${name}.v_proj`, tokens),
    ]);
    return linear(net, `${name}.out_proj`, attended);
}

/** A learned probe attends to all the patches, which pools them into one token. */
function attentionPool(net, name, tokens) {
    const probe = parameter(net, `${name}.probe`);
    // The query's, key's and value's weights are stacked in one tensor here.
    const weight = net.weights.get(`${name}.attention.in_proj_weight`);
    const bias = net.weights.get(`${name}.attention.in_proj_bias`);
    const projected = [probe, tokens, tokens].map((input, n) =>
        net.op("Add", [
            net.matMul(net, input, third(weight, n)),
            net.constant(third(bias, n)),
        ]),
    );

    const attended = attention(net, projected);
    const pooled = linear(net, `${name}.attention.out_proj`, attended);
    const normed = layerNorm(net, `${name}.layernorm`, pooled);
    return net.op("Add", [pooled, mlp(net, `${name}.mlp`, normed)]);
}

function attention(net, [query, key, value]) {
    return net.op("com.microsoft:MultiHeadAttention", [query, key, value], {
        num_heads: ATTENTION_HEADS,
    });
}

function mlp(net, name, tokens) {
    const wide = linear(net, `${name}.fc1`, tokens);
    return linear(net, `${name}.fc2`, net.op("com.microsoft:FastGelu", [wide]));
}

function linear(net, name, tokens) {
    const matMul = name === NEVER_QUANTISED ? floatMatMul : net.matMul;
    const product = matMul(net, tokens, net.weights.get(`${name}.weight`));
    return net.op("Add", [product, parameter(net, `${name}.bias`)]);
}

function layerNorm(net, name, tokens) {
    return net.op(
        "LayerNormalization",
        [
            tokens,
            parameter(net, `${name}.weight`),
            parameter(net, `${name}.bias`),
        ],
        { epsilon: LAYER_NORM_EPSILON },
    );
}

const parameter = (net, name) => net.constant(net.weights.get(name));

function third({ dims: [rows, ...rest], data }, n) {
    const length = data.length / 3;
    return {
        dims: [rows / 3, ...rest],
        data: data.subarray(n * length, (n + 1) * length),
    };
}
