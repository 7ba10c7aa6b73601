import { moneyText } from "@tagworth/rules/money";
import { feesOn, netOf } from "@tagworth/rules/platforms";
import { CannotAnswer, wanted } from "../planning/asked.js";
import { answerNothing } from "./items.js";
import { platformOf } from "./measures.js";
import { selectItems } from "./selection.js";
import {
    figure,
    itemCountText,
    lackingPlatformNotes,
    scopeText,
} from "./wording.js";

const MOST_ITEMS_PRICED = 10;

/** The lowest price that leaves `cost` after fees and shipping. */
function breakEvenPrice(
    cost,
    { feePct, feeFixed, feeMinimum, shippingDefault },
) {
    const keptBasisPoints = 10_000 - Math.round(feePct * 100);
    if (keptBasisPoints === 0) return null;
    const needed = cost + shippingDefault;
    return Math.max(
        Math.ceil(((needed + feeFixed) * 10_000) / keptBasisPoints),
        needed + feeMinimum,
    );
}

const feesText = platform =>
    platform.id
        ? `with ${platform.name}'s fees and shipping`
        : `with ${platform.feePct}% fees`;

/** Answers for each item in stock that the question names. A platform in it says where the item would sell. */
function answerForEach(query, summary, { label, priceOf, valueOf }) {
    const [lacking] = lackingPlatformNotes(query.filters);
    if (lacking) throw new CannotAnswer(lacking);

    const venue = wanted(query.filters.names).find(
        ({ field }) => field === "platform",
    );
    const filters = {
        ...query.filters,
        status: "stock",
        names: query.filters.names.filter(name => name !== venue),
    };
    if (filters.names.length + filters.bounds.length === 0 && !filters.itemIds)
        throw new CannotAnswer(
            "Which item do you mean? Ask again with a word or two of its title.",
        );

    const items = selectItems(filters, summary);
    if (items.length === 0) return answerNothing({ filters }, summary);

    const rows = items.slice(0, MOST_ITEMS_PRICED).map(item => {
        const platform = platformOf(
            venue ? { platformId: venue.values[0] } : item,
            summary,
        );
        return {
            item,
            platform,
            result: figure(
                label,
                item.cost === null ? null : valueOf(item, platform),
                "money",
                summary,
            ),
        };
    });
    const scope = `${itemCountText(items.length, filters)}${scopeText(filters, summary)}`;
    const [{ item, platform, result }] = rows;

    if (rows.length > 1 || result.value === null) {
        return {
            text: `${label}, for ${rows.length < items.length ? `${rows.length} of ` : ""}${scope}.`,
            figures: rows.map(row => ({
                ...row.result,
                label: row.item.title,
                itemId: row.item.id,
                detail:
                    row.item.cost === null
                        ? "Its cost is unknown"
                        : `Estimated ${feesText(row.platform)}`,
            })),
        };
    }
    return {
        text: `${label}: ${result.text} for ${item.title}, ${feesText(platform)}. That is an estimate for ${scope}.`,
        figures: [
            result,
            figure("Cost", item.cost, "money", summary),
            figure("Fees", feesOn(priceOf(result), platform), "money", summary),
            figure("Shipping", platform.shippingDefault, "money", summary),
        ],
    };
}

export function answerBreakEven(query, summary) {
    if (query.price !== undefined) return answerOffer(query, summary);
    const { wantedProfit = 0 } = query;
    return answerForEach(query, summary, {
        label: wantedProfit
            ? `Price that makes ${moneyText(wantedProfit, summary.currency)}`
            : "Break-even price",
        valueOf: (item, platform) =>
            breakEvenPrice(item.cost + wantedProfit, platform),
        priceOf: result => result.value,
    });
}

export function answerOffer(query, summary) {
    return answerForEach(query, summary, {
        label: `Profit if sold at ${moneyText(query.price, summary.currency)}`,
        valueOf: (item, platform) => netOf(query.price, platform) - item.cost,
        priceOf: () => query.price,
    });
}
