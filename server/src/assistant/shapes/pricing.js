import {
    estimatedProfit,
    expectedSaleCosts,
} from "@tagworth/rules/itemFigures";
import { platformFor } from "@tagworth/rules/platforms";
import { MEASURES } from "../measures/index.js";
import { find, only } from "../patterns.js";
import { inUnit } from "../selecting/filters.js";
import { select } from "../selecting/select.js";
import { say } from "../wording/figures.js";
import { answerNothing } from "../wording/items.js";
import { CannotAnswer, figure, sentences } from "../wording/text.js";

const SELLING = "sell|list|soldPrice|take|price";
// "If I buy it for 5 and sell it for 30".
const OFFER = `if|should|will? buy|pay|cost? costAmount? and? ${SELLING}? amount`;

/** The lowest price that leaves `needed` after the platform's fees. */
function priceThatLeaves(needed, { name, feePct, feeFixed, feeMinimum }) {
    const keptBasisPoints = 10_000 - Math.round(feePct * 100);
    if (keptBasisPoints === 0)
        throw new CannotAnswer(`${name}'s fees take all of any price.`);
    const price = Math.ceil(((needed + feeFixed) * 10_000) / keptBasisPoints);
    return Math.max(price, needed + feeMinimum);
}

/** The platform that the question names, or else the item's own or the default. */
function platformOf(item, parts, { platforms, defaultPlatformId }) {
    const named = find(parts, "platformName")?.value;
    if (!named)
        return platformFor(platforms, item.platformId, defaultPlatformId);
    const own = platforms.find(({ name }) => named.values.includes(name));
    if (own) return own;
    throw new CannotAnswer(`${named.label} isn't one of your platforms.`);
}

/** A sale at the question's price, or else at the lowest one that makes the profit it wants. */
function answer({ parts, summary }) {
    const [offer, wanted = 0, cost] = ["amount", "wantedProfit", "costAmount"]
        .map(tag => find(parts, tag))
        .map(part => part && inUnit(part.value.value, "money"));
    const stock = select(
        { measure: MEASURES.stockCost, summary },
        only(parts, "named"),
    );
    const [dearest] = stock.rows.toSorted((a, b) => b.cost - a.cost);
    const item = cost === undefined ? dearest : { title: "it", cost };
    if (!item) return answerNothing(stock);
    if (item.cost === null)
        throw new CannotAnswer(`I need the cost of ${item.title} for that.`);

    const platform = platformOf(item, parts, summary);
    const { shipping } = expectedSaleCosts(item, platform);
    const listPrice =
        offer ?? priceThatLeaves(item.cost + shipping + wanted, platform);
    const priced = { ...item, listPrice };
    const money = (label, cents) => figure(label, cents, "money", summary);
    const price = money("Price", listPrice);
    const profit = money("Profit", estimatedProfit(priced, platform));

    const isBreakEven = offer === undefined && wanted === 0;
    const result = `${profit.value < 0 ? "lose" : "make"} about ${money("", Math.abs(profit.value)).text}`;
    const basis = platform.id ? `${platform.name}'s` : `${platform.feePct}%`;
    return {
        text: sentences(
            `You'd ${isBreakEven ? "break even" : result} on ${item.title} at ${price.text}, with ${basis} fees.`,
            item === dearest &&
                stock.rows.length > 1 &&
                say("It cost the most of {rows}.", stock),
        ),
        figures: [
            ...(offer === undefined ? [price, profit] : [profit, price]),
            money("Cost", item.cost),
            money("Fees", expectedSaleCosts(priced, platform).fees),
            money("Shipping", shipping),
        ],
    };
}

export const pricing = {
    forms: `&named price? need|should? ${SELLING}? breakEven and? breakEven?,
        &named breakEven? price? need|should|will? ${SELLING}? and? make|profit? wantedProfit profit?,
        &named|costAmount &if|will|should|take ${OFFER} should+take? will? make|profit|loss? will+make?,
        &named|costAmount &if|will profit? will? make|profit|loss ${OFFER}`,
    allows: "named platformName howMuch money afterFees",
    answer,
};
