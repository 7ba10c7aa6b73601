// What a sheet's headings leave open about how its amounts count.
import { indexesOf } from "../reading/columns.js";
import {
    lotCostQuestion,
    quantityQuestion,
    signsQuestion,
} from "../reading/questions.js";
import { PER_UNIT, WHOLE_ROW } from "./headings.js";
import { withFieldIn } from "./readings.js";
import { unitsLeftIn } from "./rowAmounts.js";
import { amountAt } from "./sheetColumns.js";

const UNIT_FIELDS = ["soldPrice", "cost", "listPrice"];
const COST_FIELDS = ["cost", "extraCost"];
const CHARGE_FIELDS = ["extraCost", "fees", "extraFees", "shipping"];

/**
 * @typedef {object} Doubt
 * @property {import("./readings.js").Change[]} changes Those that the headings allow.
 * @property {object[]} rows Rows in which it matters, and which a sample might miss.
 * @property {Function} ask Makes the question, for when the sheet's totals don't settle it.
 * @property {string} answerToChange
 */

/** The reading that the headings give, before anything is tried or asked. */
export function firstReading(fields, headingOf) {
    const perUnit = UNIT_FIELDS.filter(field =>
        PER_UNIT.test(headingOf(field)),
    );
    const perLot = COST_FIELDS.filter(field =>
        /\blot\b/.test(headingOf(field)),
    );
    return { fields, perUnit, perLot, unsigned: [] };
}

/** @returns {Doubt[]} */
export function doubtfulAmounts(reading, { rows, conventions, headingOf }) {
    return [
        mayBePerUnit(reading, headingOf),
        mayBePerLot(reading, rows),
        mayAllBeCharges(reading, rows, conventions),
    ];
}

function mayBePerUnit({ fields, perUnit }, headingOf) {
    const hasQuantity = fields.some(field => field?.startsWith("quantity"));
    const isOpen = field =>
        hasQuantity &&
        fields.includes(field) &&
        !perUnit.includes(field) &&
        !WHOLE_ROW.test(headingOf(field));
    return {
        changes: UNIT_FIELDS.filter(isOpen).map(field =>
            withFieldIn("perUnit", field),
        ),
        rows: [],
        ask: quantityQuestion,
        answerToChange: "each",
    };
}

function mayBePerLot({ fields }, rows) {
    function isPartlySold({ cells }) {
        const countOf = field => Number(cells[fields.indexOf(field)]) || null;
        return unitsLeftIn({
            quantity: countOf("quantity"),
            quantitySold: countOf("quantitySold"),
            quantityLeft: countOf("quantityLeft"),
        });
    }
    const partlySold = rows.filter(isPartlySold);
    return {
        changes:
            partlySold.length > 0
                ? COST_FIELDS.map(field => withFieldIn("perLot", field))
                : [],
        rows: partlySold,
        ask: lotCostQuestion,
        answerToChange: "bought",
    };
}

/** A label of -5 and packaging of 1 were both paid, but a fee of 5 and an adjustment of -1 come to 4. */
function mayAllBeCharges({ fields }, rows, conventions) {
    function rowsWithBothSigns(field) {
        const indexes = indexesOf(field, fields);
        if (indexes.length < 2) return [];
        return rows.filter(row => {
            const amounts = indexes.map(index =>
                amountAt(row, index, conventions),
            );
            return Math.min(...amounts) < 0 && Math.max(...amounts) > 0;
        });
    }
    const mixed = CHARGE_FIELDS.map(rowsWithBothSigns);
    return {
        changes: CHARGE_FIELDS.filter(
            (_, index) => mixed[index].length > 0,
        ).map(field => withFieldIn("unsigned", field)),
        rows: mixed.flat(),
        ask: signsQuestion,
        answerToChange: "charges",
    };
}
