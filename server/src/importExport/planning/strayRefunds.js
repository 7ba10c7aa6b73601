// Finds the sale of a refund whose own source has none: one that was typed, or came in another file.
import { daysBetween } from "@tagworth/rules/dates";
import { groupBy, pick, rising } from "@tagworth/rules/lists";
import { leftToRefund } from "@tagworth/rules/returnRules";
import { costOf, isPaymentFor } from "../amounts.js";
import { daysAround } from "../matching/loadRepeats.js";
import { DAYS_TO_RECORD_A_SALE } from "../matching/sameItem.js";
import { similarTitles } from "../matching/similarTitles.js";
import { platformKey } from "../platformNames.js";
import { SHEET } from "../reading/entries.js";
import { plainTitle } from "../titles.js";
import { itemStep } from "./itemStep.js";
import { sameReturnAs } from "./returns.js";

// As long as a buyer has for a chargeback.
const MOST_DAYS_TO_A_REFUND = 180;
// Bounds the work for a refund, however many sales share its title.
const MOST_SALES_TO_COMPARE = 100;

const byLatestSale = (a, b) => rising(b.soldDate, a.soldDate);

const titleOf = ({ adjustment }) => plainTitle(adjustment.title ?? "").trim();

const reportOf = ({ origin, saleId }) => `${origin} ${saleId}`;

const valuesOf = ({ date, refund, fees = 0, returnPostage = 0 }) => ({
    date,
    refund,
    feesRefunded: Math.max(0, -fees),
    returnPostage: Math.max(0, returnPostage),
});

/**
 * Makes each of the `refunds` a return, or finds the return that it is already, and says so in its
 * `countedBy`. One from an earlier import has no `line`, and goes only to this file's `steps`.
 *
 * @returns {import("./itemStep.js").ItemStep[]} Those of this file's refunds that add or change a return.
 */
export function placeRefunds(refunds, steps, context) {
    if (refunds.length === 0) return [];
    const findSale = saleFinder(refunds, steps, context);
    const takenBy = takenReturns(context.known.earlier);
    const stepsByItem = new Map(steps.map(step => [step.itemId, step]));

    const earliestFirst = refunds.toSorted((a, b) =>
        rising(a.adjustment.date, b.adjustment.date),
    );
    return earliestFirst.flatMap(entry => {
        const takenReturnIds = takenBy(entry.origin);
        const sale = findSale(entry, takenReturnIds);
        const saleStep = stepsByItem.get(sale?.id);
        if (!sale || !(entry.line || saleStep)) return [];

        const step = refundStep({ ...entry, takenReturnIds }, sale, context);
        if (step.skip) return [];

        const [id] = step.returnIds;
        const isNew = !sale.returns.some(each => each.id === id);
        takenReturnIds.add(id);
        entry.countedBy = {
            [id]: isNew
                ? lossBy(step.changedReturns[0])
                : costOf(entry.adjustment),
        };
        if (entry.line) return step.changedReturns.length > 0 ? step : [];

        if (isNew) addReturnsTo(saleStep, step);
        return [];
    });
}

function refundStep(entry, sale, context) {
    const fields = pick(sale, [
        "status",
        "title",
        "soldPrice",
        "shippingCharged",
    ]);
    const refundedSale = {
        ...entry,
        fields,
        returns: [valuesOf(entry.adjustment)],
    };
    return itemStep(
        refundedSale,
        { item: sale, isGuess: true },
        undefined,
        context,
    );
}

/** The preview then shows an earlier import's refund in the row of its sale. */
function addReturnsTo(saleStep, { entry, changedReturns }) {
    const returns = [...(saleStep.entry.returns ?? []), ...entry.returns];
    saleStep.entry = { ...saleStep.entry, returns };
    saleStep.changedReturns.push(...changedReturns);
}

const lossBy = ({ refund, feesRefunded, returnPostage }) =>
    refund - feesRefunded + returnPostage;

