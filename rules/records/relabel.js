import { groupBy } from "../lists.js";
import { KINDS } from "./kinds.js";
import { isEmpty } from "./values.js";

const RECORDED_IN_A_CURRENCY = KINDS.filter(
    kind => kind.fields.currency && !kind.isSingleton,
);

/**
 * How many records of each kind are in each currency, as a Map of `[{noun, count}]`.
 * `records` has a list for each kind's name.
 */
export function countsByCurrency(records) {
    const counts = new Map();
    for (const { name, noun } of RECORDED_IN_A_CURRENCY) {
        for (const [currency, group] of groupBy(
            records[name],
            record => record.currency,
        ))
            counts.set(currency, [
                ...(counts.get(currency) ?? []),
                { noun, count: group.length },
            ]);
    }
    return counts;
}

/**
 * The edits which say that everything recorded in `from` was in `to` all along. No figure changes,
 * and a setting that already has an amount in `to` keeps it.
 */
export function relabelEdits(records, from, to) {
    return KINDS.flatMap(kind =>
        records[kind.name].flatMap(record => {
            const fields = relabelledFields(kind, record, from, to);
            return isEmpty(fields)
                ? []
                : [{ kind, action: "change", recordId: record.id, fields }];
        }),
    );
}

function relabelledFields(kind, record, from, to) {
    if (RECORDED_IN_A_CURRENCY.includes(kind))
        return record.currency === from ? { currency: to } : {};

    const fields = {};
    for (const [name, { isByCurrency }] of Object.entries(kind.fields)) {
        const amounts = record[name];
        if (isByCurrency && amounts[from] != null && amounts[to] == null)
            fields[name] = { [to]: amounts[from], [from]: null };
    }
    return fields;
}
