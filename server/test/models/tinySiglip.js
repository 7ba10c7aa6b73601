// A model with SigLIP's layers and file formats, small enough to make for each test run.
import { hash } from "node:crypto";

const WIDTH = 24;
const MLP_WIDTH = 32;
const LAYERS = [0, 1];
const PATCH_SIDE = 112;
const PATCHES = 4;
const VOCABULARY = [
    "<pad>",
    "</s>",
    "<unk>",
    "▁red",
    "▁dress",
    "▁blue",
    "▁vase",
];

const weightAndBias = (name, dims) => [
    [`${name}.weight`, dims],
    [`${name}.bias`, [dims[0]]],
];
const linear = name => weightAndBias(name, [WIDTH, WIDTH]);
const layerNorm = name => weightAndBias(name, [WIDTH]);
const mlp = name => [
    ...weightAndBias(`${name}.fc1`, [MLP_WIDTH, WIDTH]),
    ...weightAndBias(`${name}.fc2`, [WIDTH, MLP_WIDTH]),
];
const encoderLayer = name => [
    ...layerNorm(`${name}.layer_norm1`),
    ...["q", "k", "v", "out"].flatMap(part =>
        linear(`${name}.self_attn.${part}_proj`),
    ),
    ...layerNorm(`${name}.layer_norm2`),
    ...mlp(`${name}.mlp`),
];

const SHAPES = [
    ...weightAndBias("vision_model.embeddings.patch_embedding", [
        WIDTH,
        3,
        PATCH_SIDE,
        PATCH_SIDE,
    ]),
    ["vision_model.embeddings.position_embedding.weight", [PATCHES, WIDTH]],
    ...LAYERS.flatMap(n => encoderLayer(`vision_model.encoder.layers.${n}`)),
    ...layerNorm("vision_model.post_layernorm"),
    ["vision_model.head.probe", [1, 1, WIDTH]],
    ["vision_model.head.attention.in_proj_weight", [3 * WIDTH, WIDTH]],
    ["vision_model.head.attention.in_proj_bias", [3 * WIDTH]],
    ...linear("vision_model.head.attention.out_proj"),
    ...layerNorm("vision_model.head.layernorm"),
    ...mlp("vision_model.head.mlp"),

    [
        "text_model.embeddings.token_embedding.weight",
        [VOCABULARY.length, WIDTH],
    ],
    ["text_model.embeddings.position_embedding.weight", [64, WIDTH]],
    ...LAYERS.flatMap(n => encoderLayer(`text_model.encoder.layers.${n}`)),
    ...layerNorm("text_model.final_layer_norm"),
    ...linear("text_model.head"),
];

/** Numbers that look random and are the same every time. Biases are small, so that the input matters. */
function noise(name, shape, seed) {
    const length = shape.reduce((product, size) => product * size);
    const size = name.endsWith("bias") ? 0.1 : 2 / Math.sqrt(length / shape[0]);
    return Float32Array.from(
        { length },
        (_, at) => size * Math.sin(1000 * Math.sin(at + 1 / (seed + 1))),
    );
}

function safetensorsFile() {
    const header = {};
    let end = 0;
    const tensors = SHAPES.map(([name, shape], seed) => {
        const bytes = Buffer.from(noise(name, shape, seed).buffer);
        end += bytes.length;
        header[name] = {
            dtype: "F32",
            shape,
            data_offsets: [end - bytes.length, end],
        };
        return bytes;
    });
    const json = Buffer.from(JSON.stringify(header));
    const length = Buffer.from(BigUint64Array.of(BigInt(json.length)).buffer);
    return Buffer.concat([length, json, ...tensors]);
}

const TOKENIZER = {
    model: {
        type: "Unigram",
        unk_id: 2,
        vocab: VOCABULARY.map(token => [token, -1]),
    },
    pre_tokenizer: {
        type: "Metaspace",
        replacement: "▁",
        prepend_scheme: "always",
    },
    added_tokens: [],
    normalizer: null,
    post_processor: null,
    decoder: null,
};

export const TINY_FILES = {
    "tokenizer.json": Buffer.from(JSON.stringify(TOKENIZER)),
    "model.safetensors": safetensorsFile(),
};

export const TINY_SIGLIP = {
    name: "tiny-siglip",
    files: Object.fromEntries(
        Object.entries(TINY_FILES).map(([name, bytes]) => [
            name,
            { size: bytes.length, sha256: hash("sha256", bytes) },
        ]),
    ),
};
