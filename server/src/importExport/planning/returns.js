import { randomUUID } from "node:crypto";
import { leftToRefund } from "@tagworth/rules/returnRules";
import { keptSale } from "@tagworth/rules/returns";
import { totalOf } from "../amounts.js";
import { isFullyRefunded } from "./settle.js";

/**
 * The returns that an entry's refunds come to on `sale`. Gives all the item's `returns` as they
 * will be, those that are `changedReturns`, and the `returnIds` for the entry to remember.
 * The entry's `takenReturnIds`, if it has any, are known to be other refunds.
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

    const isFree = ({ id, saleId }) =>
        saleId === sale.saleId &&
        !returnIds.includes(id) &&
        !entry.takenReturnIds?.has(id);
    const sameTotal =
        knownIds.length === 0
            ? withSameTotal(wanted, sale.returns.filter(isFree))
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
        const entered =
            sameTotal?.[place] ??
            sameReturnAs(values, left, onSale.filter(isFree));
        returnIds[place] = entered?.id ?? randomUUID();
        if (entered) {
            const feesRefunded = Math.min(values.feesRefunded, left.fees);
            const lacksFees =
                entered.feesRefunded === 0 && entered.refund !== netOf(values);
            if (feesRefunded > 0 && lacksFees)
                put({ ...entered, feesRefunded });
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
            refund: Math.min(values.refund, left.payment),
            feesRefunded: Math.min(values.feesRefunded, left.fees),
            returnPostage: values.returnPostage,
            restock,
            sale: restock ? keptSale(sale) : null,
        });
    }
    return { returns: [...returns.values()], changedReturns, returnIds };
}

const netOf = ({ refund, feesRefunded }) => refund - feesRefunded;

/**
 * Which of a sale's `returns` the seller or another file has entered for this refund. It may be
 * less the fees that came back or, if too little is `left` for both, of any amount.
 */
export function sameReturnAs(values, left, returns) {
    return (
        returns.find(
            each =>
                each.refund === values.refund || netOf(each) === netOf(values),
        ) ?? (values.refund > left.payment ? returns[0] : undefined)
    );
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
