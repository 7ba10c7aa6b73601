import { addDays, dayText } from "@tagworth/rules/dates";
import { portfolioHistory } from "@tagworth/rules/portfolio";
import { costOf, stockOn } from "@tagworth/rules/stock";
import { countText } from "@tagworth/rules/text";
import { MEASURES } from "../measures/index.js";
import { find, has, only } from "../patterns.js";
import { select } from "../selecting/select.js";
import { CannotAnswer, figure } from "../wording/text.js";

const STOCK = "worth? cost? opening? left|stock? stock left? worth? cost?";

export const pastStock = {
    forms: `period|moment ${STOCK},
        ${STOCK} period|moment worth? cost?`,
    allows: "howMany howMuch money total categoryName sourceName title",
    examples: ["What was my inventory worth at the end of last year?"],
    answer({ parts, summary }) {
        const { today, returns } = summary;
        const { from, to, edge, on = to } = find(parts, "period|moment").value;
        if (from > today && !edge)
            throw new CannotAnswer("I can't predict the future.");
        // What a period starts with is what the day before it ended with.
        const isOpening = from && (edge === "from" || has(parts, "opening"));
        const lastDay = isOpening ? addDays(from, -1) : on;
        const date = lastDay && lastDay < today ? lastDay : today;

        const bought = { measure: MEASURES.spend, summary };
        const { rows, words } = select(bought, only(parts, "name"));
        const items = stockOn(date, { items: rows, returns });
        const recordedValues = words ? [] : summary.recordedValues;
        const value =
            portfolioHistory({ items, returns, recordedValues }, today).find(
                day => day.date === date,
            )?.portfolioValue ?? 0;
        const count = figure("Items", items.length, "count", summary);
        const worth = figure("Value", value, "money", summary);
        const cost = figure("Cost", costOf(items), "money", summary);

        const lead = has(parts, "cost")
            ? cost
            : has(parts, "worth|howMuch")
              ? worth
              : count;
        const stock = `${countText(items.length, "item")}${words} in stock`;
        const when =
            date === today
                ? `You have ${stock} today`
                : `You had ${stock} at the end of ${dayText(date)}`;
        return {
            text: `${when}, worth ${cost.text} at cost and ${worth.text} at list price, where there was one.`,
            figures: [...new Set([lead, count, cost, worth])],
        };
    },
};
