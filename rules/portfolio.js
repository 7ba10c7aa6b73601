// Portfolio value is the list price, or else the cost, of every item that is not sold.
// Each function takes the items of one currency.
import { addDays } from "./dates.js";
import { sumOf } from "./lists.js";

// Ten years, so that one mistyped purchase date can't make a history of 28,000 days.
const LONGEST_HISTORY_DAYS = 3653;

export const isInStock = item => item.status !== "sold";

function stockValue(item) {
    return item.listPrice ?? item.cost ?? 0;
}

export function portfolioOf(items) {
    const stock = items.filter(isInStock);
    const uncosted = stock.filter(item => item.cost === null);
    return {
        itemCount: stock.length,
        value: sumOf(stock, stockValue),
        cost: sumOf(stock, item => item.cost ?? 0),
        unknownCostCount: uncosted.length,
        unvaluedCount: uncosted.filter(item => item.listPrice === null).length,
    };
}

/** By how much the value moved on each day: at a purchase, at a listing and at a sale. */
function changesByDay(items, today) {
    const changes = new Map();
    function add(date, amount) {
        // A missing or future date counts as today, so that history ends at the value now.
        const day = date !== null && date < today ? date : today;
        changes.set(day, (changes.get(day) ?? 0) + amount);
    }

    for (const item of items) {
        const { purchaseDate, listedDate, soldDate } = item;
        const notAfterSale = date =>
            soldDate !== null && date > soldDate ? soldDate : date;
        const boughtOn = notAfterSale(purchaseDate ?? listedDate ?? soldDate);
        const listedOn =
            listedDate !== null && listedDate > boughtOn
                ? notAfterSale(listedDate)
                : boughtOn;
        const cost = item.cost ?? 0;

        add(boughtOn, cost);
        add(listedOn, stockValue(item) - cost);
        if (soldDate !== null) add(soldDate, -stockValue(item));
    }
    return changes;
}

/**
 * `{date, portfolioValue}` for each day after `lastRecorded` up to today, worked out from the items'
 * dates and present prices. With nothing recorded, it starts at the first purchase.
 */
export function portfolioHistory(items, lastRecorded, today) {
    const changes = changesByDay(items, today);
    const days = [...changes.keys()].sort();
    const wanted = lastRecorded ? addDays(lastRecorded, 1) : (days[0] ?? today);
    const earliest = addDays(today, -LONGEST_HISTORY_DAYS);
    const from = wanted > earliest ? wanted : earliest;

    const history = [];
    let portfolioValue = sumOf(
        days.filter(day => day < from),
        day => changes.get(day),
    );
    for (let date = from; date <= today; date = addDays(date, 1)) {
        portfolioValue += changes.get(date) ?? 0;
        history.push({ date, portfolioValue });
    }
    return history;
}

/** The recorded days, then those not recorded yet. Today always comes from the items themselves. */
export function portfolioLine(items, snapshots, today) {
    const recorded = snapshots.filter(snapshot => snapshot.date < today);
    if (recorded.length === 0 && items.length === 0) return [];
    return [
        ...recorded,
        ...portfolioHistory(items, recorded.at(-1)?.date, today),
    ];
}
