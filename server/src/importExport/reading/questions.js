// What only the seller can say about a file. Nothing is saved while a question is open.
import { dayText } from "@tagworth/rules/dates";
import { EXPENSES } from "@tagworth/rules/expenses";
import { ANSWERS, SHEET_FIELDS } from "@tagworth/rules/importExport";
import { countText } from "@tagworth/rules/text";

/**
 * @typedef {object} Question
 * @property {string} code
 * @property {string} title
 * @property {string} message
 * @property {string} choice The key of the import's `choices` that answers it.
 * @property {{value: *, label: string}[]} options
 * @property {*} answer Null while the question is open.
 */

export const isOpen = question => question.answer === null;

function answeredBy(choice, choices) {
    return {
        choice,
        options: Object.entries(ANSWERS[choice]).map(([value, label]) => ({
            value,
            label,
        })),
        answer: choices[choice] ?? null,
    };
}

export function tabQuestion({ tabs, tab }) {
    return {
        code: "choose_tab",
        title: "Which tab?",
        message: "This workbook has several tabs. Import one at a time.",
        choice: "tab",
        options: tabs.map(name => ({ value: name, label: name })),
        answer: tab,
    };
}

export function missingColumnQuestion(contents) {
    return {
        code: "choose_columns",
        title: `Where are the ${contents}?`,
        message: `No column looks like the items' ${contents}. Choose the one that holds them.`,
        choice: "columns",
        options: [],
        answer: null,
    };
}

/** An answer settles only the columns in which the `readings` differ, so others can still be asked about. */
export function columnQuestion(
    headings,
    { index, readings },
    { columnAnswers = [] },
) {
    const differing = [...headings.keys()].filter(column =>
        readings.some(
            ({ fields }) => fields[column] !== readings[0].fields[column],
        ),
    );
    return {
        code: "choose_columns",
        title: `What is in “${headings[index]}”?`,
        message: `“${headings[index]}” can be read in ways that give different profits. Choose what it holds.`,
        choice: "columnAnswers",
        options: readings.map(({ fields }) => ({
            value: [
                ...columnAnswers,
                ...differing.map(column => ({
                    index: column,
                    field: fields[column],
                })),
            ],
            label: SHEET_FIELDS[fields[index]] ?? "Counted in another column",
        })),
        answer: null,
    };
}

export function rowKindQuestion(choices) {
    return {
        code: "choose_row_kind",
        title: "What are these rows?",
        message:
            "The headings don't say whether these are sales, stock or purchases. Choose which.",
        ...answeredBy("rowKind", choices),
    };
}

export function statusQuestion({ line, status }, choices) {
    return {
        code: "choose_unmarked_rows",
        title: "Were these sold?",
        message: `Some rows have a price but aren't marked as sold. Line ${line} ${status ? `says “${status}”` : "has no status"}. Choose what such rows are.`,
        ...answeredBy("unmarkedRows", choices),
    };
}

export function quantityQuestion({ line, quantity, quantitySold }, choices) {
    return {
        code: "choose_amounts_for",
        title: "For each one, or for all?",
        message: `Line ${line} has a quantity of ${quantity ?? quantitySold}. Choose what its cost and price are for.`,
        ...answeredBy("amountsFor", choices),
    };
}

export function lotCostQuestion({ line }, choices) {
    return {
        code: "choose_cost_for",
        title: "Which units is the cost for?",
        message: `Line ${line} has sold some of its units, and has some left. Choose which of them its cost is for.`,
        ...answeredBy("costFor", choices),
    };
}

export function signsQuestion({ line }, choices) {
    return {
        code: "choose_opposite_signs",
        title: "Paid, or given back?",
        message: `Line ${line} has one charge with a minus sign and another without. Choose what that means.`,
        ...answeredBy("oppositeSigns", choices),
    };
}

export function soldCountQuestion({ line, quantitySold }, earlier, choices) {
    return {
        code: "choose_sold_counts",
        title: "What does the quantity sold count?",
        message: `Line ${line} has ${quantitySold} sold, and an earlier import had ${earlier.quantitySold}. Choose what the ${quantitySold} counts.`,
        ...answeredBy("soldCounts", choices),
    };
}

export function negativeRowQuestion({ line }, choices) {
    return {
        code: "choose_negative_rows",
        title: "What are the negative rows?",
        message: `Line ${line} has a negative amount and doesn't say why. Choose what such rows are.`,
        ...answeredBy("negativeRows", choices),
    };
}

export function repeatQuestion(charge, countedAs, choices) {
    return {
        code: "choose_repeated_charges",
        title: "Are these in your books already?",
        message: `“${EXPENSES.titleOf(charge)}” on ${dayText(charge.date)} looks like the same money as ${countedAs}. Your answer covers every such row. Check them below.`,
        ...answeredBy("repeatedCharges", choices),
    };
}

export function dateOrderQuestion(doubtfulDate, choices) {
    return {
        code: "choose_date_order",
        title: "How are dates written?",
        message: `The date ${doubtfulDate} could have the day or the month first. Choose which.`,
        ...answeredBy("dateOrder", choices),
    };
}

export function unknownTypeQuestion({ line, unknownType }, choices) {
    return {
        code: "choose_unknown_rows",
        title: "What are these payments?",
        message: `Some rows don't say what their money was for. Line ${line} says “${unknownType}”. Choose what to do with such rows.`,
        ...answeredBy("unknownRows", choices),
    };
}

export function mismatchQuestion(
    { heading, mismatchCount, isAfterFees },
    choices,
) {
    const { options, ...answer } = answeredBy("mismatch", choices);
    return {
        code: "totals_differ",
        title: "The figures don't add up",
        message: `The amounts in ${countText(mismatchCount, "row")} don't come to the file's own “${heading}”. Correct the columns, or choose what to do with the difference.`,
        options: options.filter(({ value }) => isAfterFees || value !== "fees"),
        ...answer,
    };
}
