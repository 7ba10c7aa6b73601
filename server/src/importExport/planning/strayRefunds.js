// What becomes of a refund whose own source has no sale for it.
import { groupBy, pick, rising } from "@tagworth/rules/lists";
import { leftToRefund } from "@tagworth/rules/returnRules";
import { costOf, sum } from "../amounts.js";
import { itemStep } from "./itemStep.js";
import { saleFinder } from "./refundedSale.js";
import {
    enteredReturns,
    isSameAmount,
    lossBy,
    overlapOf,
    returnValuesOf,
    theReturnOf,
} from "./returns.js";

/**
 * Makes each of the `refunds` a return, or finds the return that it is already, and says so in its
 * `countedBy`. One from an earlier import has no `line`, and goes only to this file's `steps`.
 * `isSameMoney` asks the seller unless both title and amount agree.
 *
 * @returns {import("./itemStep.js").ItemStep[]} Those of this file's refunds that add or change a return.
 */
export function placeRefunds(refunds, steps, context, isSameMoney) {
    if (refunds.length === 0) return [];
    const findSale = saleFinder(refunds, steps, context);
    const takenBy = takenReturns(context.known.earlier);
    const stepsByItem = new Map(steps.map(step => [step.itemId, step]));

    const earliestFirst = refunds.toSorted((a, b) =>
        rising(a.adjustment.date, b.adjustment.date),
    );
    return earliestFirst.flatMap(entry => {
        const taken = takenBy(entry.origin);
        const { sale, isNamed } = findSale(entry, taken);
        const saleStep = stepsByItem.get(sale?.id);
        if (!sale || !(entry.line || saleStep)) return [];

        const whole = largerReturn(entry, sale, taken);
        const isInDoubt = whole || !isNamed;
        if (isInDoubt && !isSameMoney(entry.adjustment, theReturnOf(sale))) {
            const { payment } = leftToRefund(sale, sale.returns);
            if (!isNamed || entry.adjustment.refund > payment) {
                entry.isSeparate = true;
                return [];
            }
        } else if (whole) {
            countBy(whole.id, partCountedBy(whole, entry), entry, taken);
            entry.countedAs = `part of ${theReturnOf(sale)}`;
            return [];
        }

        const step = placeOnSale(entry, sale, taken, context);
        if (step.skip || step.changedReturns.length === 0) return [];
        if (entry.line) return step;
        if (entry.returnIds) addReturnsTo(saleStep, step);
        return [];
    });
}

/** A return that could be the sum of this refund and others. */
function largerReturn({ adjustment }, sale, taken) {
    const values = returnValuesOf(adjustment);
    const returns = enteredReturns(sale);
    if (returns.some(each => !taken.has(each.id) && isSameAmount(each, values)))
        return undefined;
    return returns.find(
        ({ id, refund }) => refund >= sum([taken.get(id), values.refund]),
    );
}

/** Fees given back and postage are left over if the return has none. */
function partCountedBy({ feesRefunded, returnPostage }, { adjustment }) {
    return sum([
        adjustment.refund,
        feesRefunded > 0 ? adjustment.fees : 0,
        returnPostage > 0 ? adjustment.returnPostage : 0,
    ]);
}

function placeOnSale(entry, sale, taken, context) {
    const values = returnValuesOf(entry.adjustment);
    const refundedSale = {
        ...entry,
        fields: pick(sale, ["status", "title", "soldPrice", "shippingCharged"]),
        returns: [values],
        takenReturns: taken,
    };
    const step = itemStep(
        refundedSale,
        { item: sale, isGuess: true },
        undefined,
        context,
    );
    if (step.skip) return step;

    const [id] = step.returnIds;
    const entered = enteredReturns(sale).filter(each => !taken.has(each.id));
    if (entered.some(each => each.id === id)) {
        countBy(id, costOf(entry.adjustment), entry, taken);
        entry.countedAs = theReturnOf(sale);
    } else {
        const cents =
            lossBy(step.changedReturns[0]) + overlapOf(values, sale, entered);
        countBy(id, cents, entry, taken);
        entry.returnIds = [id];
    }
    return step;
}

function countBy(returnId, cents, entry, taken) {
    entry.countedBy = { [returnId]: cents };
    noteTaken(taken, entry);
}

function noteTaken(taken, { countedBy, adjustment }) {
    for (const id of Object.keys(countedBy))
        taken.set(id, sum([taken.get(id), adjustment.refund]));
}

/** The preview then shows an earlier import's refund in the row of its sale. */
function addReturnsTo(saleStep, { entry, changedReturns }) {
    const returns = [...(saleStep.entry.returns ?? []), ...entry.returns];
    saleStep.entry = { ...saleStep.entry, returns };
    saleStep.changedReturns.push(...changedReturns);
}

/**
 * Makes a function that gives, by each return's id, the cents that an origin's refunds stand for.
 * One source never tells of a refund twice.
 */
function takenReturns(earlier) {
    const placed = groupBy(
        earlier.filter(entry => entry.countedBy),
        entry => entry.origin,
    );
    const taken = new Map();
    return origin => {
        if (!taken.has(origin)) {
            taken.set(origin, new Map());
            for (const entry of placed.get(origin) ?? [])
                noteTaken(taken.get(origin), entry);
        }
        return taken.get(origin);
    };
}
