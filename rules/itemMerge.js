// The last write wins, field by field. With each item the server keeps `editedAt`, when each
// field was last edited, and `stockStatus`, the last status it was moved to other than sold.
// Instants are ISO text in UTC, which sorts as time does.

const SALE_FIELDS = ["status", "soldPrice", "soldDate"];

const touchesSale = changes => "soldPrice" in changes || "soldDate" in changes;

export const laterOf = (a, b) => (a > b ? a : b);

/**
 * The part of an edit made at `instant` that no later edit has overtaken. The fields of a sale
 * win or lose together, and lose only to a later word on the sale: not to Mark listed on a
 * phone that had not heard of it.
 */
export function winningChanges(
    { status, editedAt, stockStatus },
    changes,
    instant,
) {
    const isOvertaken = field => field in editedAt && editedAt[field] > instant;
    const isSaleOvertaken = isOvertaken("soldPrice") || isOvertaken("soldDate");
    const undoesSale = changes.soldPrice === null;
    // An undo that comes too late must not clear the fees of the sale that stands.
    if (undoesSale && isSaleOvertaken) return {};

    // Where the item sold replaces wherever another phone has listed it since.
    const sellsStock = changes.status === "sold" && status !== "sold";
    const saleFields = sellsStock
        ? [...SALE_FIELDS, "platformId"]
        : SALE_FIELDS;
    const wins = field =>
        touchesSale(changes) && saleFields.includes(field)
            ? !isSaleOvertaken
            : !isOvertaken(field);
    const winning = Object.fromEntries(
        Object.entries(changes).filter(([field]) => wins(field)),
    );
    const uncoversLaterMove =
        undoesSale && stockStatus && isOvertaken("status");
    return uncoversLaterMove ? { ...winning, status: stockStatus } : winning;
}

/** The item with `changes` made to it at `instant`. */
export function withChanges(item, changes, instant) {
    const editedAt = { ...item.editedAt };
    for (const field of Object.keys(changes)) {
        editedAt[field] = laterOf(editedAt[field] ?? instant, instant);
    }
    const movesInStock = "status" in changes && changes.status !== "sold";
    return {
        ...item,
        ...changes,
        editedAt,
        stockStatus: movesInStock ? changes.status : item.stockStatus,
        updatedAt: laterOf(item.updatedAt, instant),
    };
}

/**
 * The fields that a form changed, so that saving it overwrites nothing else. A sold price and
 * its date go together.
 */
export function changedFields(before, after) {
    const changes = Object.fromEntries(
        Object.entries(after).filter(
            ([field, value]) => value !== before[field],
        ),
    );
    if (!touchesSale(changes)) return changes;
    return {
        soldPrice: before.soldPrice,
        soldDate: before.soldDate,
        ...changes,
    };
}
