import { rising } from "@tagworth/rules/lists";
import { MEASURES } from "../measures/index.js";
import { find, has } from "../patterns.js";
import { LISTINGS, STOCK } from "../selecting/kinds.js";
import { eachOf } from "../selecting/select.js";
import { say } from "../wording/figures.js";
import {
    answerNothing,
    answerWithItems,
    MOST_ROWS,
    storyOf,
} from "../wording/items.js";
import { sentences } from "../wording/text.js";

function answer(selection) {
    const { parts, measure, kind, filters } = selection;
    const isOldestFirst = has(parts, kind === STOCK ? "!latest" : "first");
    const [order, sign] = isOldestFirst ? ["oldest", 1] : ["latest", -1];
    const isListed = has(filters, "listed");
    const dateOf = ({ rows: [row] }) =>
        (isListed && row.listedDate) || kind.dateOf(row);
    const all = eachOf(selection).sort(
        (a, b) => rising(dateOf(a), dateOf(b)) * sign,
    );
    if (all.length === 0) return answerNothing(selection);

    const isOne = has(parts, "end !goods|sale|flip|buy|list|return:plural");
    const asked = find(parts, "number")?.value.value ?? (isOne ? 1 : MOST_ROWS);
    const shown = all.slice(0, Math.min(asked, MOST_ROWS));
    if (
        has(parts, "end") ||
        has(parts, all.length === 1 ? "named" : "when named")
    ) {
        const place = say(`That's the ${order} of {rows}.`, selection);
        return answerWithItems(
            sentences(storyOf(all[0]), all.length > 1 && place),
            shown,
        );
    }

    const text = sentences(
        measure.saysFirst && say(measure.saysFirst, all[0]),
        say(measure.says, selection),
        shown.length < all.length && `Here are the ${shown.length} ${order}.`,
    );
    const list = answerWithItems(text, shown);
    // After a plain list, "that" and "those" mean all of it.
    return all.length === 1 || measure.saysFirst
        ? list
        : { ...list, focus: null };
}

const { profit, refunds, spend, listPrice, removedCost, age } = MEASURES;
const WAITING = {
    ...age,
    allows: "",
    says: "You have {rows}, with {stockCost} tied up.",
};
const TO_DO = {
    ...WAITING,
    saysFirst: "Start with {title}, which has waited {value}.",
    link: { label: "Open Inventory", screen: "Inventory" },
};

/** Each row shows the measure and its date, and the list opens with `says`. */
const listOf = (measure, forms, says) => ({
    ...measure,
    forms,
    says,
    allows: "when",
});

export const itemList = {
    forms: "!howMuch|total !when+any:do end? ..., !howMuch|total ... end",
    allows: "which end+[number] [number]+end",
    measures: [
        listOf(
            profit,
            "&loss sell|sale|flip? make|take|sell?",
            "You made {rows}. The losses come to {value}.{notes}",
        ),
        listOf(
            profit,
            "sell|flip|profitable, &show|which|end|limit|noCost|profitable make? sale|flip make|sell?",
            "You made {rows}. That's {revenue} in revenue and {phrase}.{notes}",
        ),
        listOf(
            refunds,
            "sale? return, &show|which|end sale? refund",
            "You had {rows}. You refunded {value}.",
        ),
        listOf(spend, "&noCost buy?", "You have {rows}."),
        listOf(spend, "buy", "You bought {rows}. You paid {value}."),
        listOf(
            { ...listPrice, kind: LISTINGS },
            "list &listedIn|end",
            "You listed {rows}.",
        ),
        listOf(removedCost, "gone", "You have {rows}. The cost was {value}."),
        {
            ...WAITING,
            forms: "held|list, which|show+goods, goods limit, end+item",
        },
        { ...TO_DO, forms: "reprice !reprice:i|did", allows: "howMany" },
        { ...TO_DO, forms: "listNext &what|which !list|listed" },
    ],
    examples: [
        "What did I sell?",
        "What did I buy?",
        "What was my last sale?",
        "Which sales lost money?",
        "Which items have no cost?",
        "What should I mark down?",
        "What should I list next?",
    ],
    answer,
};
