import * as yup from "yup";
import { id } from "../fields.js";

/**
 * @typedef {object} Field
 * @property {yup.Schema} schema What an edit may put in it.
 * @property {*} [blank] What it holds until it is given something. Without one it is required.
 * @property {*} [erased] What a deleted record keeps in a required field, in place of private text.
 * @property {string} [linksTo] The kind, or "photos", whose id it holds.
 * @property {boolean} [isMap] It holds an object, and each key merges by itself.
 * @property {boolean} [isByCurrency] A map from currencies to amounts.
 * @property {boolean} [isDerived] The app fills it, so nobody types it.
 * @property {boolean} [countsAsTyped] Though derived, it stands for something typed that a delete would take along.
 *
 * @typedef {object} Rule
 * @property {(record: object, related: object) => boolean} isBroken
 * @property {string} field The field that a form blames.
 * @property {string|((record: object, related: object) => string)} message
 * @property {string} [givesWay] The field to set aside when two edits break the rule together, if not `field`.
 * @property {string} [code] Makes the refusal a 409 with this code, and not a 400.
 *
 * @typedef {object} Kind
 * @property {string} name Its table, and its name in edits and in the change feed.
 * @property {string} noun
 * @property {number} limit The most that an account can hold, counting deleted ones.
 * @property {Object<string, Field>} fields
 * @property {(record: object) => string} titleOf What a notice calls a record.
 * @property {Rule[]} [rules]
 * @property {(record: object) => object} [related] The records that its rules read, as a filter for each kind.
 * @property {yup.Schema} [id] A UUID unless given.
 * @property {boolean} [hasNaturalId] Two phones can make up the same id, so a second add merges with the first.
 * @property {boolean} [isPermanent] Its records cannot be deleted.
 * @property {boolean} [isSingleton] Every account has exactly one.
 * @property {boolean} [loadsFirst] A verdict needs it, so it does not wait behind a large inventory.
 * @property {(record: object, changes: object) => ?{field: string, message: string}} [problemWithChange] Forbids a move from one valid state to another.
 * @property {(record: object, base: object) => ?string} [whyNotDeleted] Refuses a delete whose sender saw only `base`.
 * @property {{link: string, markOf: (record: object) => object}} [partOf] It counts only while the record at `link` exists. Every write puts `markOf`'s values in that one.
 * @property {(before: ?object, after: object, day: string) => object} [derive] Gives the derived fields after an edit made on `day`.
 * @property {(record: object, edit: object) => object} [presumedBase] What the sender of an edit without a base must have seen.
 * @property {Function} [mergeChange] Replaces last write wins. See merge.js.
 * @property {Function} [mergeCopy] Replaces last write wins for a restored copy.
 */

/**
 * Declares a kind of record. Beside its fields, a record has `id`, `createdAt`, `updatedAt`,
 * `deletedAt` and `editedAt`, the time of each field's last edit. Times are ISO text in UTC, which
 * sorts as time does.
 *
 * @param {Kind} declaration
 */
export function recordKind(declaration) {
    const fields = Object.entries(declaration.fields);
    const mapOf = (entries, part) =>
        Object.fromEntries(entries.map(([name, field]) => [name, field[part]]));
    const where = test => fields.filter(([, field]) => test(field));

    return {
        id: id(),
        rules: [],
        related: () => ({}),
        presumedBase: record => record,
        problemWithChange: () => null,
        whyNotDeleted: () => null,
        ...declaration,
        blank: mapOf(
            where(field => "blank" in field),
            "blank",
        ),
        required: where(field => !("blank" in field)).map(([name]) => name),
        links: mapOf(
            where(field => field.linksTo),
            "linksTo",
        ),
        photoFields: where(field => field.linksTo === "photos").map(
            ([name]) => name,
        ),
        /** The rules that take no related records. */
        ownRules: (declaration.rules ?? []).filter(
            rule => rule.isBroken.length < 2,
        ),
        /** The fields that people type, for forms and routes. */
        schema: yup.object(
            mapOf(
                where(field => !field.isDerived),
                "schema",
            ),
        ),
    };
}

/** The first of `rules` that the record breaks, as `{field, message, code}`, or null. */
export function firstProblem(rules, record, related) {
    const rule = rules.find(({ isBroken }) => isBroken(record, related));
    if (!rule) return null;
    const { field, message, code } = rule;
    const text =
        typeof message === "function" ? message(record, related) : message;
    return { field, message: text, code };
}

/** The other records that a kind's rules read. `matching(kindName, filter)` looks them up. */
export function relatedRecords(kind, record, matching) {
    const related = {};
    for (const [name, filter] of Object.entries(kind.related(record))) {
        related[name] = matching(name, filter).filter(
            other => name !== kind.name || other.id !== record.id,
        );
    }
    return related;
}

/** The values as their fields' schemas read them, less any unknown ones. Throws a ValidationError. */
export function checkedValues(kind, values) {
    const checked = {};
    for (const [name, { schema }] of Object.entries(kind.fields)) {
        if (values[name] === undefined) continue;
        try {
            checked[name] = schema.validateSync(values[name]);
        } catch (error) {
            throw new yup.ValidationError(error.message, values[name], name);
        }
    }
    return checked;
}

/** Throws a ValidationError unless `values` are enough to make a record. */
export function checkRequired(kind, values) {
    const missing = kind.required.find(name => values[name] == null);
    if (missing)
        throw new yup.ValidationError(`${missing} is required`, null, missing);
}