/** Makes a function that gives the ids of the returns that an origin's refunds stand for. One source never tells of a refund twice. */
function takenReturns(earlier) {
    const placed = groupBy(
        earlier.filter(entry => entry.countedBy),
        entry => entry.origin,
    );
    const ids = new Map();
    return origin => {
        if (!ids.has(origin))
            ids.set(
                origin,
                new Set(
                    placed
                        .get(origin)
                        ?.flatMap(entry => Object.keys(entry.countedBy)),
                ),
            );
        return ids.get(origin);
    };
}

function saleFinder(refunds, steps, { inventory, known }) {
    const items = inventory
        .allPlanned()
        .filter(item => !item.deletedAt && item.currency === known.currency);
    const latestFirst = items
        .flatMap(item => inventory.salesOf(item.id))
        .sort(byLatestSale);
    const byTitle = groupBy(latestFirst, sale => plainTitle(sale.title));
    const similar = similarTitles(refunds.map(titleOf), [...byTitle.keys()]);
    const returnsByDayAndAmount = groupBy(
        items.flatMap(item => item.returns),
        each => `${each.date} ${each.refund}`,
    );
    const reported = new Set(
        [
            ...known.earlier,
            ...steps.map(({ entry, saleId }) => ({
                origin: entry.origin,
                saleId,
            })),
        ].map(reportOf),
    );

    return (entry, takenReturnIds) => {
        const values = valuesOf(entry.adjustment);
        const latestSalesOf = ids =>
            ids
                .flatMap(inventory.salesOf)
                .filter(sale => couldBeFor(entry, sale, reported))
                .sort(byLatestSale);
        const leftOf = sale => leftToRefund(sale, sale.returns);
        const enteredOn = sale =>
            sameReturnAs(
                values,
                leftOf(sale),
                sale.returns.filter(
                    ({ id, saleId }) =>
                        saleId === sale.saleId && !takenReturnIds.has(id),
                ),
            );
        const isNear = saleReturn =>
            saleReturn &&
            Math.abs(daysBetween(saleReturn.date, values.date)) <=
                DAYS_TO_RECORD_A_SALE;

        const title = titleOf(entry);
        const named = latestSalesOf(
            [title, ...(similar.get(title) ?? [])]
                .flatMap(each => latestUpTo(values.date, byTitle.get(each)))
                .map(item => item.id),
        ).filter(sale => enteredOn(sale) || leftOf(sale).payment > 0);
        const refundedAlike = latestSalesOf(
            daysAround(values.date, DAYS_TO_RECORD_A_SALE)
                .flatMap(
                    day =>
                        returnsByDayAndAmount.get(`${day} ${values.refund}`) ??
                        [],
                )
                .map(each => each.itemId),
        ).filter(sale => !title || sharesAWord(title, sale));

        return (
            [...named, ...refundedAlike].find(sale =>
                isNear(enteredOn(sale)),
            ) ??
            named.find(sale => isPaymentFor(sale, values.refund)) ??
            named[0]
        );
    };
}

function latestUpTo(date, latestFirst = []) {
    const start = latestFirst.findIndex(sale => sale.soldDate <= date);
    return start === -1
        ? []
        : latestFirst.slice(start, start + MOST_SALES_TO_COMPARE);
}

function couldBeFor({ origin, adjustment }, sale, reported) {
    const days = daysBetween(sale.soldDate, adjustment.date);
    if (days < 0 || days > MOST_DAYS_TO_A_REFUND) return false;
    if (origin === SHEET) return true;

    const isOtherOrder = reported.has(
        reportOf({ origin, saleId: sale.saleId }),
    );
    return (
        !isOtherOrder &&
        platformKey(sale.platform ?? origin) === platformKey(origin)
    );
}

/** "eBay refund" and "Refund, blue vase" both say which sale they are for. */
function sharesAWord(title, sale) {
    const words = plainTitle(`${sale.title} ${sale.platform ?? ""}`).split(" ");
    return title.split(" ").some(word => words.includes(word));
}
