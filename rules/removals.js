// An item that was donated, lost or kept leaves the stock on `removedDate` and is not a sale.
// Its status stays as it was, so undoing the removal puts it back exactly.
export const REMOVAL_REASONS = {
    donated: "Donated",
    lost: "Lost",
    kept: "Kept",
};

export const NOT_REMOVED = { removedDate: null, removalReason: null };

export const isRemoved = item => Boolean(item.removedDate);

export const REMOVAL_RULES = [
    {
        field: "removedDate",
        message: "An item can't be both sold and removed from stock",
        isBroken: item => isRemoved(item) && item.status === "sold",
    },
    {
        field: "removalReason",
        message: "Say whether it was donated, lost or kept",
        isBroken: item => isRemoved(item) && item.removalReason === null,
    },
    {
        field: "removedDate",
        givesWay: "purchaseDate",
        message: "It can't leave your stock before the purchase date",
        isBroken: item =>
            isRemoved(item) &&
            item.purchaseDate !== null &&
            item.removedDate < item.purchaseDate,
    },
];

/** A reason goes when its removal is undone, so one that comes without a date would be lost. */
export function problemWithRemoval(item, changes) {
    return changes.removalReason && !isRemoved({ ...item, ...changes })
        ? {
              field: "removedDate",
              message: "Choose the date that it left your stock",
          }
        : null;
}
