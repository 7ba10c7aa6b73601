// Routes for programs that edit one record at a time and wait for the answer. The app uses /sync.
import { id, instant } from "@tagworth/rules/fields";
import { omit } from "@tagworth/rules/lists";
import { checkRequired } from "@tagworth/rules/records/kind";
import * as yup from "yup";
import { withUserLocked } from "../account/lock.js";
import { camelCase } from "../core/database.js";
import { checked, refusingInvalid } from "../core/input.js";
import { applyOrRefuse } from "./edits.js";
import { listRecords } from "./store.js";

const timingSchema = yup.object({ editId: id(), updatedAt: instant() });

const addressOf = kind => `/${kind.name.replaceAll("_", "-")}`;

export const recordView = record => omit(record, ["editedAt", "deletedAt"]);

/**
 * PUT, PATCH and DELETE at `/<kind>/:id`. `defaults(user, instant)` fills what a PUT leaves out.
 * `checkFields(user, fields, now)` may refuse a PUT or a PATCH, and `editsFor(tx, userId, edit)` may
 * add edits of other records. A PUT to an id that exists gives the record back unchanged.
 */
export function editRoutes(
    kind,
    {
        newSchema = kind.schema,
        changesSchema = kind.schema.partial(),
        defaults = () => ({}),
        checkFields = () => {},
        editsFor = (tx, userId, edit) => [edit],
        view = recordView,
    } = {},
) {
    const address = `${addressOf(kind)}/:id`;
    const paramsSchema = yup.object({ id: kind.id });

    return async (app, { db, clock }) => {
        async function apply({ user, params, body }, action, fields) {
            const { editId, updatedAt } = checked(timingSchema, body ?? {});
            const recordId = checked(paramsSchema, params).id;
            const edit = {
                id: editId,
                kind,
                action,
                recordId,
                fields,
                updatedAt,
                wasQueued: Boolean(editId && updatedAt),
            };
            return withUserLocked(db, user.id, async tx => {
                const edits = await editsFor(tx, user.id, edit);
                const records = await applyOrRefuse(
                    tx,
                    user.id,
                    edits,
                    clock.now(),
                );
                return view(
                    records[edits.findIndex(each => each.kind === kind)],
                );
            });
        }

        app.put(address, async request => {
            const { updatedAt = clock.now() } = checked(
                timingSchema,
                request.body,
            );
            const fields = checked(newSchema, {
                ...defaults(
                    request.user,
                    new Date(Math.min(new Date(updatedAt), clock.now())),
                ),
                ...request.body,
            });
            refusingInvalid(() => checkRequired(kind, fields));
            await checkFields(request.user, fields, clock.now());
            return apply(request, "add", fields);
        });

        app.patch(address, async request => {
            const fields = checked(changesSchema, request.body);
            await checkFields(request.user, fields, clock.now());
            return apply(request, "change", fields);
        });

        if (kind.isPermanent) return;
        app.delete(address, async (request, reply) => {
            await apply(request, "delete");
            return reply.code(204).send();
        });
    };
}

/** `editRoutes`, and GET at `/<kind>` for the records that `list(db, userId)` gives: all, by default. */
export function restRoutes(
    kind,
    { list = (db, userId) => listRecords(db, kind, userId), ...options } = {},
) {
    return async (app, services) => {
        await editRoutes(kind, options)(app, services);
        app.get(addressOf(kind), async ({ user }) => {
            const records = await list(services.db, user.id);
            return {
                [camelCase(kind.name)]: records.map(options.view ?? recordView),
            };
        });
    };
}
