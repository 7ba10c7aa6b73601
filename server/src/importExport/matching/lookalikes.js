// Finds the item that a row is about when no id says so. Items are indexed by title together with
// a date or a cost, so a search stays short however many items share a title.
import { addDays } from "@tagworth/rules/dates";
import { isSold } from "@tagworth/rules/itemStatus";
import { rising } from "@tagworth/rules/lists";
import { plainTitle } from "../titles.js";
import { closeness, couldBe, DAYS_TO_RECORD_A_SALE } from "./sameItem.js";

// "Nike shoes" is part of too many listings to name one of them.
const FEWEST_WORDS_TO_NAME_AN_ITEM = 3;
// Of this many items that all fit a row, the closest is as good as any.
const ENOUGH_TO_CHOOSE_FROM = 20;

const DAY_OFFSETS = Array.from({ length: DAYS_TO_RECORD_A_SALE }, (_, day) => [
    day + 1,
    -day - 1,
]).flat();

/** `similarTitles` maps a row's plain title to items' ones. Items that are `taken` are passed over. */
export function lookalikesAmong(items, similarTitles, taken) {
    const titles = new Set();
    const index = new Map();

    function add(item) {
        const title = plainTitle(item.title);
        titles.add(title);
        for (const key of detailsOf(item).map(detail => `${title}|${detail}`)) {
            if (index.has(key)) index.get(key).push(item);
            else index.set(key, [item]);
        }
    }
    // Lists are searched from their end, so the oldest stock sells first.
    items
        .toSorted(
            (a, b) =>
                rising(b.purchaseDate ?? "", a.purchaseDate ?? "") ||
                rising(b.createdAt, a.createdAt),
        )
        .forEach(add);

    function bestUnder(key, entry, fits) {
        const list = index.get(key) ?? [];
        const found = [];
        for (
            let place = list.length - 1;
            place >= 0 && found.length < ENOUGH_TO_CHOOSE_FROM;
            place--
        ) {
            if (taken.has(list[place])) list.splice(place, 1);
            else if (fits(list[place])) found.push(list[place]);
        }
        return found.sort(
            (a, b) => closeness(entry, b) - closeness(entry, a),
        )[0];
    }

    function search(entry, title, details, isPlausible = () => true) {
        if (!titles.has(title)) return undefined;
        for (const detail of details) {
            const item = bestUnder(
                `${title}|${detail}`,
                entry,
                each => couldBe(entry, each) && isPlausible(each),
            );
            if (item) return item;
        }
        return undefined;
    }

    const nearbyDays = new Map();
    function detailsFor({ fields }) {
        const { soldDate, purchaseDate, cost } = fields;
        if (!isSold(fields)) {
            if (purchaseDate) return [`bought ${purchaseDate}`, "bought null"];
            return [
                cost === undefined ? "in stock" : `cost ${cost}`,
                "cost null",
                "bought null",
            ];
        }
        if (!nearbyDays.has(soldDate))
            nearbyDays.set(
                soldDate,
                DAY_OFFSETS.map(days => `sold ${addDays(soldDate, days)}`),
            );
        return [
            `sold ${soldDate}`,
            ...nearbyDays.get(soldDate),
            `bought ${purchaseDate}`,
            `cost ${cost}`,
            "in stock",
        ];
    }

    function searchSimilarTitles(entry) {
        for (const title of similarTitles.get(entry.plainTitle) ?? []) {
            const isSpecific = [title, entry.plainTitle].every(namesAnItem);
            const isPlausible = ({ soldPrice }) =>
                isSpecific || soldPrice === entry.fields.soldPrice;
            const item = search(entry, title, detailsFor(entry), isPlausible);
            if (item) return item;
        }
        return undefined;
    }

    return {
        add,
        /** From the surest to the loosest. Run each over all rows before the next. */
        searches: [
            entry =>
                search(entry, entry.plainTitle, detailsFor(entry).slice(0, 1)),
            entry =>
                search(entry, entry.plainTitle, detailsFor(entry).slice(1)),
            searchSimilarTitles,
        ],
    };
}

const namesAnItem = title =>
    title.split(" ").length >= FEWEST_WORDS_TO_NAME_AN_ITEM;

function detailsOf(item) {
    return [
        isSold(item) ? `sold ${item.soldDate}` : "in stock",
        `bought ${item.purchaseDate}`,
        `cost ${item.cost}`,
    ];
}
