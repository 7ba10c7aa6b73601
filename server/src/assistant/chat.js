import { randomUUID } from "node:crypto";
import {
    DAILY_LIMIT_MESSAGE,
    QUESTIONS_A_DAY,
} from "@tagworth/rules/assistant";
import { addDays, dateIn } from "@tagworth/rules/dates";
import { MINUTE_MS } from "../core/clock.js";
import { Refusal } from "../core/refusal.js";
import { addTurn, countTurnsSince, findTurn, listTurns } from "./store.js";
import { buildSummary } from "./summary.js";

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

/** Answers a question and records the turn. Lock the user first, so that the count stays exact. */
export async function takeTurn(
    tx,
    answerer,
    user,
    { id = randomUUID(), question },
    now,
) {
    const repeated = await findTurn(tx, user.id, id);
    if (repeated) return repeated;

    const today = dateIn(user.timeZone, now);
    if ((await questionsLeft(tx, user, now)) === 0) {
        throw new Refusal(429, "daily_limit", DAILY_LIMIT_MESSAGE, {
            resetsOn: addDays(today, 1),
        });
    }

    const [last] = await listTurns(tx, user.id, { limit: 1 });
    const answer = await answerer.answer({
        question,
        summary: await buildSummary(tx, user, today),
        context:
            last && now - last.createdAt < FOLLOW_UP_MS ? last.context : null,
    });
    return addTurn(tx, user.id, { ...answer, id, question, today, now });
}

export function messagesOf({
    id,
    question,
    answerId,
    answer,
    figures,
    createdAt,
}) {
    return [
        { id, role: "user", text: question, figures: [], createdAt },
        { id: answerId, role: "assistant", text: answer, figures, createdAt },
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
