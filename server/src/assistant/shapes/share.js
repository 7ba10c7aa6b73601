import { EVERY_MEASURE, MEASURES } from "../measures/index.js";
import { percentOf } from "../measures/sales.js";
import { find, only } from "../patterns.js";
import { select } from "../selecting/select.js";
import { figureOf, say } from "../wording/figures.js";
import { CannotAnswer, figure } from "../wording/text.js";

const SHARES = "name|limit|loss|profitable|noCost|listed|unlisted|stale";
const RATES = "fees|shipping|feesAndShipping|return|refund";

function answer(selection) {
    const { parts, summary } = selection;
    // The filter whose share is wanted: Shoes in "what percent of my eBay sales are shoes?".
    const [first, ...others] = only(parts, SHARES);
    const part =
        find(parts, `${SHARES}|period:afterVerb`) ??
        find(parts, "loss|profitable|limit") ??
        (others.length === 0 && first);
    if (!part) throw new CannotAnswer("I can't tell which share you mean.");

    const whole = select(selection, parts.toSpliced(parts.indexOf(part), 1));
    const [some, all] = [selection, whole].map(figureOf);
    const share = percentOf(some.value, all.value);
    const lead = figure("Share", share, "percent", summary);
    const opening = share === null ? "There is no share" : `It's ${lead.text}`;
    return {
        text: `${opening}: ${say("{phrase}{scope}", selection)}, out of ${say("{value}", whole)}${whole.words}.${say("{notes}", whole)}`,
        figures: [lead, some, { ...all, label: "Out of" }],
    };
}

export const share = {
    // "What percent of eBay sales goes to fees?" asks for a rate, not for eBay's share.
    forms: `[percent]+any:of ... &${SHARES} !${RATES} !figure:afterVerb !sell+edge,
        [percent]+any:of ... &${RATES}+name:afterVerb !name:subject`,
    measures: [
        { ...MEASURES.salesCount, forms: "sell|sale|flip|loss|profitable" },
        { ...MEASURES.boughtCount, forms: "buy" },
        { ...MEASURES.stockCount, forms: "held|list" },
        ...EVERY_MEASURE.filter(({ isSum }) => isSum),
    ],
    answer,
};
