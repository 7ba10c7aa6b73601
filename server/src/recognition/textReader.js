import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { PaddleOcrService } from "paddleocr";

export async function loadTextReader(folder) {
    process.env.ORT_DISABLE_TELEMETRY = "1";
    const ort = await import("onnxruntime-node");
    const names = await readdir(folder);
    const read = pattern =>
        readFile(
            join(
                folder,
                names.find(name => pattern.test(name)),
            ),
        );
    const ocr = await PaddleOcrService.createInstance({
        ort,
        detection: {
            modelBuffer: await read(/det.*\.onnx$/),
            channelOrder: "bgr",
            maxSideLength: 640,
        },
        recognition: {
            modelBuffer: await read(/rec.*\.onnx$/),
            channelOrder: "bgr",
            charactersDictionary: [
                ...String(await read(/\.txt$/))
                    .trimEnd()
                    .split(/\r?\n/),
                " ",
            ],
        },
    });
    return async pixels => (await ocr.recognize(pixels)).map(line => line.text);
}
