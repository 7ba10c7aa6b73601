/** The items of any iterable, in arrays of up to `size`. */
export async function* inBatches(items, size) {
    let batch = [];
    for await (const item of items) {
        batch.push(item);
        if (batch.length === size) {
            yield batch;
            batch = [];
        }
    }
    if (batch.length > 0) yield batch;
}
