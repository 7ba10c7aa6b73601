import { basename } from "node:path";
import { create, toBinary } from "@bufbuild/protobuf";
import {
    AttributeProto_AttributeType as AttributeType,
    TensorProto_DataLocation as DataLocation,
    TensorProto_DataType as DataType,
    ModelProtoSchema,
} from "onnx-buf";
import writeFileAtomic from "write-file-atomic";

const IR_VERSION = 8n;
const OPERATOR_SETS = [
    { domain: "", version: 17n },
    // ONNX Runtime's own fused operators.
    { domain: "com.microsoft", version: 1n },
];
// The runtime needs small constants, such as shapes, in the .onnx file itself.
const MAX_INLINE_BYTES = 1024;
const DATA_TYPES = new Map([
    [Float32Array, DataType.FLOAT],
    [Uint8Array, DataType.UINT8],
    [Int8Array, DataType.INT8],
    [Int32Array, DataType.INT32],
    [BigInt64Array, DataType.INT64],
]);

/** Builds an ONNX graph. Each method adds a value to it and gives that value's name. */
export function createGraph() {
    const graph = { name: "graph", input: [], initializer: [], node: [] };

    function input(ArrayType, dims) {
        graph.input.push(valueInfo("input", ArrayType, dims));
        return "input";
    }

    function constant({ data, dims = [data.length] }) {
        const name = `constant${graph.initializer.length}`;
        graph.initializer.push({
            name,
            dataType: DATA_TYPES.get(data.constructor),
            dims: dims.map(BigInt),
            rawData: Buffer.from(data.buffer, data.byteOffset, data.byteLength),
        });
        return name;
    }

    /** `operator` is a name such as "Add" or "com.microsoft:FastGelu". */
    function op(operator, inputs, attributes = {}) {
        const [opType, domain] = operator.split(":").reverse();
        const name = `${opType}${graph.node.length}`;
        graph.node.push({
            opType,
            domain,
            input: inputs,
            output: [name],
            attribute: Object.entries(attributes).map(attributeOf),
        });
        return name;
    }

    /** Gives the finished graph, which has `result` under the name "output". */
    function output(result) {
        graph.node.push({
            opType: "Identity",
            input: [result],
            output: ["output"],
        });
        return { ...graph, output: [valueInfo("output", Float32Array)] };
    }

    return {
        input,
        constant,
        float: value => constant({ data: Float32Array.of(value) }),
        integers: values =>
            constant({ data: BigInt64Array.from(values, BigInt) }),
        op,
        output,
    };
}

/**
 * Writes a graph to an .onnx file, and its weights to a file beside it. With the weights inside,
 * each loaded copy of the network would take twice the memory.
 */
export async function saveGraph(graph, file) {
    const weightsFile = `${file}.data`;
    const weights = [];
    let offset = 0;

    function movedOut({ rawData, ...tensor }) {
        const externalData = [
            { key: "location", value: basename(weightsFile) },
            { key: "offset", value: String(offset) },
            { key: "length", value: String(rawData.length) },
        ];
        weights.push(rawData);
        offset += rawData.length;
        return { ...tensor, dataLocation: DataLocation.EXTERNAL, externalData };
    }

    const initializer = graph.initializer.map(tensor =>
        tensor.rawData.length > MAX_INLINE_BYTES ? movedOut(tensor) : tensor,
    );
    const model = create(ModelProtoSchema, {
        irVersion: IR_VERSION,
        opsetImport: OPERATOR_SETS,
        graph: { ...graph, initializer },
    });
    await writeFileAtomic(weightsFile, Buffer.concat(weights));
    await writeFileAtomic(file, toBinary(ModelProtoSchema, model));
}

function valueInfo(name, ArrayType, dims) {
    const dim = dims?.map(size => ({
        value: { case: "dimValue", value: BigInt(size) },
    }));
    const value = {
        elemType: DATA_TYPES.get(ArrayType),
        shape: dim && { dim },
    };
    return { name, type: { value: { case: "tensorType", value } } };
}

/** ONNX tells integers from floats, so an integer attribute is given as a BigInt. */
function attributeOf([name, value]) {
    if (Array.isArray(value))
        return { name, type: AttributeType.INTS, ints: value.map(BigInt) };
    return typeof value === "bigint"
        ? { name, type: AttributeType.INT, i: value }
        : { name, type: AttributeType.FLOAT, f: value };
}
