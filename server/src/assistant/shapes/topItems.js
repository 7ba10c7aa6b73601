import { MEASURES, usualProfit } from "../measures/index.js";
import { winnersOf } from "../selecting/ranks.js";
import { eachOf } from "../selecting/select.js";
import { find, is } from "../vocabulary/tags.js";
import { say } from "../wording/figures.js";
import { answerWithItems } from "../wording/items.js";
import { sentences } from "../wording/text.js";
import { sentenceOf } from "./total.js";

const USUAL_LENGTH = 5;
const ITEM_MEASURES =
    "losses profit netOfPart soldPrice roi margin fees shipping daysToSell refunds spend cogs potential stockCost listPrice age";

function superlativeOf(rank, { extremes = ["highest", "lowest"] }) {
    if (is(rank, "best|worst")) return rank.tag;
    return extremes[is(rank, "most|highest") ? 0 : 1];
}

function answer(selection) {
    const { parts, measure } = selection;
    const winners = winnersOf(eachOf(selection), selection, USUAL_LENGTH);
    const text = sentences(
        `${sentenceOf(winners[0], true)} That's the`,
        find(parts, "place")?.tag,
        superlativeOf(find(parts, "rank"), measure),
        say("of {rows}.", selection),
    );
    return answerWithItems(text, winners);
}

export const topItems = {
    needs: "rank !rank:comparative",
    allows: "what which show when number place oneSale [by]+figure",
    measures: [
        usualProfit("best|worst, highest+flip", "buy"),
        ...ITEM_MEASURES.split(" ").map(name => MEASURES[name]),
        { ...MEASURES.revenue, needs: "revenue" },
        { ...MEASURES.stockValue, needs: "worth" },
    ],
    examples: [
        "What was my best flip?",
        "What was my biggest sale?",
        "What's been sitting the longest?",
    ],
    answer,
};
