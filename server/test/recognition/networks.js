// ONNX networks small enough to write by hand.
import { create, toBinary } from "@bufbuild/protobuf";
import { ModelProtoSchema, TensorProto_DataType as DataType } from "onnx-buf";

/** Numbers from -1 to 1 that look random, and are the same every time. */
export const noise = length =>
    Float32Array.from({ length }, (_, at) => Math.sin(at * at + 1));

const valueOf = (name, elemType) => ({
    name,
    type: { value: { case: "tensorType", value: { elemType } } },
});

/** A network that runs `firstStep` on its input and multiplies the result by a matrix of noise. */
export function networkOf({
    input = "tokens",
    inputType = DataType.FLOAT,
    firstStep = { opType: "Identity" },
    rows,
    columns,
    opset = 14,
}) {
    const weights = {
        name: "weights",
        dataType: DataType.FLOAT,
        dims: [rows, columns].map(BigInt),
        rawData: new Uint8Array(noise(rows * columns).buffer),
    };
    const model = create(ModelProtoSchema, {
        irVersion: 8n,
        opsetImport: [{ version: BigInt(opset) }],
        graph: {
            name: "network",
            input: [valueOf(input, inputType)],
            output: [valueOf("pooler_output", DataType.FLOAT)],
            initializer: [weights],
            node: [
                { ...firstStep, input: [input], output: ["rows"] },
                {
                    opType: "MatMul",
                    input: ["rows", "weights"],
                    output: ["pooler_output"],
                },
            ],
        },
    });
    return toBinary(ModelProtoSchema, model);
}
