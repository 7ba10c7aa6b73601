// Portfolio value is the list price, or else the cost, of every item in stock. Its history is worked
// out from the records as they stand now, so it follows every correction.
// Each function takes the items of one currency.
import { addDays } from "./dates.js";
import { returnsByItem } from "./ledger.js";
import { sumOf } from "./lists.js";
import { repricingByDay } from "./recordedValues.js";
import { costOf, isInStock, staysInStock } from "./stock.js";

// Ten years, so that one mistyped purchase date can't make a history of 28,000 days.
const LONGEST_HISTORY_DAYS = 3653;

const stockValue = item => item.listPrice ?? item.cost ?? 0;

export function portfolioOf(items) {
    const stock = items.filter(isInStock);
    const uncosted = stock.filter(item => item.cost === null);
    return {
        itemCount: stock.length,
        value: sumOf(stock, stockValue),
        cost: costOf(stock),
        unknownCostCount: uncosted.length,
        unvaluedCount: uncosted.filter(item => item.listPrice === null).length,
    };
}

function valueOn(day, item, today) {
    if (day >= today) return stockValue(item);

    const { listPrice, listedDate } =
        item.earlierListings.find(({ until }) => day < until) ?? item;
    const isListedYet = listedDate === null || listedDate <= day;
    return (isListedYet ? listPrice : null) ?? item.cost ?? 0;
}

/** The days on which an item's value may have moved, in order. */
function repricingDays(item, today) {
    const days = [item.listedDate, today];
    for (const { listedDate, until } of item.earlierListings) {
        days.push(listedDate, until);
    }
    return days.filter(day => day !== null && day <= today).sort();
}

/** By how much the portfolio's value moved on each day. */
function changesByDay({ items, returns }, today) {
    const changes = new Map();
    const add = (day, amount) =>
        changes.set(day, (changes.get(day) ?? 0) + amount);
    // A future date counts as today, so that the history ends at the value now.
    const notAfterToday = date => (date > today ? today : date);

    function addStay(item, from, until) {
        let value = 0;
        for (const day of [from, ...repricingDays(item, today)]) {
            if (day < from || (until !== null && day >= until)) continue;
            const newValue = valueOn(day, item, today);
            add(day, newValue - value);
            value = newValue;
        }
        if (until !== null) add(until, -value);
    }

    const returnsOf = returnsByItem(returns);
    for (const item of items) {
        const stays = staysInStock(item, returnsOf(item));
        // An import can lack the purchase date, but the item was in stock by its first listing.
        if (item.purchaseDate === null) {
            const [firstPricedOn] = repricingDays(item, today);
            if (firstPricedOn < stays[0].from) stays[0].from = firstPricedOn;
        }
        for (const { from, until } of stays) {
            addStay(item, notAfterToday(from), until && notAfterToday(until));
        }
    }
    return changes;
}

/** `{date, portfolioValue}` for each day from the first purchase to today. `recordedValues` go with the whole stock. */
export function portfolioHistory({ recordedValues = [], ...records }, today) {
    const repricing = repricingByDay(recordedValues, records.items);
    const changes = changesByDay(records, today);
    const days = [...changes.keys()].sort();
    if (days.length === 0) return [];

    const earliest = addDays(today, -LONGEST_HISTORY_DAYS);
    const from = days[0] > earliest ? days[0] : earliest;

    const history = [];
    let ofItems = sumOf(
        days.filter(day => day < from),
        day => changes.get(day),
    );
    for (let date = from; date <= today; date = addDays(date, 1)) {
        ofItems += changes.get(date) ?? 0;
        const portfolioValue = Math.max(
            ofItems + (repricing.get(date) ?? 0),
            0,
        );
        history.push({ date, portfolioValue });
    }
    return history;
}
