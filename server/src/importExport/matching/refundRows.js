// A sheet has no order numbers, so a refund on a row of its own finds its sale by title and date.
import { isSold } from "@tagworth/rules/itemStatus";
import { groupBy, rising } from "@tagworth/rules/lists";
import { costOf, isPaymentFor, paidFor, sum } from "../amounts.js";
import { bySoldDate, CANCELLED } from "../reading/entries.js";
import { negativeRowQuestion } from "../reading/questions.js";
import { plainTitle } from "../titles.js";
import { otherSheetSales } from "./earlierEntries.js";
import { byKey, keysOf } from "./entryKeys.js";

/** Gives each refund row the `saleKey` of its sale, if it has one. Returns the questions that this raises. */
export function linkRefundRows(entries, known, choices) {
    const rows = entries.filter(entry => entry.isRefundRow);
    if (rows.length === 0) return [];

    const linked = known.earlier.filter(entry => entry.saleKey);
    recallLinks(rows, linked, keysOf(entries));
    const sales = refundableSales(entries, known);
    linked.forEach(sales.noteRefund);

    let question;
    const earliestFirst = rows
        .filter(({ saleKey }) => !saleKey)
        .sort((a, b) => rising(a.adjustment.date, b.adjustment.date));
    for (const row of earliestFirst) {
        const sale = sales.find(row.adjustment);
        const paysItBack =
            sale && isPaymentFor(sale.fields, row.adjustment.refund);
        if (row.isUnexplained && !paysItBack) {
            question ??= negativeRowQuestion(row, choices);
            if (question.answer === "expenses") {
                const { date, note, category } = row.adjustment;
                row.adjustment = {
                    date,
                    note,
                    category,
                    other: costOf(row.adjustment),
                };
                continue;
            }
            if (question.answer !== "refunds") {
                leaveOut(row, "The amount is negative.");
                continue;
            }
        }
        if (sale?.reversed === CANCELLED) leaveOut(row, CANCELLED);
        else if (sale) {
            row.saleKey = sale.key;
            sales.noteRefund(row);
        }
    }
    return question ? [question] : [];
}

function leaveOut(row, reason) {
    const { adjustment } = row;
    Object.assign(row, {
        skip: reason,
        title: adjustment.note,
        amount: costOf(adjustment),
    });
}

/** A row that was imported before keeps its sale, even if its date has been corrected. */
function recallLinks(rows, linked, fileKeys) {
    const refundOf = ({ adjustment }) =>
        `${plainTitle(adjustment.title)}|${adjustment.refund}`;
    const known = byKey(linked);
    const gone = groupBy(
        linked.filter(
            ({ key, saleKey }) => fileKeys.has(saleKey) && !fileKeys.has(key),
        ),
        refundOf,
    );
    for (const row of rows) {
        const earlier = known.get(row.key) ?? gone.get(refundOf(row))?.pop();
        if (!earlier) continue;
        row.key = earlier.key;
        row.saleKey = earlier.saleKey;
        // Recalling its sale would hide that the sale's row has been corrected.
        row.needsNoPlan =
            !fileKeys.has(row.saleKey) &&
            costOf(row.adjustment) === costOf(earlier.adjustment);
    }
}

function refundableSales(entries, known) {
    const inFile = entries.filter(
        ({ fields, skip }) => fields && isSold(fields) && !skip,
    );
    const refunded = new Map();
    const isRefunded = ({ key, fields }) =>
        (refunded.get(key) ?? 0) >= fields.soldPrice;
    const [ofFile, ofOthers] = [
        inFile.sort(bySoldDate),
        otherSheetSales(entries, known),
    ].map(sales => latestSales(sales, isRefunded));

    return {
        noteRefund: ({ saleKey, adjustment }) =>
            refunded.set(
                saleKey,
                sum([refunded.get(saleKey), adjustment.refund]),
            ),

        /** The latest sale before the refund, preferring one that it pays back and that is marked so. */
        find({ title, date, refund }) {
            return [`marked ${refund}`, refund, "any"]
                .map(detail => `${plainTitle(title)}|${detail}`)
                .map(label => ofFile(label, date) ?? ofOthers(label, date))
                .find(Boolean);
        },
    };
}

/** Makes a function that gives the latest sale with a label, up to a date. Sales and dates must come in order. */
function latestSales(sales, isRefunded) {
    const toCome = sales.toReversed();
    const byLabel = new Map();
    return (wanted, date) => {
        while (toCome.at(-1)?.fields.soldDate <= date) {
            const sale = toCome.pop();
            for (const label of labelsOf(sale)) {
                if (!byLabel.has(label)) byLabel.set(label, []);
                byLabel.get(label).push(sale);
            }
        }
        const found = byLabel.get(wanted) ?? [];
        while (found.length > 0 && isRefunded(found.at(-1))) found.pop();
        return found.at(-1);
    };
}

function labelsOf({ fields, reversed }) {
    const title = plainTitle(fields.title);
    const payments = [fields.soldPrice, paidFor(fields)];
    const marked = reversed ? payments.map(cents => `marked ${cents}`) : [];
    return [...marked, ...payments, "any"].map(detail => `${title}|${detail}`);
}
