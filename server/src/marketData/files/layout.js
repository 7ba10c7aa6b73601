// How an operator describes a file of sales that is not in Tagworth's own format.
import { CURRENCIES } from "@tagworth/rules/money";
import * as yup from "yup";

const REQUIRED = ["title", "sold_price", "currency", "sold_date", "platform"];
const OPTIONAL = [
    "sale_id",
    "url",
    "condition",
    "category",
    "barcode",
    "photo",
];
const COLUMNS = [...REQUIRED, ...OPTIONAL];

/**
 * @typedef {object} Layout
 * @property {Object<string, string>} [columns] The file's own heading for each column that it calls something else.
 * @property {string} [platform] That of every sale that states none.
 * @property {string} [currency] Likewise.
 * @property {string} [dateLanguage] A language tag such as "de" or "en-GB".
 */
export const layoutSchema = yup.object({
    columns: yup
        .object(
            Object.fromEntries(
                COLUMNS.map(column => [column, yup.string().min(1)]),
            ),
        )
        .default(undefined)
        .exact(
            `\${properties} is not one of the columns ${COLUMNS.join(", ")}`,
        ),
    platform: yup.string().trim().min(1),
    currency: yup.string().uppercase().oneOf(Object.keys(CURRENCIES)),
    dateLanguage: yup.string().test({
        message: "${path} must be a language tag such as de or en-GB",
        test: tag =>
            tag === undefined ||
            (/^[a-z]{2,3}(-[a-z]{2})?$/i.test(tag) &&
                Intl.DateTimeFormat.supportedLocalesOf(tag).length > 0),
    }),
});

/** What readRecords should look for. A column that the operator named must be there. */
export function columnsOf(layout) {
    const headings = layout.columns ?? {};
    const isRequired = column =>
        column in headings || (REQUIRED.includes(column) && !layout[column]);
    return {
        headings,
        required: COLUMNS.filter(isRequired),
        optional: COLUMNS.filter(column => !isRequired(column)),
    };
}

/** The record with the layout's platform and currency where it has none. */
export function completed(record, { platform = "", currency = "" }) {
    return {
        ...record,
        platform: record.platform || platform,
        currency: record.currency || currency,
    };
}

export const missingColumnOf = record =>
    REQUIRED.find(column => record[column] === "");
