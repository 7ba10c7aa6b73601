// An edit is `{id, position, kind, itemId, title, fields, updatedAt}`, where the kind is "add",
// "change" or "delete". It gains a `rejection` once the server has turned it down.
import { laterOf } from "@tagworth/rules/itemMerge";
import {
    BLANK_ITEM,
    brokenRule,
    itemChangesSchema,
    newItemSchema,
    problemWithEdit,
} from "@tagworth/rules/items";
import { ValidationError } from "yup";

export const isPhotoEdit = ({ kind, fields }) =>
    kind === "change" && "photoId" in fields;

/** The item as it stands after an edit, or undefined if there is none. */
export function afterEdit(item, { kind, itemId, fields, updatedAt }) {
    if (kind === "delete") return undefined;
    if (kind === "change")
        return (
            item && {
                ...item,
                ...fields,
                updatedAt: laterOf(item.updatedAt, updatedAt),
            }
        );
    return (
        item ?? {
            ...BLANK_ITEM,
            ...fields,
            id: itemId,
            createdAt: updatedAt,
            updatedAt,
        }
    );
}

/** The fields of a new item. Throws what the server would refuse them for. */
export function checkedNewItem(input) {
    const fields = newItemSchema.validateSync(input, { stripUnknown: true });
    refuse(brokenRule({ ...BLANK_ITEM, ...fields }));
    return fields;
}

/** The changes to an item. Throws what the server would refuse them for. */
export function checkedChanges(item, input) {
    if (!item) throw new ValidationError("This item has been deleted.");
    const changes = itemChangesSchema.validateSync(input, {
        stripUnknown: true,
    });
    refuse(problemWithEdit(item, changes));
    return changes;
}

function refuse(problem) {
    if (problem)
        throw new ValidationError(problem.message, undefined, problem.field);
}
