import { firstProblem } from "./kind.js";

/** A form's schema that also checks `rules`, on `record` as the form would leave it. */
export function formWithRules(schema, rules, record, related) {
    return schema.test((values, { createError }) => {
        const problem = firstProblem(rules, { ...record, ...values }, related);
        return (
            !problem ||
            createError({ path: problem.field, message: problem.message })
        );
    });
}

/** The record's values for the fields of a form. */
export function formValues(schema, record) {
    return Object.fromEntries(
        Object.keys(schema.fields).map(field => [field, record[field]]),
    );
}
