import { randomUUID } from "node:crypto";
import { newRecord } from "@tagworth/rules/records/merge";
import { noticeOf, NOTICES } from "@tagworth/rules/records/notices";

/** @param {import("@tagworth/rules/records/merge").Loss} loss */
export function newNotice(kind, recordId, loss, now) {
    const fields = { id: randomUUID(), ...noticeOf(kind, recordId, loss) };
    return newRecord(NOTICES, fields, now.toISOString());
}
