import { randomUUID } from "node:crypto";
import { leftToRefund } from "@tagworth/rules/returnRules";
import { keptSale } from "@tagworth/rules/returns";
import { isFullyRefunded } from "./settle.js";

/**
 * The returns that an entry's refunds come to on `sale`. Gives all the item's `returns` as they
 * will be, those that are `changedReturns`, and the `returnIds` for the entry to remember.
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
        // The seller may have entered this return already, perhaps with another amount.
        const entered = onSale.find(
            ({ id, refund }) =>
                !returnIds.includes(id) &&
                (refund === values.refund || values.refund > left.payment),
        );
        returnIds[place] = entered?.id ?? randomUUID();
        if (entered) continue;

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

/** The values that the file has changed and the seller has not, or null. */
function newsFor(saved, values, previous = {}) {
    const news = Object.entries(values).filter(
        ([field, value]) =>
            value !== saved[field] && saved[field] === previous[field],
    );
    return news.length > 0 ? Object.fromEntries(news) : null;
}
