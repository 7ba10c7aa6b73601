import { binText } from "@tagworth/rules/bins";
import { dayText } from "@tagworth/rules/dates";
import { EXPENSE_CATEGORIES } from "@tagworth/rules/expenses";
import { FIELD_LABELS } from "@tagworth/rules/importExport";
import { STATUS_NAMES } from "@tagworth/rules/itemStatus";
import { moneyText } from "@tagworth/rules/money";
import { REMOVAL_REASONS } from "@tagworth/rules/removals";
import { countText } from "@tagworth/rules/text";
import { factsText, unbroken } from "../../Components/wording";

const DETAILS = {
    cost: "Cost",
    listPrice: "List price",
    fees: "Fees",
    shipping: "Shipping",
    shippingCharged: "Buyer's shipping",
    purchaseDate: "Bought",
    listedDate: "Listed",
    sku: "SKU",
};
const VALUE_NAMES = { status: STATUS_NAMES, removalReason: REMOVAL_REASONS };

export function valueText(field, value, currency) {
    if (typeof value === "number") return moneyText(value, currency);
    if (!value?.length) return "None";
    if (field === "listings") return value.join(", ");
    return field.endsWith("Date")
        ? dayText(value)
        : (VALUE_NAMES[field]?.[value] ?? value);
}

/** "Sold for $40.00 · Mar 4, 2026 · eBay" */
export function outcomeText(item, currency) {
    const { status, soldPrice, soldDate, platform, removalReason } = item;
    if (removalReason)
        return factsText([
            REMOVAL_REASONS[removalReason],
            dayText(item.removedDate),
        ]);
    const outcome =
        soldPrice === undefined
            ? STATUS_NAMES[status]
            : `Sold for ${moneyText(soldPrice, currency)}`;
    return factsText([
        outcome,
        soldDate && unbroken(dayText(soldDate)),
        item.listings?.join(", ") ?? platform,
    ]);
}

/** "Cost $5.00 · Fees $6.50 · Bought Jan 5, 2026". Only a cost is worth a mention at 0. */
export function detailText(item, currency) {
    const phrases = Object.keys(DETAILS)
        .filter(field => item[field] || (field === "cost" && item.cost === 0))
        .map(field =>
            unbroken(
                `${DETAILS[field]} ${valueText(field, item[field], currency)}`,
            ),
        );
    return factsText([
        ...phrases,
        item.bin && unbroken(binText(item.bin)),
        item.source,
        item.category,
        item.notes && "With notes",
    ]);
}

export function returnText({ refund, date, feesRefunded }, currency) {
    const feesBack =
        feesRefunded > 0
            ? `, with ${moneyText(feesRefunded, currency)} of fees back`
            : "";
    return `Refunded ${moneyText(refund, currency)} on ${dayText(date)}${feesBack}.`;
}

export function expenseText({ amount, isCredit, category, date }, currency) {
    const money = moneyText(amount, currency);
    return factsText([
        isCredit ? `${money} credit` : money,
        unbroken(dayText(date)),
        EXPENSE_CATEGORIES[category],
    ]);
}

export function mismatchText({ stated, ours }, currency) {
    return `The file says ${moneyText(stated, currency)}, but these amounts come to ${moneyText(ours, currency)}.`;
}

export function keptText(kept) {
    return `Keeps what you have for: ${kept.map(field => FIELD_LABELS[field]).join(", ")}.`;
}

/** What an import did, as phrases such as "3 items added". */
export function outcomesOf({
    addedCount,
    updatedCount,
    returnCount,
    expenseCount,
    deletedCount,
}) {
    return [
        addedCount > 0 && `${countText(addedCount, "item")} added`,
        updatedCount > 0 && `${countText(updatedCount, "item")} updated`,
        returnCount > 0 && countText(returnCount, "refund"),
        expenseCount > 0 && countText(expenseCount, "expense"),
        deletedCount > 0 && `${countText(deletedCount, "record")} deleted`,
    ].filter(Boolean);
}
