// A goal is `{month, currency, profitTarget, itemsSoldTarget}`. A target of 0 or null is no target.
import * as yup from "yup";
import { daysBetween, isCalendarDate } from "./dates.js";
import { cents, currencyCode } from "./fields.js";
import { rising } from "./lists.js";
import { monthName, monthPeriod } from "./periods.js";
import { recordKind } from "./records/kind.js";
import { lastWriteWins } from "./records/values.js";

const MAX_ITEMS_TARGET = 100_000;
const COUNT_MESSAGE = "Enter a whole number like 20";

export const goalSchema = yup.object({
    profitTarget: cents().required("Enter a profit goal, or 0 for none"),
    itemsSoldTarget: yup
        .number()
        .strict()
        .typeError(COUNT_MESSAGE)
        .integer(COUNT_MESSAGE)
        .min(0, COUNT_MESSAGE)
        .max(MAX_ITEMS_TARGET, "Enter at most 100,000 items")
        .nullable(),
});

export const goalMonthSchema = yup.object({
    month: yup.string().test({
        message: "Give the month like 2027-01",
        test: month => isCalendarDate(`${month}-01`),
    }),
});

export const GOALS = recordKind({
    name: "goals",
    noun: "goal",
    limit: 2400,
    id: goalMonthSchema.fields.month,
    hasNaturalId: true,
    isPermanent: true,
    titleOf: goal => `${monthName(goal.id)} goals`,
    fields: {
        currency: { schema: currencyCode() },
        profitTarget: { schema: goalSchema.fields.profitTarget },
        itemsSoldTarget: {
            schema: goalSchema.fields.itemsSoldTarget,
            blank: null,
        },
    },
    // A profit target brings along the currency that it was typed in.
    mergeChange(kind, goal, { base, fields, updatedAt }) {
        const values =
            "profitTarget" in fields
                ? { currency: base.currency, ...fields }
                : fields;
        return { record: lastWriteWins(kind, goal, values, updatedAt) };
    },
});

export const goalOf = ({ id, currency, profitTarget, itemsSoldTarget }) => ({
    month: id,
    currency,
    profitTarget,
    itemsSoldTarget,
});

/** The goals that these records hold, newest first. */
export const goalsOf = records =>
    records.map(goalOf).sort((a, b) => rising(b.month, a.month));

/** Today is one of the days left. */
export function daysLeftIn(month, today) {
    const { from, to } = monthPeriod(month);
    return Math.max(daysBetween(today > from ? today : from, to) + 1, 0);
}

/**
 * How far `achieved` has come toward one of a month's targets. On track means level with an even
 * pace through the days that are over.
 */
function progressToward(target, achieved, month, today) {
    const days = daysLeftIn(month, `${month}-01`);
    const daysLeft = daysLeftIn(month, today);
    const daysGone = days - daysLeft;
    const left = Math.max(target - achieved, 0);

    return {
        target,
        achieved,
        left,
        daysLeft,
        percent: (achieved * 100) / target,
        monthGonePct: (daysGone * 100) / days,
        neededPerDay: daysLeft > 0 ? left / daysLeft : null,
        standing: standingOf({
            left,
            daysLeft,
            isLevel: achieved >= Math.floor((target * daysGone) / days),
        }),
    };
}

function standingOf({ left, daysLeft, isLevel }) {
    if (left === 0) return "reached";
    if (daysLeft === 0) return "missed";
    return isLevel ? "onTrack" : "behind";
}

/**
 * Progress toward each target of a goal, from the `salesTotals` of its month. It is null where there
 * is no target, or where the profit target was set in another currency.
 */
export function goalProgress(goal, totals, { currency, today }) {
    const toward = (target, achieved) =>
        target ? progressToward(target, achieved, goal.month, today) : null;
    return {
        profit:
            goal?.currency === currency
                ? toward(goal.profitTarget, totals.profit)
                : null,
        itemsSold: toward(goal?.itemsSoldTarget, totals.itemsSold),
    };
}

export function goalFor(goals, month) {
    return goals.find(goal => goal.month === month) ?? null;
}

/** What a month without goals is offered: the latest before it. `goals` come newest first. */
export function goalToOffer(goals, month, currency) {
    const latest = goals.find(goal => goal.month <= month);
    const canCarryOver =
        latest?.currency === currency &&
        latest.month < month &&
        (latest.profitTarget > 0 || latest.itemsSoldTarget > 0);
    return canCarryOver ? latest : null;
}
