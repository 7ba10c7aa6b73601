// "Values" are some of a record's fields. A path names one value: "title", or "minProfits.USD"
// for a key of a map field.
import isEqual from "fast-deep-equal";

export function valueAt(record, path) {
    const [name, key] = path.split(".");
    return key ? record[name][key] : record[name];
}

/** The declared fields of `values` for which `keep(path, value, field)` is true. */
export function filterValues(kind, values, keep) {
    const kept = {};
    for (const name in kind.fields) {
        const field = kind.fields[name];
        if (values[name] === undefined) continue;
        if (!field.isMap) {
            if (keep(name, values[name], field)) kept[name] = values[name];
            continue;
        }
        for (const [key, value] of Object.entries(values[name])) {
            if (keep(`${name}.${key}`, value, field))
                kept[name] = { ...kept[name], [key]: value };
        }
    }
    return kept;
}

export const isEmpty = values => Object.keys(values).length === 0;

/** Those of `values` that `record` does not hold already. */
export const changedValues = (kind, record, values) =>
    filterValues(
        kind,
        values,
        (path, value) => !isEqual(value, valueAt(record, path)),
    );

export const withoutBlanks = (kind, values) =>
    changedValues(kind, kind.blank, values);

/** A record as it is sent and stored on a phone. Whoever reads it fills the blanks in again. */
export function compact(kind, record) {
    const { id, createdAt, updatedAt, editedAt, deletedAt } = record;
    const rest = deletedAt ? { deletedAt } : withoutBlanks(kind, record);
    return { id, createdAt, updatedAt, editedAt, ...rest };
}

/** The record with `values` put in it, each noted as edited at `instant`. */
export function withValues(kind, record, values, instant) {
    const edited = { ...record, editedAt: { ...record.editedAt } };
    for (const [name, value] of Object.entries(values)) {
        const { isMap } = kind.fields[name];
        const paths = isMap
            ? Object.keys(value).map(key => `${name}.${key}`)
            : [name];
        edited[name] = isMap ? { ...record[name], ...value } : value;
        for (const path of paths) edited.editedAt[path] = instant;
    }
    edited.updatedAt = laterOf(record.updatedAt, instant);
    return edited;
}

export const laterOf = (a, b) => (a > b ? a : b);

/** When a value was last edited. One that never was counts as older than any edit. */
export const timeOfEdit = (record, path) => record.editedAt[path] ?? "";

/** The record with those of `values` that no later edit has replaced. */
export function lastWriteWins(kind, record, values, instant) {
    const winning = filterValues(
        kind,
        values,
        path => timeOfEdit(record, path) <= instant,
    );
    return withValues(kind, record, winning, instant);
}

/** The record with each value that another copy of it has edited later. */
export function withLaterValues(kind, record, copy) {
    let merged = record;
    for (const [path, instant] of Object.entries(copy.editedAt)) {
        if (instant <= timeOfEdit(record, path)) continue;
        const value = filterValues(kind, copy, other => other === path);
        merged = withValues(kind, merged, value, instant);
    }
    return merged;
}

export const hasLaterEdits = (record, other) =>
    Object.entries(record.editedAt).some(
        ([path, instant]) => instant > timeOfEdit(other, path),
    );

/** Whether a record is live and has every value of `filter`. */
export const matches = (record, filter) =>
    !record.deletedAt &&
    Object.entries(filter).every(([name, value]) => record[name] === value);
