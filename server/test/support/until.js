import { setTimeout } from "node:timers/promises";

/** Asks until there is an answer, and gives it. */
export async function until(ask) {
    const deadline = Date.now() + 60_000;
    while (Date.now() < deadline) {
        const answer = await ask();
        if (answer) return answer;
        await setTimeout(20);
    }
    throw new Error(`No answer from ${ask}`);
}
