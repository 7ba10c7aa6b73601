// Runs one of the image model's networks, on a thread of its own.
import { InferenceSession, Tensor } from "onnxruntime-node";
import { workerData } from "piscina";
import { unitVector } from "../embeddings.js";
import { sessionOptions } from "./threads.js";

const { file, cores } = workerData;
let network;

export async function embed({ data, dims }) {
    network ??= await InferenceSession.create(file, sessionOptions(cores));
    const { output } = await network.run({ input: new Tensor(data, dims) });
    return unitVector(output.data);
}
