import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { findOrCreateUser } from "../../src/account/store.js";
import { readHistory } from "../../src/assistant/chat.js";
import { openDatabase } from "../../src/core/database.js";
import { migrate } from "../../src/core/migrate.js";
import { createScratchDatabase } from "../support/database.js";

const MIGRATIONS_IN_1_1 = 14;
const ANSWER = "$30.00 profit from 1 sale, all time.";
const FIGURES = [
    { label: "Profit", value: 30_00, unit: "money", text: "$30.00" },
];

const database = await createScratchDatabase(MIGRATIONS_IN_1_1);
const db = openDatabase(database.url);
after(() => db.close().then(database.drop));

test("a chat from 1.1 opens whole", async () => {
    const user = await findOrCreateUser(
        db,
        { email: "early@example.com" },
        new Date(),
    );
    await db.run(
        `insert into chat_turns (user_id, id, question, answer, figures, context, asked_on, created_at)
         values ($1, $2, 'profit', $3, $4, '{"format": 2}', current_date, now())`,
        [user.id, randomUUID(), ANSWER, JSON.stringify(FIGURES)],
    );
    await migrate(database.url);

    const [, answer] = (await readHistory(db, user.id)).messages;

    assert.deepEqual(answer, {
        ...answer,
        text: ANSWER,
        figures: FIGURES,
        suggestions: [],
        link: null,
    });
});
