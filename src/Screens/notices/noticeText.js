import { dayText } from "@tagworth/rules/dates";
import { sumOf } from "@tagworth/rules/lists";
import { moneyText } from "@tagworth/rules/money";
import { kindNamed } from "@tagworth/rules/records/kinds";

// Enough to know a record by, without the notice filling a small screen.
const TITLE_LENGTH = 40;

const LABELS = {
    shippingCharged: "Buyer's shipping",
    sku: "SKU",
    feePct: "Fee %",
    roiTargetPct: "ROI target %",
    minProfits: "Minimum profit",
};

/** "purchaseDate" → "Purchase date", and "platformId" → "Platform". */
function labelOf(name) {
    const words = name
        .replace(/Id$/, "")
        .replace(/[A-Z]/g, " $&")
        .toLowerCase();
    return LABELS[name] ?? words[0].toUpperCase() + words.slice(1);
}

const sentence = text => (text.endsWith(".") ? text : `${text}.`);

export function isLostPhoto({ reason, setAside }, kind) {
    if (reason === "takenOver") return false;
    const names = Object.keys(setAside);
    return names.length === 1 && kind.photoFields.includes(names[0]);
}

/** What happened, with the figures of a sale. */
export function noticeText(
    { reason, message, setAside },
    { kind, snapshot },
    today,
) {
    const title = kind.titleOf(snapshot);
    const name =
        title.length > TITLE_LENGTH
            ? `“${title.slice(0, TITLE_LENGTH).replace(/[ ,]+$/, "")}…”`
            : `“${title}”`;
    const sale =
        setAside.soldDate &&
        `${moneyText(snapshot.soldPrice, snapshot.currency)} on ${dayText(snapshot.soldDate, today)}`;

    if (isLostPhoto({ reason, setAside }, kind))
        return `The photo of ${name} wasn't saved. ${sentence(message)}`;
    switch (reason) {
        case "soldTwice":
            return `${name} was marked sold twice. The sale for ${sale} was set aside.`;
        case "saleUndone":
            return `The sale of ${name} for ${sale} was corrected on one phone, but undone or replaced on another.`;
        case "alreadySold":
            return `${name} had already sold when its listing was changed, so it stays sold. End any listing that is still up.`;
        case "takenOver":
            return `An import brought the sale or the charges that ${name} stood for, so its money now counts there. What you had added to it wasn't carried over.`;
        case "notRestored":
            return message;
        case "deleted":
            return sale
                ? `${name} was deleted on a phone that wasn't up to date. It had sold for ${sale}.`
                : `${name} was changed on one phone and deleted on another.`;
        case "brokenRule": {
            const field = labelOf(Object.keys(setAside)[0]).toLowerCase();
            return `The ${field} of ${name} wasn't kept. ${sentence(message)} Everything else was saved.`;
        }
        default:
            return sale
                ? `The sale of ${name} for ${sale} wasn't saved. ${sentence(message)}`
                : `A change to ${name} wasn't saved. ${sentence(message)}`;
    }
}

/**
 * `{label, setAside, now}` for each value that a notice holds, leaving out those that would
 * change nothing. `records` has a list for each kind's name, to name what a link leads to.
 */
export function noticeRows(
    { setAside },
    { kind, snapshot, record },
    records,
    today,
) {
    function linkText(kindName, linkedId) {
        const linked = records[kindName].find(({ id }) => id === linkedId);
        return linked ? kindNamed(kindName).titleOf(linked) : "Unknown";
    }

    function textOf({ schema, linksTo, isMap, isByCurrency }, value) {
        if (value === null || value === "") return "–";
        if (linksTo && isMap) {
            const ids = Object.keys(value).filter(id => value[id]);
            return ids.map(id => linkText(linksTo, id)).join(", ") || "–";
        }
        if (linksTo) return linkText(linksTo, value);
        if (isByCurrency)
            return Object.entries(value)
                .filter(([, cents]) => cents !== null)
                .map(([currency, cents]) => moneyText(cents, currency))
                .join(", ");
        const { unit, names } = schema.meta() ?? {};
        if (unit === "cents") return moneyText(value, snapshot.currency);
        if (unit === "date") return dayText(value, today);
        if (names) return names[value];
        if (typeof value === "boolean") return value ? "Yes" : "No";
        return String(value);
    }

    const isWorthShowing = ([name, field]) =>
        name in setAside &&
        !["scanId", "orderId", "currency", ...kind.photoFields].includes(
            name,
        ) &&
        !field.isDerived &&
        (field.schema.type !== "object" || field.isMap) &&
        setAside[name] !== (record ?? kind.blank)[name];

    const rows = Object.entries(kind.fields)
        .filter(isWorthShowing)
        .map(([name, field]) => ({
            label: labelOf(name),
            setAside: textOf(field, setAside[name]),
            now: record && textOf(field, record[name]),
        }));
    return record ? rows : [...rows, ...refundRows(snapshot, records.returns)];
}

/** A deleted item takes its returns along, so its notice shows what they come to. */
function refundRows({ id, currency }, returns) {
    const own = returns.filter(({ itemId }) => itemId === id);
    if (own.length === 0) return [];
    const total = sumOf(own, ({ refund }) => refund);
    return [{ label: "Refunded", setAside: moneyText(total, currency) }];
}
