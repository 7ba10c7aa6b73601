// Finds the sale of a refund whose own source has none: one that was typed, or came in another file.
import { daysBetween } from "@tagworth/rules/dates";
import { groupBy, rising } from "@tagworth/rules/lists";
import { leftToRefund } from "@tagworth/rules/returnRules";
import { isPaymentFor } from "../amounts.js";
import { daysAround } from "../matching/loadRepeats.js";
import { DAYS_TO_RECORD_A_SALE } from "../matching/sameItem.js";
import { similarTitles } from "../matching/similarTitles.js";
import { platformKey } from "../platformNames.js";
import { SHEET } from "../reading/entries.js";
import { plainTitle } from "../titles.js";
import { enteredReturns, isSameAmount, returnValuesOf } from "./returns.js";

// As long as a buyer has for a chargeback.
const MOST_DAYS_TO_A_REFUND = 180;
// Bounds the work for a refund, however many sales share its title.
const MOST_SALES_TO_COMPARE = 100;

const byLatestSale = (a, b) => rising(b.soldDate, a.soldDate);

const titleOf = ({ adjustment }) => plainTitle(adjustment.title ?? "").trim();

const reportOf = ({ origin, saleId }) => `${origin} ${saleId}`;

/**
 * Makes a function that gives the `sale` of one of the `refunds`, and whether the refund `isNamed`
 * for it or only has the amount of its return. Returns that are `taken` are known to be other refunds.
 */
export function saleFinder(refunds, steps, { inventory, known }) {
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

    return (entry, taken) => {
        const values = returnValuesOf(entry.adjustment);
        const latestSalesOf = ids =>
            ids
                .flatMap(inventory.salesOf)
                .filter(sale => couldBeFor(entry, sale, reported))
                .sort(byLatestSale);

        const title = titleOf(entry);
        const named = latestSalesOf(
            [title, ...(similar.get(title) ?? [])]
                .flatMap(each => latestUpTo(values.date, byTitle.get(each)))
                .map(item => item.id),
        );
        const sale = likeliest(named, values, taken);
        if (sale) return { sale, isNamed: true };

        const refundedAlike = latestSalesOf(
            daysAround(values.date, DAYS_TO_RECORD_A_SALE)
                .flatMap(
                    day =>
                        returnsByDayAndAmount.get(`${day} ${values.refund}`) ??
                        [],
                )
                .filter(each => !taken.has(each.id))
                .map(each => each.itemId),
        );
        return { sale: refundedAlike.find(each => mayBeAbout(title, each)) };
    };
}

function likeliest(sales, values, taken) {
    const untakenOn = sale =>
        enteredReturns(sale).filter(
            ({ id, refund }) => !(taken.get(id) >= refund),
        );
    const isThisRefund = each =>
        isSameAmount(each, values) &&
        Math.abs(daysBetween(each.date, values.date)) <= DAYS_TO_RECORD_A_SALE;
    const leftOf = sale => leftToRefund(sale, sale.returns).payment;

    const open = sales.filter(
        sale => leftOf(sale) > 0 || untakenOn(sale).length > 0,
    );
    return (
        open.find(sale => untakenOn(sale).some(isThisRefund)) ??
        open.find(sale => isPaymentFor(sale, values.refund)) ??
        open[0]
    );
}

function latestUpTo(date, latestFirst = []) {
    const start = latestFirst.findIndex(sale => sale.soldDate <= date);
    return start === -1
        ? []
        : latestFirst.slice(start, start + MOST_SALES_TO_COMPARE);
}

export function canBeRefundedOn(date, sale) {
    const days = daysBetween(sale.soldDate, date);
    return days >= 0 && days <= MOST_DAYS_TO_A_REFUND;
}

function couldBeFor({ origin, adjustment }, sale, reported) {
    if (!canBeRefundedOn(adjustment.date, sale)) return false;
    if (origin === SHEET) return true;

    const isOtherOrder = reported.has(
        reportOf({ origin, saleId: sale.saleId }),
    );
    return (
        !isOtherOrder &&
        platformKey(sale.platform ?? origin) === platformKey(origin)
    );
}

/** "eBay" and "blue vase" can both be about a vase that sold on eBay, and so can no words at all. */
export function mayBeAbout(text, sale) {
    const own = plainTitle(text).trim();
    const words = plainTitle(`${sale.title} ${sale.platform ?? ""}`).split(" ");
    return !own || own.split(" ").some(word => words.includes(word));
}
