// The last write wins, field by field. The server keeps `editedAt` with each item: when each
// field was last edited. Instants are ISO text in UTC, which sorts as time does.

const SALE_FIELDS = ["status", "soldPrice", "soldDate"];

// The fields of a sale share one time, so that they win or lose together.
const timeKeyOf = field => (SALE_FIELDS.includes(field) ? "status" : field);

export const laterOf = (a, b) => (a > b ? a : b);

/** The part of an edit made at `instant` that no later edit has overtaken. */
export function winningChanges({ editedAt }, changes, instant) {
    return Object.fromEntries(
        Object.entries(changes).filter(
            ([field]) => instant >= (editedAt[timeKeyOf(field)] ?? instant),
        ),
    );
}

/** The item with `changes` made to it at `instant`. */
export function withChanges(item, changes, instant) {
    const editedAt = { ...item.editedAt };
    for (const field of Object.keys(changes))
        editedAt[timeKeyOf(field)] = instant;
    return {
        ...item,
        ...changes,
        editedAt,
        updatedAt: laterOf(item.updatedAt, instant),
    };
}

/** A correction to a sold price or date carries the whole sale that it corrects. */
export function withWholeSale(item, changes) {
    if (!("soldPrice" in changes || "soldDate" in changes)) return changes;
    const { status, soldPrice, soldDate } = item;
    return { status, soldPrice, soldDate, ...changes };
}
