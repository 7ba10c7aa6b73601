/** AsyncStorage in memory. Once `writesLeft` runs out it takes no more, as in a crash. */
export function memoryStorage(stored = {}) {
    const rows = new Map(Object.entries(stored));

    /** A batch is atomic, as AsyncStorage's are. A null text removes its row. */
    function write(batch) {
        if (storage.writesLeft-- <= 0)
            throw new Error("The storage has failed.");
        for (const [key, text] of batch) {
            storage.bytesWritten += Buffer.byteLength(key + (text ?? ""));
            if (text === null) rows.delete(key);
            else rows.set(key, text);
        }
    }

    const storage = {
        writesLeft: Infinity,
        bytesWritten: 0,
        // AsyncStorage promises no order.
        getAllKeys: async () => [...rows.keys()].reverse(),
        getItem: async key => rows.get(key) ?? null,
        getMany: async keys =>
            Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null])),
        setItem: async (key, text) => write([[key, text]]),
        setMany: async entries => write(Object.entries(entries)),
        removeMany: async keys => write(keys.map(key => [key, null])),
    };
    return storage;
}
