import { randomUUID } from "node:crypto";
import { leftToRefund } from "@tagworth/rules/returnRules";
import { keptSale } from "@tagworth/rules/returns";
import { totalOf } from "../amounts.js";
import { isFullyRefunded } from "./settle.js";

/**
 * The returns that an entry's refunds come to on `sale`. Gives all the item's `returns` as they
 * will be, those that are `changedReturns`, and the `returnIds` for the entry to remember.
 * The entry's `takenReturns`, if it has any, are known to be other refunds.
 */
export function planReturns(sale, entry, previous, mayRestock) {
    const { returns: wanted = [], returnIds: knownIds = [] } = entry;
    if (wanted.length === 0)
        return { returns: sale.returns, changedReturns: [] };

    const returns = new Map(sale.returns.map(each => [each.id, each]));
    const returnIds = [...knownIds];
    const changedReturns = [];
    function put(saleReturn) {
        returns.set(saleReturn.id, saleReturn);
        changedReturns.push(saleReturn);
    }

    const isFree = ({ id }) =>
        !returnIds.includes(id) && !entry.takenReturns?.has(id);
    const sameTotal =
        knownIds.length === 0
            ? withSameTotal(wanted, enteredReturns(sale).filter(isFree))
            : null;

    for (const [place, values] of wanted.entries()) {
        if (returnIds[place]) {
            const saved = returns.get(returnIds[place]);
            const news =
                saved && newsFor(saved, values, previous?.returns?.[place]);
            if (news) put({ ...saved, ...news });
            continue;
        }
        const onSale = [...returns.values()].filter(
            ({ saleId }) => saleId === sale.saleId,
        );
        const left = leftToRefund(sale, onSale);
        const free = enteredReturns(sale).filter(isFree);
        const overlap = overlapOf(values, { ...sale, returns: onSale }, free);
        const refund = Math.min(values.refund - overlap, left.payment);
        const entered =
            sameTotal?.[place] ??
            free.find(each => isSameAmount(each, values)) ??
            (refund === 0 ? free[0] : undefined);
        returnIds[place] = entered?.id ?? randomUUID();
        if (entered) {
            const saved = returns.get(entered.id);
            const { fees, postage } = blanksFilled(entered, values, left);
            if (saved && fees + postage > 0)
                put({
                    ...saved,
                    feesRefunded: saved.feesRefunded + fees,
                    returnPostage: saved.returnPostage + postage,
                });
            continue;
        }

        const restock =
            mayRestock &&
            place === wanted.length - 1 &&
            isFullyRefunded(entry) &&
            !onSale.some(each => each.restock);
        put({
            id: returnIds[place],
            itemId: sale.id,
            saleId: sale.saleId,
            date: values.date > sale.soldDate ? values.date : sale.soldDate,
            refund,
            feesRefunded: Math.min(values.feesRefunded, left.fees),
            returnPostage: values.returnPostage,
            restock,
            sale: restock ? keptSale(sale) : null,
        });
    }
    return { returns: [...returns.values()], changedReturns, returnIds };
}

/** A sale's returns, and one that stands for what an import before version 1.2 took off its price. */
export function enteredReturns(sale) {
    const isOfSale = ({ saleId }) => saleId === sale.saleId;
    const returns = sale.returns.filter(isOfSale);
    const reported = sale.imports.find(
        entry => entry.isClosed && isOfSale(entry),
    )?.fields;
    if (!(reported?.soldPrice > sale.soldPrice)) return returns;

    const inPrice = {
        id: sale.saleId,
        date: sale.soldDate,
        refund: reported.soldPrice - sale.soldPrice,
        feesRefunded: Math.max(0, (reported.fees ?? 0) - sale.fees),
    };
    return [...returns, inPrice];
}

export const returnValuesOf = ({
    date,
    refund,
    fees = 0,
    returnPostage = 0,
}) => ({
    date,
    refund,
    feesRefunded: Math.max(0, -fees),
    returnPostage: Math.max(0, returnPostage),
});

export const theReturnOf = sale => `the refund on “${sale.title}”`;

const netOf = ({ refund, feesRefunded }) => refund - feesRefunded;

export const lossBy = saleReturn =>
    netOf(saleReturn) + saleReturn.returnPostage;

/** One source can give a refund less the fees that came back. */
export const isSameAmount = (a, b) =>
    a.refund === b.refund || netOf(a) === netOf(b);

/** The cents of a refund that the `entered` returns must hold already, since the sale has no room for both. */
export function overlapOf({ refund }, sale, entered) {
    return refund > leftToRefund(sale, sale.returns).payment
        ? Math.min(refund, totalOf(entered, "refund"))
        : 0;
}

/** The fees given back and the postage that a refund adds to a return which was entered without them. */
function blanksFilled(entered, values, left) {
    const lacksFees =
        entered.feesRefunded === 0 && entered.refund !== netOf(values);
    return {
        fees: lacksFees ? Math.min(values.feesRefunded, left.fees) : 0,
        postage: entered.returnPostage === 0 ? values.returnPostage : 0,
    };
}

/** One source can give as a single refund what another gives in parts. Gives a return for each of `wanted`, or null. */
function withSameTotal(wanted, entered) {
    return entered.length > 0 &&
        totalOf(entered, "refund") === totalOf(wanted, "refund")
        ? wanted.map((values, place) => entered[place] ?? entered.at(-1))
        : null;
}

/** The values that the file has changed and the seller has not, or null. */
function newsFor(saved, values, previous = {}) {
    const news = Object.entries(values).filter(
        ([field, value]) =>
            value !== saved[field] && saved[field] === previous[field],
    );
    return news.length > 0 ? Object.fromEntries(news) : null;
}
