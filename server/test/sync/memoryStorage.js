/** AsyncStorage in memory. Once `writesLeft` runs out it takes no more, as in a crash. */
export function memoryStorage() {
    const rows = new Map();

    function write(key, text) {
        if (storage.writesLeft-- <= 0)
            throw new Error("The storage has failed.");
        storage.bytesWritten += Buffer.byteLength(key + (text ?? ""));
        if (text === null) rows.delete(key);
        else rows.set(key, text);
    }

    const storage = {
        writesLeft: Infinity,
        bytesWritten: 0,
        // AsyncStorage promises no order.
        getAllKeys: async () => [...rows.keys()].reverse(),
        getItem: async key => rows.get(key) ?? null,
        getMany: async keys =>
            Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null])),
        setItem: async (key, text) => write(key, text),
        setMany: async entries =>
            Object.entries(entries).forEach(entry => write(...entry)),
        removeMany: async keys => keys.forEach(key => write(key, null)),
    };
    return storage;
}
