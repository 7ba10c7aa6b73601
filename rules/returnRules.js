// The rules between an item and its returns. Either side can be edited, so each rule says which
// field is at fault, and why, for each side.
import { itemRevenue } from "./itemFigures.js";
import { returnsByItem, salesOfItem } from "./ledger.js";
import { sumOf } from "./lists.js";

const returnsOn = (sale, itemReturns) =>
    itemReturns.filter(({ saleId }) => saleId === sale.saleId);

/** How much of a sale's payment and fees its returns have not given back. */
export function leftToRefund(sale, itemReturns) {
    const returns = returnsOn(sale, itemReturns);
    return {
        payment: itemRevenue(sale) - sumOf(returns, each => each.refund),
        fees: sale.fees - sumOf(returns, each => each.feesRefunded),
    };
}

/** Each of an item's sales with its own returns, and the day on which the item next left the stock. */
function returnedSales(item, itemReturns) {
    const sales = salesOfItem(item, itemReturns);
    return sales
        .map((sale, place) => ({
            sale,
            returns: returnsOn(sale, itemReturns),
            leftAgainOn: sales[place + 1]?.soldDate ?? null,
        }))
        .filter(({ returns }) => returns.length > 0);
}

const ofAnySale = isBroken => (item, itemReturns) =>
    returnedSales(item, itemReturns).some(isBroken);

const isRestockedAfter = (date, returns) =>
    date !== null && returns.some(each => each.restock && each.date > date);

const RULES = [
    {
        onReturn: {
            field: "itemId",
            message: "Only a sold item can be returned",
        },
        onItem: {
            field: "status",
            message: "This sale has a return. Undo the return first.",
        },
        isBroken: (item, itemReturns) =>
            sumOf(
                returnedSales(item, itemReturns),
                ({ returns }) => returns.length,
            ) < itemReturns.length,
    },
    {
        onReturn: {
            field: "restock",
            message: "This item has already gone back in stock",
        },
        isBroken: ofAnySale(
            ({ returns }) => returns.filter(each => each.restock).length > 1,
        ),
    },
    {
        onReturn: {
            field: "date",
            message: "A return can't be before its sale",
        },
        onItem: {
            field: "soldDate",
            message: "A sale can't be after its return",
        },
        isBroken: ofAnySale(({ sale, returns }) =>
            returns.some(each => each.date < sale.soldDate),
        ),
    },
    {
        onReturn: {
            field: "refund",
            message: "Refunds can't come to more than the buyer paid",
        },
        onItem: {
            field: "soldPrice",
            message: "The buyer can't have paid less than was refunded",
        },
        isBroken: ofAnySale(
            ({ sale, returns }) => leftToRefund(sale, returns).payment < 0,
        ),
    },
    {
        onReturn: {
            field: "feesRefunded",
            message: "That is more than the sale's fees",
        },
        onItem: {
            field: "fees",
            message: "Fees can't be less than those given back",
        },
        isBroken: ofAnySale(
            ({ sale, returns }) => leftToRefund(sale, returns).fees < 0,
        ),
    },
    {
        onReturn: { field: "date", message: "The item had sold again by then" },
        onItem: {
            field: "soldDate",
            message: "It can't sell again before it came back",
        },
        isBroken: ofAnySale(({ returns, leftAgainOn }) =>
            isRestockedAfter(leftAgainOn, returns),
        ),
    },
    {
        onReturn: {
            field: "date",
            message: "The item had left your stock by then",
        },
        onItem: {
            field: "removedDate",
            message: "It can't leave your stock before it came back",
        },
        isBroken: (item, itemReturns) =>
            isRestockedAfter(item.removedDate, itemReturns),
    },
    {
        onItem: {
            field: "status",
            message: "That sale was returned. To change it, undo the return.",
        },
        isBroken: (item, itemReturns) =>
            itemReturns.some(
                each => each.restock && each.saleId === item.saleId,
            ),
    },
    {
        onItem: {
            field: "purchaseDate",
            message: "The purchase can't be after the first sale",
        },
        isBroken: ofAnySale(
            ({ sale }) =>
                sale.purchaseDate !== null && sale.soldDate < sale.purchaseDate,
        ),
    },
];

const breaks = (rule, item, returns) =>
    returns.length > 0 && rule.isBroken(item, returnsByItem(returns)(item));

/** For a return, whose related records are its item and that item's other returns. */
export const RETURN_RULES = RULES.filter(rule => rule.onReturn).map(rule => ({
    ...rule.onReturn,
    isBroken: (saleReturn, { items, returns }) =>
        items.some(item => breaks(rule, item, [...returns, saleReturn])),
}));

/** For an item, whose related records are its returns. */
export const RETURNED_ITEM_RULES = RULES.filter(rule => rule.onItem).map(
    rule => ({
        ...rule.onItem,
        isBroken: (item, related) => breaks(rule, item, related?.returns ?? []),
    }),
);

/** Whether an item breaks any of RETURNED_ITEM_RULES. `itemReturns` are oldest first. */
export const isAtOddsWithReturns = (item, itemReturns) =>
    itemReturns.length > 0 &&
    RULES.some(rule => rule.onItem && rule.isBroken(item, itemReturns));
