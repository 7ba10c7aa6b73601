// Settles how to read a home-made sheet: by its headings, then by its own totals, then by asking.
import { sumOf } from "@tagworth/rules/lists";
import { locateColumns } from "../reading/columns.js";
import { conventionsOf } from "../reading/conventions.js";
import { noteIn } from "../reading/notes.js";
import {
    columnQuestion,
    isOpen,
    missingColumnQuestion,
    rowKindQuestion,
    statusQuestion,
} from "../reading/questions.js";
import { doubtfulAmounts, firstReading } from "./doubtfulAmounts.js";
import { doubtfulColumn } from "./doubtfulColumn.js";
import { guessColumns } from "./guessColumns.js";
import { changed, withField } from "./readings.js";
import { PRICE_FIELDS } from "./rowAmounts.js";
import { columnsFor, firstUnmarkedRow, rowKindShownBy } from "./rowKind.js";
import { amountAt, sheetColumns } from "./sheetColumns.js";
import { sheetLayout } from "./sheetLayout.js";
import { trialsOn } from "./trials.js";

/** The sheet's `layout` and each column's field, with the `questions` that they depend on. */
export function interpretSheet(table, choices) {
    const { columns, rowKind, questions } = columnsOf(table, choices);
    const fields = columns.map(column => column.field);
    const headingOf = field => columns[fields.indexOf(field)]?.words ?? "";
    const first = firstReading(fields, headingOf);

    const rows = itemRows(table, fields);
    const conventions = conventionsOf(
        rows,
        locateColumns({ columns: sheetColumns(first) }, fields),
    );
    const doubts = doubtfulAmounts(first, { rows, conventions, headingOf });
    const trials = trialsOn(rows, first, { conventions, doubts });
    let reading = trials.best(first, [
        ...doubts.flatMap(({ changes }) => changes),
        ...fieldChanges(columns),
    ]);

    if (!questions.some(isOpen)) {
        const column = doubtfulColumn(columns, reading, trials);
        if (column)
            questions.push(columnQuestion(table.headings, column, choices));
        const asked = askAbout(doubts, reading, trials, choices);
        questions.push(...asked.questions);
        reading = asked.reading;

        const unmarked = firstUnmarkedRow(columns, rows);
        if (unmarked) questions.push(statusQuestion(unmarked, choices));
    }
    return {
        layout: sheetLayout(reading, {
            ownTotal: trials.ownTotalUnder(reading),
            chargeSigns: trials.chargeSignsUnder(reading),
            hasSoldCounts: reading.fields.includes("quantitySold"),
            hasSoldTicks: /\bsold\b/.test(headingOf("status")),
            unmarkedRows: choices.unmarkedRows,
            areAllExpenses: rowKind === "expenses",
            hasExpenses: /^(expenses?|money out)$/.test(headingOf("fees")),
            hasOneDate: /^(transaction )?date( time)?$/.test(
                headingOf("soldDate"),
            ),
        }),
        fields: reading.fields,
        questions,
        columns: columns.map(({ cells }, index) => ({
            heading: table.headings[index],
            example: cells[0] ?? "",
            field: reading.fields[index],
        })),
        unusedAmounts: [...columns.keys()]
            .filter(index => columns[index].isMoney && !reading.fields[index])
            .map(index => ({
                label: `Column “${table.headings[index]}”`,
                amount: Math.abs(
                    sumOf(rows, row => amountAt(row, index, conventions)),
                ),
            })),
    };
}

/** The `questions` for the doubts that the totals leave, and the `reading` by their answers. One answer can settle the next doubt. */
function askAbout(doubts, start, trials, choices) {
    const questions = [];
    let reading = start;
    for (const { changes, ask, answerToChange } of doubts) {
        const rowInDoubt = change =>
            trials.rowInDoubt(reading, change(reading));
        const unsettled = changes.filter(rowInDoubt);
        if (unsettled.length === 0) continue;

        const question = ask(rowInDoubt(unsettled[0]), choices);
        questions.push(question);
        if (isOpen(question)) break;
        if (question.answer === answerToChange)
            reading = changed(reading, ...unsettled);
    }
    return { reading, questions };
}

function columnsOf({ names, rows }, choices) {
    const guessed = guessColumns(names, rows);
    const shownKind = rowKindShownBy(guessed);
    const rowKind = choices.rowKind ?? shownKind;
    const columns = choices.columns
        ? guessed.map((column, index) => ({
              ...column,
              field: choices.columns[index] ?? null,
              alternatives: [],
          }))
        : withAnswers(columnsFor(rowKind ?? "sales", guessed), choices);
    const has = field => columns.some(column => column.field === field);

    if (!has("title"))
        return { columns, questions: [missingColumnQuestion("titles")] };
    const questions =
        shownKind || choices.columns ? [] : [rowKindQuestion(choices)];
    const areSales = choices.columns ? has("soldDate") : rowKind === "sales";
    if (areSales && !PRICE_FIELDS.some(has))
        questions.push(missingColumnQuestion("sold prices"));
    return { columns, rowKind, questions };
}

function withAnswers(columns, { columnAnswers = [] }) {
    return columns.map((column, index) => {
        const answer = columnAnswers.findLast(each => each.index === index);
        return answer
            ? { ...column, field: answer.field, alternatives: [] }
            : column;
    });
}

/** The rows that are not totals or notes. */
function itemRows({ rows, headings }, fields) {
    const titleColumn = fields.indexOf("title");
    return rows.filter(
        ({ cells }) => !noteIn({ title: cells[titleColumn] }, cells, headings),
    );
}

/** Leaving a column out comes last, so that a reading which keeps its money wins a tie. */
function fieldChanges(columns) {
    const has = field => columns.some(column => column.field === field);
    // A payout says nothing of the cost, and may say nothing of the postage, so any amount could hide there.
    function canBeChecked(from, to) {
        // On its own, this would leave the sheet with no price to check.
        if (to === "quantitySold") return false;
        if (to === "extraCost")
            return has("cost") && (has("profit") || has("total"));
        return (
            has("profit") || !(from === "shippingCharged" && to === "shipping")
        );
    }
    return columns
        .flatMap(({ field: from, alternatives }, index) =>
            alternatives
                .filter(to => canBeChecked(from, to))
                .map(field => ({ index, field })),
        )
        .sort((a, b) => (a.field === null) - (b.field === null))
        .map(({ index, field }) => withField(index, field));
}
