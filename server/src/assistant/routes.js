import { questionSchema } from "@tagworth/rules/assistant";
import { id } from "@tagworth/rules/fields";
import * as yup from "yup";
import { checked } from "../core/input.js";
import { takingTurns } from "../core/takingTurns.js";
import { startAsking } from "./asking.js";
import {
    messagesOf,
    questionsLeft,
    readHistory,
    replyOf,
    takeTurn,
} from "./chat.js";

const pageSchema = yup.object({ before: id() });

export async function assistantRoutes(app, services) {
    const { db, clock } = services;
    const { ask, close } = startAsking(services);
    app.addHook("onClose", close);
    // An account's questions take turns, so that it holds one thread at most and follow-ups stay in order.
    const inTurn = takingTurns();

    app.post("/assistant", async ({ user, body }) => {
        const asked = checked(questionSchema, body);
        const turn = await inTurn(user.id, () =>
            takeTurn(db, ask, user, asked, clock.now()),
        );
        return {
            ...replyOf(turn),
            messages: messagesOf(turn),
            questionsLeft: await questionsLeft(db, user, clock.now()),
        };
    });

    app.get("/chat", async ({ user, query }) => ({
        ...(await readHistory(db, user.id, checked(pageSchema, query).before)),
        questionsLeft: await questionsLeft(db, user, clock.now()),
    }));
}
