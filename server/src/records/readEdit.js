import { id, instant, jsonObject, mapOf, text } from "@tagworth/rules/fields";
import { checkedValues, checkRequired } from "@tagworth/rules/records/kind";
import { kindNamed, KINDS } from "@tagworth/rules/records/kinds";
import { withoutBlanks } from "@tagworth/rules/records/values";
import * as yup from "yup";
import { checked, refusingInvalid } from "../core/input.js";
import { Refusal } from "../core/refusal.js";

const editSchema = yup.object({
    id: id().required(),
    kind: text(40)
        .required()
        .oneOf(KINDS.map(kind => kind.name)),
    action: text(10).required().oneOf(["add", "change", "delete", "restore"]),
    recordId: text(40).required().lowercase(),
    updatedAt: instant().required(),
    fields: jsonObject(),
    base: jsonObject(),
    copy: jsonObject(),
});

const copySchema = yup.object({
    createdAt: instant().required(),
    updatedAt: instant().required(),
    deletedAt: instant(),
    editedAt: mapOf(text(80), instant().required()),
});

/** One edit of a request, checked against its kind. Refuses with 400. */
export function readEdit(input, now) {
    const { fields, base, copy, ...envelope } = checked(editSchema, input);
    const kind = kindNamed(envelope.kind);
    const edit = { ...envelope, kind };
    if (!kind.id.isValidSync(edit.recordId))
        throw invalid("recordId", `That is no id for a ${kind.noun}.`);
    if (kind.isPermanent && (edit.action === "delete" || input.copy?.deletedAt))
        throw invalid("action", `A ${kind.noun} can't be deleted.`);

    return refusingInvalid(() => {
        switch (edit.action) {
            case "add":
                return { ...edit, fields: wholeValues(kind, input.fields) };
            case "change":
                return {
                    ...edit,
                    base: wholeValues(kind, input.base),
                    fields: checkedValues(kind, input.fields ?? {}),
                };
            case "delete":
                return { ...edit, base: wholeValues(kind, input.base) };
            case "restore":
                return { ...edit, copy: readCopy(edit, input.copy, now) };
        }
    });
}

function wholeValues(kind, input = {}) {
    const values = checkedValues(kind, input);
    checkRequired(kind, values);
    return withoutBlanks(kind, values);
}

function readCopy({ kind, recordId }, input, now) {
    const { createdAt, updatedAt, deletedAt } = checked(copySchema, input);
    const notAfterNow = time =>
        new Date(Math.min(Date.parse(time), now)).toISOString();
    const editedAt = Object.entries(input.editedAt ?? {}).map(
        ([path, time]) => [path, notAfterNow(time)],
    );
    return {
        ...(deletedAt
            ? { deletedAt: notAfterNow(deletedAt) }
            : wholeValues(kind, input)),
        id: recordId,
        createdAt: notAfterNow(createdAt),
        updatedAt: notAfterNow(updatedAt),
        editedAt: Object.fromEntries(editedAt),
    };
}

const invalid = (field, message) =>
    new Refusal(400, "invalid", message, { field });
