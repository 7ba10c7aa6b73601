import { instant, jsonObject, text } from "../fields.js";
import { recordKind } from "./kind.js";
import { withoutBlanks } from "./values.js";

const NOTICE_REASONS = [
    "deleted", // Another phone deleted the record.
    "brokenRule", // A field broke a rule together with another phone's edit.
    "refused", // The API turned the whole edit down.
    "soldTwice", // A later sale of the item stands.
    "saleUndone", // The sale was corrected on one phone and undone on another.
    "alreadySold", // A listing was changed after the item had sold.
    "takenOver", // An import replaced a typed or edited expense by its sale or its parts.
    "notRestored", // A scan or its photo could not be given back to a restored server.
];

/**
 * A notice keeps typed values that could not stand, until the user puts them back or dismisses it.
 * It is a record like any other, so it reaches every phone and outlasts signing out.
 */
export const NOTICES = recordKind({
    name: "notices",
    noun: "notice",
    limit: 50_000,
    titleOf: () => "Notice",
    fields: {
        recordKind: { schema: text(40) },
        recordId: { schema: text(40) },
        reason: { schema: text(20).oneOf(NOTICE_REASONS) },
        message: { schema: text(1000), blank: "" },
        setAside: { schema: jsonObject(), blank: {} },
        snapshot: { schema: jsonObject(), blank: {} },
        typedAt: { schema: instant() },
    },
});

/** @param {import("./merge.js").Loss} loss */
export function noticeOf(kind, recordId, { problem, snapshot, ...loss }) {
    return {
        recordKind: kind.name,
        recordId,
        message: problem?.message ?? "",
        snapshot: withoutBlanks(kind, snapshot),
        ...loss,
    };
}
