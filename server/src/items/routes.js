import { dateIn } from "@tagworth/rules/dates";
import { text } from "@tagworth/rules/fields";
import { itemChangesSchema, ITEMS, newItemSchema } from "@tagworth/rules/items";
import { omit } from "@tagworth/rules/lists";
import * as yup from "yup";
import { checked } from "../core/input.js";
import { notFound } from "../core/refusal.js";
import { PAGE_SIZE } from "../records/feed.js";
import { editRoutes, recordView } from "../records/restRoutes.js";
import { hasScan, itemsChangedSince } from "./store.js";

const CURSOR_MESSAGE = "Pass the cursor of an earlier answer as `since`";

const feedSchema = yup.object({
    since: text(15).matches(/^\d+$/, CURSOR_MESSAGE).default("0"),
});

const SYNC_ONLY = [
    "endedSales",
    "stockStatus",
    "returnVersions",
    "priceChecks",
    "revision",
];

const itemView = record => recordView(omit(record, SYNC_ONLY));

export async function itemRoutes(app, services) {
    const { db, clock } = services;

    app.get("/items", async ({ user, query }) => {
        const { since } = checked(feedSchema, query);
        const records = await itemsChangedSince(db, user.id, since, PAGE_SIZE);
        return {
            items: records.filter(record => !record.deletedAt).map(itemView),
            deletedIds: records
                .filter(record => record.deletedAt)
                .map(record => record.id),
            cursor: String(records.at(-1)?.revision ?? since),
            more: records.length === PAGE_SIZE,
            now: clock.now(),
        };
    });

    const routes = editRoutes(ITEMS, {
        newSchema: newItemSchema,
        changesSchema: itemChangesSchema,
        view: itemView,
        defaults: (user, instant) => ({
            currency: user.currency,
            purchaseDate: dateIn(user.timeZone, instant),
        }),
        async checkFields(user, { scanId }) {
            if (scanId && !(await hasScan(db, user.id, scanId)))
                throw notFound("scan", { field: "scanId" });
        },
    });
    await routes(app, services);
}
