// What writes to an account besides its phones. Each acts on the `records` as the server has them.
import assert from "node:assert/strict";
import { changedValues } from "@tagworth/rules/records/values";
import { ebayMovement, ebayTransactions } from "../importExport/reports.js";
import { requestsOf } from "./stories.js";

const REST_KINDS = ["items", "returns", "expenses"];
const METHODS = { add: "put", change: "patch", delete: "delete" };

const IN_JULY = { "Transaction creation date": "Jul 4, 2026" };

export const IMPORTED_SALE = ebayTransactions(IN_JULY);

/** Makes a step's edits one call at a time, and gives those that were accepted. */
export async function writeOverRest(seller, records, step, n) {
    const shown = {
        records: () => records,
        settings: () => records.settings[0],
    };
    const requests = requestsOf(shown, step, n);
    for (const { kind, action, recordId, fields, isSideEffect } of requests) {
        if (!REST_KINDS.includes(kind.name)) return [];
        if (isSideEffect) continue;
        const record = records[kind.name].find(({ id }) => id === recordId);
        const body =
            action === "change" ? changedValues(kind, record, fields) : fields;
        const send = seller[METHODS[action]];
        const { status } = await send(`/${kind.name}/${recordId}`, body);
        assert.ok(status < 500);
        if (status >= 400) return [];
    }
    return requests;
}

/** Imports a refund or a label of IMPORTED_SALE, or a charge that belongs to no sale. */
export async function importMovement(seller, n) {
    const gross = `-${(100 + n) / 100}`;
    const rows = [
        ebayMovement("Refund", gross, IN_JULY),
        ebayMovement("Shipping label", gross, IN_JULY),
        ebayMovement("Other fee", gross, { ...IN_JULY, "Order number": "--" }),
    ];
    const { status } = await seller.import(ebayTransactions(rows[n % 3]));
    assert.equal(status, 200);
}
