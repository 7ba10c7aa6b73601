/**
 * One way to read a home-made sheet.
 *
 * @typedef {object} Reading
 * @property {(?string)[]} fields What each column holds.
 * @property {string[]} perUnit The fields whose amounts are to be multiplied by the quantity.
 * @property {string[]} perLot The costs that are for a row's unsold units too.
 * @property {string[]} unsigned The fields whose columns are all charges, whatever their signs.
 *
 * @typedef {(reading: Reading) => Reading} Change
 */

/** @returns {Change} */
export const withField = (index, field) => reading => ({
    ...reading,
    fields: reading.fields.with(index, field),
});

/** @returns {Change} It adds a field to one of the reading's lists, such as `perUnit`. */
export const withFieldIn = (list, field) => reading => ({
    ...reading,
    [list]: [...reading[list], field],
});

export const changed = (reading, ...changes) =>
    changes.reduce((soFar, change) => change(soFar), reading);
