import { id, text } from "@tagworth/rules/fields";
import { itemChangesSchema, newItemSchema } from "@tagworth/rules/items";
import * as yup from "yup";
import { withUserLocked } from "../account/lock.js";
import { checked, idParam } from "../core/input.js";
import { addItem, changeItem, deleteItem } from "./edits.js";
import { recordsChangedSince } from "./store.js";

// About 250 kB, which a weak signal can still fetch before the request times out.
const PAGE_SIZE = 500;

const CURSOR_MESSAGE = "Pass the cursor of an earlier answer as `since`";
const INSTANT_MESSAGE = "Give updatedAt like 2027-01-31T09:30:00Z";

const feedSchema = yup.object({
    since: text(15).matches(/^\d+$/, CURSOR_MESSAGE).default("0"),
});

const editSchema = yup.object({
    editId: id(),
    updatedAt: text(40)
        .datetime({ message: INSTANT_MESSAGE, allowOffset: true })
        .test({
            message: INSTANT_MESSAGE,
            skipAbsent: true,
            test: value => Date.parse(value) >= 0,
        }),
});

const itemOf = ({ editedAt, stockStatus, deletedAt, revision, ...item }) =>
    item;

export async function itemRoutes(app, { db, clock }) {
    function apply(request, makeEdit, fields) {
        const edit = {
            ...checked(editSchema, request.body ?? {}),
            user: request.user,
            itemId: idParam(request),
            now: clock.now(),
        };
        return withUserLocked(db, request.user.id, tx =>
            makeEdit(tx, edit, fields),
        );
    }

    app.get("/items", async request => {
        const { since } = checked(feedSchema, request.query);
        const records = await recordsChangedSince(
            db,
            request.user.id,
            since,
            PAGE_SIZE,
        );
        return {
            items: records.filter(record => !record.deletedAt).map(itemOf),
            deletedIds: records
                .filter(record => record.deletedAt)
                .map(record => record.id),
            cursor: String(records.at(-1)?.revision ?? since),
            more: records.length === PAGE_SIZE,
            now: clock.now(),
        };
    });

    app.put("/items/:id", async request => {
        const fields = checked(newItemSchema, request.body);
        return itemOf(await apply(request, addItem, fields));
    });

    app.patch("/items/:id", async request => {
        const changes = checked(itemChangesSchema, request.body);
        return itemOf(await apply(request, changeItem, changes));
    });

    app.delete("/items/:id", async (request, reply) => {
        await apply(request, deleteItem);
        return reply.code(204).send();
    });
}
