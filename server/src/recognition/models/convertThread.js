// Writes the image model's ONNX files. This takes seconds and much memory, so it runs on a thread that then ends.
import { mkdir, open, readFile } from "node:fs/promises";
import { join } from "node:path";
import writeFileAtomic from "write-file-atomic";
import { saveGraph } from "./onnxGraph.js";
import { readSafetensors } from "./safetensors.js";
import { textNetwork, visionNetwork } from "./siglip.js";

export async function convert({ source, files }) {
    await mkdir(files.labels, { recursive: true });
    const tokenizer = await readFile(join(source, "tokenizer.json"));
    await writeFileAtomic(files.tokenizer, tokenizer);

    const weightsFile = await open(join(source, "model.safetensors"));
    try {
        const weights = readSafetensors(weightsFile);
        await saveGraph(visionNetwork(weights), files.vision);
        await saveGraph(textNetwork(weights), files.text);
    } finally {
        await weightsFile.close();
    }
}
