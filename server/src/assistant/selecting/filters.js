import { salesTotals, sellingSpeed } from "@tagworth/rules/analytics";
import { codeKey } from "@tagworth/rules/bins";
import { daysBetween } from "@tagworth/rules/dates";
import { isWithin } from "@tagworth/rules/periods";
import { daysListed, isNeverListed } from "@tagworth/rules/staleStock";
import { memoize } from "../../core/memoize.js";
import { valueText, whenText } from "../wording/text.js";
import { FIELDS } from "./fields.js";
import { boughtOn } from "./kinds.js";

const STALE_DAYS = 90;

const profitOf = rows =>
    rows[0].cost === null ? null : salesTotals(rows).profit;
const priceOf = ([item]) => item.soldPrice ?? item.listPrice;
export const daysHeld = (item, today) =>
    Math.max(daysBetween(boughtOn(item), today), 0);

const RELATIONS = {
    over: (a, b) => a > b,
    under: (a, b) => a < b,
    "at least": (a, b) => a >= b,
    "at most": (a, b) => a <= b,
};

/** Money is typed in dollars and kept in cents. */
export const inUnit = (typed, unit) =>
    unit === "money" ? Math.round(typed * 100) : typed;

export const isWithinBounds = (actual, unit, bounds) =>
    actual !== null &&
    bounds.every(({ relation, value }) =>
        RELATIONS[relation](actual, inUnit(value, unit)),
    );

const limit =
    (unit, words, of) =>
    (bounds, { summary }) => {
        const said = bounds.map(
            ({ relation, value }) =>
                `${relation} ${valueText(inUnit(value, unit), unit, summary)}`,
        );
        const keeps = rows =>
            isWithinBounds(of(rows, summary.today), unit, bounds);
        return [`${words} ${said.join(" and ")}`, keeps];
    };
const ageLimit = daysOf =>
    limit("days", "for", ([item], today) => daysOf(item, today));

function matching({ label, keys }, search) {
    const ids = search.idsWith(keys);
    return [`matching ${label}`, ([row]) => ids.has(row.id)];
}

const named = field => (name, selection) => {
    const keys = name.values.map(codeKey);
    const isNamed = memoize(text => keys.includes(codeKey(text)));
    const keeps = ([row]) => field.of(row, selection).some(isNamed);
    return [`${field.after} ${name.label}`, keeps];
};
const where = (field, value, words) => () => [
    words,
    ([item]) => item[field] === value,
];

/**
 * For each tag that narrows the rows, a function of its value and the selection that gives `[words, keeps]`:
 * how an answer says it, and a test of one entry (see `entriesOf`). Answers say them in this order.
 */
export const FILTERS = {
    listed: where("status", "listed", "listed"),
    unlisted: where("status", "sourced", "not listed yet"),
    delisted: where("status", "unsold", "marked unsold"),
    listNext: () => ["never listed", ([item]) => isNeverListed(item)],
    stock: () => ["in stock", () => true],
    stale: (_, { summary }) => [
        `and held for over ${STALE_DAYS} days`,
        ([item]) => daysHeld(item, summary.today) > STALE_DAYS,
    ],
    reprice(_, { summary: { items, today } }) {
        const isOver = days => item => daysListed(item, today) > days;
        const days = [90, 60].find(each => items.some(isOver(each))) ?? 30;
        return [`over ${days} days`, rows => rows.some(isOver(days))];
    },
    donated: where("removalReason", "donated", "marked donated"),
    lost: where("removalReason", "lost", "marked lost"),
    kept: where("removalReason", "kept", "marked kept"),
    title: (words, { summary }) => matching(words, summary.titles),
    note: (words, { summary }) => matching(words, summary.notes),
    items: ids => ["from the last answer", ([item]) => ids.includes(item.id)],
    ...Object.fromEntries(
        Object.keys(FIELDS).map(key => [`${key}Name`, named(FIELDS[key])]),
    ),
    profitLimit: limit("money", "that made", profitOf),
    costLimit: limit("money", "that cost", ([item]) => item.cost),
    priceLimit: limit("money", "priced", priceOf),
    roiLimit: limit("percent", "with an ROI", rows => salesTotals(rows).roiPct),
    speedLimit: limit(
        "days",
        "that took",
        rows => sellingSpeed(rows).medianDays,
    ),
    heldLimit: ageLimit(daysHeld),
    listedLimit: ageLimit(daysListed),
    loss: () => ["at a loss", rows => profitOf(rows) < 0],
    profitable: () => ["at a profit", rows => profitOf(rows) > 0],
    noCost: where("cost", null, "without a cost"),
    boughtIn: period => [
        `bought ${whenText(period)}`,
        ([item]) => isWithin(boughtOn(item), period),
    ],
    listedIn: period => [
        `put up ${whenText(period)}`,
        ([item]) => isWithin(item.listedDate, period),
    ],
};
