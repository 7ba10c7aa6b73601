import { MEASURES, usualProfit } from "../measures/index.js";
import { find, is } from "../patterns.js";
import { winnersOf } from "../selecting/ranks.js";
import { eachOf } from "../selecting/select.js";
import { say } from "../wording/figures.js";
import { answerWithItems } from "../wording/items.js";
import { sentences } from "../wording/text.js";
import { sentenceOf } from "./total.js";

const USUAL_LENGTH = 5;
const ITEM_MEASURES =
    "losses profit netOfPart soldPrice roi margin fees shipping daysToSell refunds cogs spend potential stockCost listPrice age";

function superlativeOf(rank, { extremes = ["highest", "lowest"] }) {
    if (is(rank, "best|worst")) return rank.tag;
    return extremes[is(rank, "most|highest") ? 0 : 1];
}

function answer(selection) {
    const { parts, measure } = selection;
    const rank = find(parts, "rank");
    const winners = winnersOf(eachOf(selection), selection, USUAL_LENGTH);
    const text = sentences(
        `${sentenceOf(winners[0], true)} That's the`,
        rank.place,
        superlativeOf(rank, measure),
        say("of {rows}.", selection),
    );
    return answerWithItems(text, winners);
}

export const topItems = {
    forms: `sale|flip|buy? ... rank ... average:on|for? sale|flip|buy? !rank:comparative
            !rank+average:average !rank:rank+edge !figure+rank:my+cost,
        rank sale|flip|buy? by ...`,
    allows: "which when number",
    measures: [
        usualProfit("best|worst, highest+flip"),
        ...ITEM_MEASURES.split(" ").map(name => MEASURES[name]),
        { ...MEASURES.revenue, forms: "make? revenue" },
        { ...MEASURES.stockValue, forms: "worth" },
    ],
    examples: [
        "What was my best flip?",
        "What was my biggest sale?",
        "What's been sitting the longest?",
    ],
    answer,
};
