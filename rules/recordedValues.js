// Releases up to 1.1 recorded the portfolio's value each day, but kept no item's earlier list prices.
// The upgrade makes one of these for each day whose recorded value the items alone would not give.
import * as yup from "yup";
import { calendarDate, currencyCode, id, text } from "./fields.js";
import { recordKind } from "./records/kind.js";

const MOST_REPRICED_IDS = 20;

// A whole portfolio can be worth more than any one amount.
const total = () => yup.number().strict().integer().min(-1e15).max(1e15);

/** The id is the currency and the date, so that upgrading a restored backup makes the same records. */
export const RECORDED_VALUES = recordKind({
    name: "recorded_values",
    noun: "portfolio snapshot",
    limit: 20_000,
    id: text(14).required(),
    isPermanent: true,
    titleOf: ({ date }) => `Portfolio value on ${date}`,
    fields: {
        currency: { schema: currencyCode() },
        date: { schema: calendarDate() },
        value: { schema: total() },
        // By how much `value` exceeded what the items gave for that day at the upgrade.
        difference: { schema: total() },
        // Items in stock that day whose listing was changed later. With none, the difference is a mistake since corrected.
        repricedIds: {
            schema: yup.array(id().required()).strict().max(MOST_REPRICED_IDS),
            blank: [],
        },
    },
});

/** A Map from a day to what earlier list prices added to its value, while any of their `items` is left. */
export function repricingByDay(recordedValues, items) {
    if (recordedValues.length === 0) return new Map();
    const itemIds = new Set(items.map(item => item.id));
    return new Map(
        recordedValues
            .filter(day => day.repricedIds.some(itemId => itemIds.has(itemId)))
            .map(day => [day.date, day.difference]),
    );
}
