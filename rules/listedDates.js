// An item is listed between its purchase and its sale. Earlier versions and marketplaces' reports
// have dates that are not, so these rules judge only an edit that changes one of the two dates.
const dateOrderRule = (earlier, later, details) => ({
    field: "listedDate",
    dates: [earlier, later],
    isBroken: item =>
        Boolean(item[earlier] && item[later]) && item[later] < item[earlier],
    ...details,
});

export const LISTED_DATE_RULES = [
    dateOrderRule("purchaseDate", "listedDate", {
        message: "The listed date can't be before the purchase date",
        givesWay: "purchaseDate",
    }),
    dateOrderRule("listedDate", "soldDate", {
        message: "The listed date can't be after the sold date",
    }),
];

/** `{field, message}` for a changed date that puts the listing out of order, or null. */
export function problemWithListedDate(item, changes) {
    // A sale that is put back comes with the dates that it had.
    if (changes.saleId) return null;

    const changed = { ...item, ...changes };
    for (const { dates, isBroken, message } of LISTED_DATE_RULES) {
        const field = ["listedDate", ...dates].find(
            name => changed[name] !== item[name],
        );
        if (field && isBroken(changed)) return { field, message };
    }
    return null;
}
