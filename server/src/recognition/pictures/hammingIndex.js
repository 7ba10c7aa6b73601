// 1-bit embeddings in one flat array, searched linearly by Hamming distance. A million take 100 MB.

// The image model's 768 dimensions, 32 to a word.
const WORDS = 24;

/** The 1-bit form of an embedding: a bit for each dimension, set where it is positive. */
export function bitsOf(embedding) {
    const bits = Buffer.alloc(Math.ceil(embedding.length / 8));
    embedding.forEach((value, at) => {
        if (value > 0) bits[at >> 3] |= 0x80 >> (at % 8);
    });
    return bits;
}

export function createHammingIndex() {
    const ids = [];
    let words = new Int32Array(WORDS);

    function add(id, bits) {
        if (ids.length * WORDS === words.length) {
            const larger = new Int32Array(2 * words.length);
            larger.set(words);
            words = larger;
        }
        words.set(wordsOf(bits), ids.length * WORDS);
        ids.push(id);
    }

    const nearest = (bits, count) =>
        nearestIds(ids, words, wordsOf(bits), count);

    return { add, nearest };
}

function wordsOf(bits) {
    const words = new Int32Array(WORDS);
    bits.copy(new Uint8Array(words.buffer));
    return words;
}

function nearestIds(ids, words, wanted, count) {
    const best = [];
    let worst = Infinity;
    for (let place = 0; place < ids.length; place++) {
        let distance = 0;
        for (let at = 0; at < WORDS; at++)
            distance += countOnes(words[place * WORDS + at] ^ wanted[at]);
        if (distance >= worst) continue;

        best.push({ id: ids[place], distance });
        best.sort((a, b) => a.distance - b.distance).splice(count);
        worst = best[count - 1]?.distance ?? Infinity;
    }
    return best.map(({ id }) => id);
}

// Adds up the bits in pairs, then in fours, then in bytes.
function countOnes(bits) {
    const pairs = bits - ((bits >> 1) & 0x55555555);
    const fours = (pairs & 0x33333333) + ((pairs >> 2) & 0x33333333);
    return Math.imul((fours + (fours >> 4)) & 0x0f0f0f0f, 0x01010101) >> 24;
}
