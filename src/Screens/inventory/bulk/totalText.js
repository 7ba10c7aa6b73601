import { groupBy, sumOf } from "@tagworth/rules/lists";
import { moneyText } from "@tagworth/rules/money";

/** The sum of an amount of each step, as "$120.00", or "$120.00 + €15.00" for mixed currencies. */
export function totalText(steps, amountOf) {
    return [...groupBy(steps, ({ item }) => item.currency)]
        .map(([currency, group]) => moneyText(sumOf(group, amountOf), currency))
        .join(" + ");
}
