// Puts single items into words and figures.
import { dayText } from "@tagworth/rules/dates";
import { isSold } from "@tagworth/rules/itemStatus";
import { isReturn } from "@tagworth/rules/ledger";
import { moneyText } from "@tagworth/rules/money";
import { isRemoved } from "@tagworth/rules/removals";
import { isInStock } from "@tagworth/rules/stock";
import { MEASURES } from "../measures/index.js";
import { has, implied, only } from "../patterns.js";
import { platformNamesOf } from "../selecting/fields.js";
import { PURCHASES, SALES } from "../selecting/kinds.js";
import { eachOf, select } from "../selecting/select.js";
import { figureOf, say } from "./figures.js";
import { capitalised, figure, listText, sentences } from "./text.js";

export const MOST_ROWS = 10;

/** "was bought on Sep 1 from Goodwill for $20.00". */
function purchaseText({ purchaseDate, source, cost }, { today, currency }) {
    const price = cost === null ? "an unknown cost" : moneyText(cost, currency);
    const day = purchaseDate && `on ${dayText(purchaseDate, today)}`;
    const origin = source && `from ${source}`;
    return sentences("was bought", day, origin, "for", price);
}

/** "is not listed yet" or "sold on Mar 2 for $80.00 on eBay". */
function standingText(item, summary) {
    const day = date => dayText(date, summary.today);
    const money = cents => moneyText(cents, summary.currency);
    const platforms = listText(platformNamesOf(item, { summary }));
    const where = platforms && ` on ${platforms}`;

    if (isReturn(item))
        return `was returned on ${day(item.soldDate)} for a ${money(item.refund)} refund`;
    if (isSold(item))
        return `sold on ${day(item.soldDate)} for ${money(item.soldPrice)}${where}`;
    if (isRemoved(item))
        return `was ${item.removalReason} on ${day(item.removedDate)}`;
    if (item.status === "sourced") return "is not listed yet";
    if (item.status === "unsold") return "is marked unsold";
    const since = item.listedDate ? ` since ${day(item.listedDate)}` : "";
    return `has been listed${where} at ${money(item.listPrice)}${since}`;
}

/** Two sentences on a selection's first item. The purchase comes first if that is what was asked about. */
export function storyOf({ rows: [item], parts, summary }) {
    // A return's line has the cost that came back, not what was paid.
    const bought = summary.items.find(({ id }) => id === item.id);
    const facts = [standingText(item, summary), purchaseText(bought, summary)];
    const [first, second] = has(parts, "buy|source") ? facts.reverse() : facts;
    return `${item.title} ${first}. It ${second}.`;
}

function itemFigure(one) {
    const [item] = one.rows;
    const textOf = one.kind === PURCHASES ? purchaseText : standingText;
    const detail = textOf(item, one.summary).replace(/^(was|is|has been) /, "");
    return {
        ...figureOf(one),
        label: item.title,
        itemId: item.id,
        detail: capitalised(detail),
    };
}

/** An answer with a figure for each of the first of some one-item selections, which opens that item. */
export function answerWithItems(text, items) {
    const figures = items.slice(0, MOST_ROWS).map(itemFigure);
    const ids = figures.map(({ itemId }) => itemId);
    return { text, figures, focus: implied("items", ids) };
}

/** What became of the items that a question names. */
export function answerStory({ parts, summary }) {
    const measure = MEASURES.spend;
    const bought = select({ measure, summary }, only(parts, "named"));
    const { rows } = bought;
    const counts = `${rows.filter(isInStock).length} in stock and ${rows.filter(isSold).length} sold`;
    const text =
        rows.length === 1
            ? storyOf({ ...bought, parts })
            : say(`You have bought {rows}: ${counts}.`, bought);
    const kind = has(parts, "buy|source") ? PURCHASES : SALES;
    return answerWithItems(text, eachOf({ ...bought, kind }));
}

/** Says that there are no such rows and, if the question names an item, what became of it. */
export function answerNothing(selection) {
    const { kind, parts, filters, summary } = selection;
    const verb = (!has(filters, "noCost") && kind.verb) || "have";
    const text = say(`You ${verb} {rows}.`, selection);
    const none = figure(`${capitalised(kind.noun)}s`, 0, "count", summary);
    const story = has(filters, "named") && answerStory(selection);
    if (!story.figures?.length) return { text, figures: [none] };

    const isUnsold =
        kind === SALES &&
        story.figures.length === 1 &&
        only(parts, "filter").length === 1;
    return {
        ...story,
        text: `${isUnsold ? "It hasn't sold." : text} ${story.text}`,
    };
}
