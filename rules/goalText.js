import { moneyText, shortMoneyText } from "./money.js";
import { countText } from "./text.js";

/** How each target of a goal reads. A pace rounds up, so that keeping to it reaches the target. */
export const GOAL_TEXTS = {
    profit: {
        name: "Profit",
        achieved: ({ achieved, target }, currency) =>
            `${moneyText(achieved, currency)} of ${shortMoneyText(target, currency)}`,
        left: ({ left }, currency) => moneyText(left, currency),
        pace: ({ neededPerDay }, currency) =>
            `${moneyText(Math.ceil(neededPerDay), currency)} a day`,
    },
    itemsSold: {
        name: "Items sold",
        achieved: ({ achieved, target }) =>
            `${achieved.toLocaleString("en-US")} of ${countText(target, "sale")}`,
        left: ({ left }) => countText(left, "sale"),
        pace({ left, daysLeft }) {
            const daysApart = Math.floor(daysLeft / left);
            return daysApart > 1
                ? `1 every ${daysApart} days`
                : `${Math.ceil((left * 10) / daysLeft) / 10} a day`;
        },
    },
};

/** "$800 profit and 20 sales". */
export function targetsText({ profitTarget, itemsSoldTarget, currency }) {
    return [
        profitTarget && `${shortMoneyText(profitTarget, currency)} profit`,
        itemsSoldTarget && countText(itemsSoldTarget, "sale"),
    ]
        .filter(Boolean)
        .join(" and ");
}
