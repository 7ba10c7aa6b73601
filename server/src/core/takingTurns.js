/**
 * Makes a function that runs `work` in its turn. Work under the same `key` starts in the order
 * that it came, and no more than `atOnce` of it runs at a time.
 */
export function takingTurns(atOnce = 1) {
    const lines = new Map();

    return async (key, work) => {
        if (!lines.has(key)) lines.set(key, { size: 0, waiting: [] });
        const line = lines.get(key);

        line.size += 1;
        if (line.size > atOnce)
            await new Promise(start => line.waiting.push(start));
        try {
            return await work();
        } finally {
            line.size -= 1;
            if (line.size === 0) lines.delete(key);
            const startNext = line.waiting.shift();
            startNext?.();
        }
    };
}
