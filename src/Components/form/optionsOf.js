/** `{ value, label }` options from a table of names. */
export const optionsOf = names =>
    Object.entries(names).map(([value, label]) => ({ value, label }));
