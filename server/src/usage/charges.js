import {
    chargeFor,
    DEEP_SCAN_CREDITS,
    FAIR_USE_SCANS,
    FREE_SCANS,
} from "@tagworth/rules/allowance";
import { addMonths, dateIn, dayText, monthOf } from "@tagworth/rules/dates";
import { planOf } from "../account/store.js";
import { Refusal } from "../core/refusal.js";

const REFUSAL_TEXTS = {
    no_scans_left: resetDay =>
        `You've used this month's ${FREE_SCANS} free scans. More arrive on ${resetDay}.`,
    deep_scan_locked: () =>
        `A Deep Scan needs a subscription or ${DEEP_SCAN_CREDITS} credits.`,
    fair_use_reached: resetDay =>
        `You've used this month's ${FAIR_USE_SCANS} included scans. More arrive on ${resetDay}.`,
};

const currentMonth = (user, now) => monthOf(dateIn(user.timeZone, now));

async function usedIn(db, userId, month) {
    const used = await db.row(
        "select free_used, included_used from scan_usage where user_id = $1 and month = $2",
        [userId, month],
    );
    return used ?? { freeUsed: 0, includedUsed: 0 };
}

export async function usageOf(db, user, now) {
    const month = currentMonth(user, now);
    const plan = planOf(user, now);
    const { freeUsed, includedUsed } = await usedIn(db, user.id, month);

    return {
        plan,
        subscribedUntil: user.subscribedUntil,
        credits: user.credits,
        freeLeft: FREE_SCANS - freeUsed,
        includedLeft: plan === "subscriber" ? FAIR_USE_SCANS - includedUsed : 0,
        resetsOn: addMonths(`${month}-01`, 1),
    };
}

/** Takes the price of one scan and gives the charge, or refuses with 402. Lock the user first. */
export async function takeCharge(tx, user, deep, now) {
    const usage = await usageOf(tx, user, now);
    const { refusal, from, credits } = chargeFor(usage, deep);
    if (refusal) {
        const { resetsOn } = usage;
        const resetDay = dayText(resetsOn, dateIn(user.timeZone, now));
        throw new Refusal(402, refusal, REFUSAL_TEXTS[refusal](resetDay), {
            resetsOn,
        });
    }

    const charge = { from, credits, month: currentMonth(user, now) };
    await countCharge(tx, user.id, charge, 1);
    return charge;
}

/** Gives a charge back to the credits or the month that it came from. Lock the user first. */
export function releaseCharge(tx, userId, charge) {
    return countCharge(tx, userId, charge, -1);
}

/**
 * Counts again a charge that a restored backup has undone, and gives whether it could. It makes no
 * debt, since the backup may also lack the purchase that paid for it. Lock the user first.
 */
export async function retakeCharge(tx, user, charge) {
    const { freeUsed, includedUsed } = await usedIn(tx, user.id, charge.month);
    const isCovered = {
        free: freeUsed < FREE_SCANS,
        subscription: includedUsed < FAIR_USE_SCANS,
        credit: user.credits >= charge.credits,
    }[charge.from];
    if (isCovered) await countCharge(tx, user.id, charge, 1);
    return isCovered;
}

function countCharge(tx, userId, { from, credits, month }, scans) {
    if (from === "credit") {
        return tx.run("update users set credits = credits - $2 where id = $1", [
            userId,
            credits * scans,
        ]);
    }
    return tx.run(
        `insert into scan_usage as used values ($1, $2, $3, $4)
         on conflict (user_id, month) do update
         set free_used = used.free_used + $3, included_used = used.included_used + $4`,
        [
            userId,
            month,
            from === "free" ? scans : 0,
            from === "subscription" ? scans : 0,
        ],
    );
}
