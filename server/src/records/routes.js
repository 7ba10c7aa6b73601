import { id } from "@tagworth/rules/fields";
import {
    MAX_EDITS_AT_ONCE,
    MAX_SYNC_BYTES,
} from "@tagworth/rules/records/kinds";
import * as yup from "yup";
import { withUserLocked } from "../account/lock.js";
import { checked } from "../core/input.js";
import { applyEdits, blaming } from "./edits.js";
import { positionOf, readFeed } from "./feed.js";
import { readEdit } from "./readEdit.js";

const syncSchema = yup.object({
    cursor: id().nullable(),
    edits: yup
        .array()
        .strict()
        .typeError("Send the edits as a list")
        .max(MAX_EDITS_AT_ONCE),
});

export async function syncRoutes(app, { db, clock }) {
    app.post("/sync", { bodyLimit: MAX_SYNC_BYTES }, async ({ user, body }) => {
        const { cursor, edits: sent = [] } = checked(syncSchema, body);
        // Before any edit, which may rest on records that a restored backup lacks.
        const position = await positionOf(db, user.id, cursor);

        const edits = [];
        for (const edit of sent)
            edits.push(
                await blaming(edit?.id, () => readEdit(edit, clock.now())),
            );
        if (edits.length > 0)
            await withUserLocked(db, user.id, tx =>
                applyEdits(tx, user.id, edits, clock.now()),
            );

        const page = await readFeed(db, user, position, clock.now());
        return { ...page, now: clock.now() };
    });
}
