import { randomUUID } from "node:crypto";
import {
    DAILY_LIMIT_MESSAGE,
    QUESTIONS_A_DAY,
} from "@tagworth/rules/assistant";
import { addDays, dateIn } from "@tagworth/rules/dates";
import { withUserLocked } from "../account/lock.js";
import { MINUTE_MS } from "../core/clock.js";
import { Refusal } from "../core/refusal.js";
import { addTurn, countTurnsSince, findTurn, listTurns } from "./store.js";

const TURNS_PER_PAGE = 30;
// After a longer silence, a short question is a new one rather than a follow-up.
const FOLLOW_UP_MS = 60 * MINUTE_MS;

export async function questionsLeft(db, user, now) {
    const asked = await countTurnsSince(
        db,
        user.id,
        dateIn(user.timeZone, now),
    );
    return Math.max(QUESTIONS_A_DAY - asked, 0);
}

/** The turn that a question has had already, if any. Otherwise it is refused if the day has no room for it. */
async function earlierTurn(db, user, id, now) {
    const turn = await findTurn(db, user.id, id);
    if (!turn && (await questionsLeft(db, user, now)) === 0) {
        throw new Refusal(429, "daily_limit", DAILY_LIMIT_MESSAGE, {
            resetsOn: addDays(dateIn(user.timeZone, now), 1),
        });
    }
    return turn;
}

/** Has `ask` answer a question, and records the turn. */
export async function takeTurn(
    db,
    ask,
    user,
    { id = randomUUID(), question },
    now,
) {
    const repeated = await earlierTurn(db, user, id, now);
    if (repeated) return repeated;

    const today = dateIn(user.timeZone, now);
    const [last] = await listTurns(db, user.id, { limit: 1 });
    const context =
        last && now - last.createdAt < FOLLOW_UP_MS ? last.context : null;
    const answer = await ask({ user, today, question, context });

    // Another API may have taken a turn meanwhile, so the checks are repeated under the lock.
    return withUserLocked(
        db,
        user.id,
        async tx =>
            (await earlierTurn(tx, user, id, now)) ??
            addTurn(tx, user.id, { id, question, today, now }, answer),
    );
}

export const replyOf = ({ answer, figures, suggestions, link }) => ({
    text: answer,
    figures,
    suggestions,
    link,
});

export function messagesOf(turn) {
    const { id, question, answerId, createdAt } = turn;
    return [
        { id, role: "user", text: question, figures: [], createdAt },
        { id: answerId, role: "assistant", ...replyOf(turn), createdAt },
    ];
}

/** A page of messages, oldest first. `next` asks for the page before it. */
export async function readHistory(db, userId, before) {
    const turns = await listTurns(db, userId, {
        before,
        limit: TURNS_PER_PAGE + 1,
    });
    const page = turns.slice(0, TURNS_PER_PAGE).reverse();
    return {
        messages: page.flatMap(messagesOf),
        next: turns.length > TURNS_PER_PAGE ? page[0].id : null,
    };
}
