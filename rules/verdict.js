import { RECENT_DAYS } from "./compFigures.js";
import { moneyText, roiOf, shortMoneyText } from "./money.js";
import { netOf } from "./platforms.js";
import { countText } from "./text.js";

const DOUBT_TEXTS = {
    unsure: "These are only similar",
    vague: "Add a model or set number",
    mixed: "This title covers several products",
    condition: "Sold only in another condition",
    photo: "These only look like yours",
};

/** The median rounded down to .99, or to .00 when it is under 10. */
export function suggestedListPrice(median) {
    if (median < 10_00) return Math.floor(median / 100) * 100;
    return Math.floor((median + 1) / 100) * 100 - 1;
}

/** The highest price that meets both the ROI target and the minimum profit. */
export function maxBuyPrice(net, { roiTargetPct, minProfit }) {
    const basisPoints = Math.round(roiTargetPct * 100);
    return Math.min(
        Math.floor((net * 10_000) / (10_000 + basisPoints)),
        net - minProfit,
    );
}

/**
 * Turns comp figures into a verdict, its reason and the amounts behind it.
 * `askingPrice` is null when none was entered, which differs from a free find at 0.
 * `doubt` is why the lookup found only similar sales.
 */
export function judge({
    figures,
    askingPrice,
    platform,
    targets,
    currency,
    doubt,
}) {
    if (figures.compCount === 0) {
        const amounts = {
            suggestedList: null,
            net: null,
            maxBuy: null,
            estProfit: null,
            roiPct: null,
        };
        const reason =
            figures.leftOutCount > 0
                ? "Every sale is left out"
                : "No sales found";
        return { ...amounts, verdict: "PASS", reason };
    }

    const suggestedList = suggestedListPrice(figures.compMedian);
    const net = netOf(suggestedList, platform);
    const maxBuy = maxBuyPrice(net, targets);
    const estProfit = askingPrice === null ? null : net - askingPrice;
    const roiPct = askingPrice === null ? null : roiOf(estProfit, askingPrice);
    const amounts = { suggestedList, net, maxBuy, estProfit, roiPct };
    const isOnlySimilar = figures.match === "similar";

    if (maxBuy <= 0 || (askingPrice !== null && askingPrice > maxBuy)) {
        const why = whyPass(amounts, targets, currency);
        return {
            ...amounts,
            verdict: "PASS",
            reason: isOnlySimilar ? `${why}, going by similar sales` : why,
        };
    }
    if (isOnlySimilar) {
        const reason = DOUBT_TEXTS[doubt ?? "unsure"];
        return { ...amounts, verdict: "WAIT", reason };
    }
    if (figures.confidence === "low") {
        return { ...amounts, verdict: "WAIT", reason: whyWait(figures) };
    }
    return {
        ...amounts,
        verdict: "BUY",
        reason: whyBuy(askingPrice, figures, targets, currency),
    };
}

function whyPass({ maxBuy, estProfit }, targets, currency) {
    const minimum = shortMoneyText(targets.minProfit, currency);
    if (estProfit !== null && estProfit < 0)
        return `Loses ${moneyText(-estProfit, currency)} at this price`;
    if (maxBuy <= 0) return "Sells for too little to meet your targets";
    if (estProfit < targets.minProfit)
        return `Profit is under your ${minimum} minimum`;
    return `ROI is under your ${targets.roiTargetPct}% target`;
}

function whyWait({ recentCount }) {
    if (recentCount === 0) return `No sales in the last ${RECENT_DAYS} days`;
    return `Only ${countText(recentCount, "recent sale")}`;
}

function whyBuy(askingPrice, figures, targets, currency) {
    if (askingPrice === null)
        return `Sells for about ${shortMoneyText(figures.compMedian, currency)}`;
    if (askingPrice === 0) return "A free find that clears your minimum profit";
    return `${moneyText(askingPrice, currency)} meets your ${targets.roiTargetPct}% target`;
}
