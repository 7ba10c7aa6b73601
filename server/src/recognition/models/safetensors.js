import { readSync } from "node:fs";

/** @typedef {{dims: number[], data: Float32Array | Int8Array | BigInt64Array}} Tensor */

const HEADER_LENGTH_BYTES = 8;

/**
 * The 32-bit tensors of an open .safetensors file. Each is read when asked for, since the whole
 * file would take 800 MB of memory.
 * @returns {{has: (name: string) => boolean, get: (name: string) => Tensor}}
 */
export function readSafetensors(file) {
    function bytesAt(position, length) {
        const bytes = Buffer.alloc(length);
        readSync(file.fd, bytes, { position });
        return bytes;
    }

    const headerLength = Number(
        bytesAt(0, HEADER_LENGTH_BYTES).readBigUInt64LE(),
    );
    const header = JSON.parse(bytesAt(HEADER_LENGTH_BYTES, headerLength));
    const dataStart = HEADER_LENGTH_BYTES + headerLength;

    return {
        has: name => name in header,
        get(name) {
            const [start, end] = header[name].data_offsets;
            const { buffer } = bytesAt(dataStart + start, end - start);
            return { dims: header[name].shape, data: new Float32Array(buffer) };
        },
    };
}
