/** @typedef {Float32Array} Embedding A unit vector from the image model, of a picture or a text. */

/** The cosine similarity of two embeddings: 1 for the same, about 0 for unrelated. */
export function similarity(a, b) {
    let sum = 0;
    for (let at = 0; at < a.length; at++) sum += a[at] * b[at];
    return sum;
}

export function unitVector(vector) {
    const length = Math.hypot(...vector);
    return vector.map(value => value / length);
}

/** The embedding midway between some others. */
export function meanOf(embeddings) {
    return unitVector(
        embeddings.reduce((total, embedding) =>
            total.map((value, at) => value + embedding[at]),
        ),
    );
}

/** An embedding from its stored bytes. They are copied, because a Buffer need not be aligned for floats. */
export const embeddingFrom = bytes =>
    new Float32Array(new Uint8Array(bytes).buffer);
