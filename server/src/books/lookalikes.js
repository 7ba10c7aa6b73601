// Finds the item that a row is about when no id says so.
import { daysBetween } from "@tagworth/rules/dates";
import { plainTitle } from "./titles.js";

// Sellers often mark an item sold when they ship it or are paid.
const DAYS_TO_RECORD_A_SALE = 7;
// "Nike shoes" is part of too many listings to name one of them.
const FEWEST_WORDS_TO_NAME_AN_ITEM = 3;
// Bounds the work for a row, however many items share its title or its words.
const MOST_CANDIDATES = 100;

const isSold = ({ status }) => status === "sold";
const agree = (stated, held) =>
    stated === undefined || held === null || stated === held;

/** Indexes `items`, each with its earlier `imports`. An item is given out once. */
export function lookalikesAmong(items) {
    // An item is shelved under its title with its sold date, its title alone, and each word.
    const shelves = new Map();
    const titles = new Map(items.map(item => [item, plainTitle(item.title)]));
    const labelsOf = item => {
        const title = titles.get(item);
        return [
            `${title}|${item.soldDate}`,
            `${title}|any`,
            ...title.split(" "),
        ];
    };
    for (const item of items) {
        for (const label of labelsOf(item)) {
            shelves.set(label, (shelves.get(label) ?? new Set()).add(item));
        }
    }

    function candidates(entry, labels) {
        const found = [];
        for (const label of labels) {
            let seen = 0;
            for (const item of shelves.get(label) ?? []) {
                if (++seen > MOST_CANDIDATES) break;
                if (couldBe(entry, item)) found.push(item);
            }
        }
        return found;
    }

    function takeBest({ fields }, found) {
        const [best] = found.sort(
            (a, b) => closeness(fields, b) - closeness(fields, a),
        );
        if (best)
            labelsOf(best).forEach(label => shelves.get(label).delete(best));
        return best;
    }

    return {
        takeSameTitle(entry) {
            const title = plainTitle(entry.fields.title);
            const onShelf = soldDate =>
                candidates(entry, [`${title}|${soldDate}`]);
            return (
                takeBest(entry, onShelf(entry.fields.soldDate ?? null)) ??
                takeBest(entry, [...onShelf(null), ...onShelf("any")])
            );
        },

        /** A listing's title is often the item's with search words added. */
        takeSimilarTitle(entry) {
            const words = plainTitle(entry.fields.title).split(" ");
            const rarestWords = words
                .filter(word => shelves.get(word)?.size)
                .sort((a, b) => shelves.get(a).size - shelves.get(b).size)
                .slice(0, FEWEST_WORDS_TO_NAME_AN_ITEM);
            const similar = candidates(entry, rarestWords).filter(item =>
                oneNamesTheOther(
                    words,
                    titles.get(item).split(" "),
                    entry.fields.soldPrice === item.soldPrice,
                ),
            );
            return takeBest(entry, similar);
        },
    };
}

function oneNamesTheOther(words, otherWords, isSamePrice) {
    const [shorter, longer] = [words, otherWords].sort(
        (a, b) => a.length - b.length,
    );
    // "Battery for Sony A7" is not the camera, but "Mario Kart for Wii" is Mario Kart Wii.
    const subject = longer.includes("for")
        ? longer.slice(0, longer.indexOf("for") + 1)
        : longer;
    return (
        subject.some(word => shorter.includes(word)) &&
        (isSamePrice || shorter.length >= FEWEST_WORDS_TO_NAME_AN_ITEM) &&
        shorter.every(word => longer.includes(word))
    );
}

function couldBe(entry, item) {
    const { fields, reversed } = entry;
    if (reversed) {
        return (
            item.imports.length > 0 &&
            item.soldPrice === fields.soldPrice &&
            isSameSale(entry, item)
        );
    }
    if (isSold(fields) && isSold(item)) return isSameSale(entry, item);
    if (isSold(fields))
        return (
            item.purchaseDate === null || item.purchaseDate <= fields.soldDate
        );

    return isSamePurchase(entry, item);
}

function isSamePurchase({ origin, fields }, item) {
    if (!agree(fields.purchaseDate, item.purchaseDate)) return false;
    // A row that has left its sheet while a like one of the same day came was only corrected.
    const isCorrection =
        fields.purchaseDate &&
        item.imports.some(earlier => earlier.origin === origin);
    if (!agree(fields.cost, item.cost) && !isCorrection) return false;
    // A list of purchases can supply the cost of a sale that a marketplace reported without one.
    const ownedSince = fields.purchaseDate ?? fields.listedDate;
    return (
        !isSold(item) ||
        (ownedSince ? ownedSince <= item.soldDate : item.cost === null)
    );
}

function isSameSale({ origin, order, fields }, item) {
    if (!agree(fields.platform, item.platform)) return false;
    // One source never gives a sale two orders or two dates, but a sheet's price can be corrected.
    if (
        item.imports.some(
            earlier => earlier.origin === origin && isSold(earlier.fields),
        )
    ) {
        return !order && fields.soldDate === item.soldDate;
    }
    const daysApart = Math.abs(daysBetween(fields.soldDate, item.soldDate));
    // Sellers often note what the buyer paid, shipping included.
    const { soldPrice, shippingCharged = 0 } = fields;
    const isSamePrice = [soldPrice, soldPrice + shippingCharged].includes(
        item.soldPrice,
    );
    return daysApart <= (isSamePrice ? DAYS_TO_RECORD_A_SALE : 0);
}

function closeness(fields, item) {
    const telling = [
        "status",
        "soldDate",
        "soldPrice",
        "purchaseDate",
        "cost",
        "platform",
    ];
    return telling.filter(field => fields[field] === item[field]).length;
}
