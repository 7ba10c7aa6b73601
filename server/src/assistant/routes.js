import { questionSchema } from "@tagworth/rules/assistant";
import { id } from "@tagworth/rules/fields";
import * as yup from "yup";
import { withUserLocked } from "../account/lock.js";
import { checked } from "../core/input.js";
import { ruleAnswerer } from "./answerer.js";
import { messagesOf, questionsLeft, readHistory, takeTurn } from "./chat.js";

const pageSchema = yup.object({ before: id() });

export async function assistantRoutes(
    app,
    { db, clock, answerer = ruleAnswerer },
) {
    app.post("/assistant", async ({ user, body }) => {
        const asked = checked(questionSchema, body);
        const turn = await withUserLocked(db, user.id, tx =>
            takeTurn(tx, answerer, user, asked, clock.now()),
        );
        return {
            text: turn.answer,
            figures: turn.figures,
            messages: messagesOf(turn),
            questionsLeft: await questionsLeft(db, user, clock.now()),
        };
    });

    app.get("/chat", async ({ user, query }) => ({
        ...(await readHistory(db, user.id, checked(pageSchema, query).before)),
        questionsLeft: await questionsLeft(db, user, clock.now()),
    }));
}
