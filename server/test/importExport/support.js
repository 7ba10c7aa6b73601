import assert from "node:assert/strict";
import { EXPENSES } from "@tagworth/rules/expenses";
import { ITEMS } from "@tagworth/rules/items";
import { deletion } from "@tagworth/rules/records/edits";
import { returnEdits, RETURNS } from "@tagworth/rules/returns";
import { parse } from "csv-parse/sync";
import { withUserLocked } from "../../src/account/lock.js";
import { applyOrRefuse } from "../../src/records/edits.js";
import { listRecords } from "../../src/records/store.js";

/** A new account that can import files and read back what they made. */
export async function bookkeeper(server, settings) {
    const user = await server.signIn();
    if (settings) await user.patch("/account", settings);

    async function upload(path, file, choices) {
        const form = new FormData();
        form.append("file", new Blob([file]), "report.csv");
        if (choices) form.append("choices", JSON.stringify(choices));
        const { status, body } = await user.post(path, form);
        return { status, ...body };
    }
    const exported = async (query = "") =>
        (await user.get(`/items/export${query}`)).body;
    const recordRows = async (kind, fields) =>
        (await listRecords(server.db, kind, user.id)).map(record =>
            fields.map(field => record[field]),
        );

    async function editFirst(kind, editsFor) {
        const [record] = await listRecords(server.db, kind, user.id);
        await withUserLocked(server.db, user.id, tx =>
            applyOrRefuse(tx, user.id, editsFor(record), server.clock.now()),
        );
    }

    return {
        ...user,
        preview: (file, choices) =>
            upload("/items/import?preview=true", file, choices),
        import: (file, choices) => upload("/items/import", file, choices),
        exported,

        /** The named columns of every item, as a row of text each. */
        async itemRows(...columns) {
            const records = parse(await exported(), {
                bom: true,
                columns: true,
            });
            return records.map(record => columns.map(column => record[column]));
        },

        returns: (...fields) => recordRows(RETURNS, fields),
        expenses: (...fields) => recordRows(EXPENSES, fields),

        enterReturn: values =>
            editFirst(ITEMS, item =>
                returnEdits(item, { id: crypto.randomUUID(), ...values }),
            ),
        deleteReturn: () =>
            editFirst(RETURNS, ({ id }) => [deletion(RETURNS, id)]),
        deleteExpense: () =>
            editFirst(EXPENSES, ({ id }) => [deletion(EXPENSES, id)]),

        async undoLastImport() {
            const [last] = (await user.get("/imports")).body.imports;
            return (await user.delete(`/imports/${last.id}`)).body;
        },

        async addItem(fields) {
            const item = { cost: 5_00, purchaseDate: "2026-01-05", ...fields };
            return (await user.put(`/items/${crypto.randomUUID()}`, item)).body;
        },

        addExpense: fields =>
            user.put(`/expenses/${crypto.randomUUID()}`, fields),

        firstItemPath: async () =>
            `/items/${(await user.get("/items")).body.items[0].id}`,
    };
}

/** A new account that has imported these files, in this order. */
export async function sellerWith(server, ...files) {
    const seller = await bookkeeper(server);
    for (const file of files) {
        const { status, message } = await seller.import(file);
        assert.equal(status, 200, message);
    }
    return seller;
}

export function skipReasons(summary) {
    return summary.rows
        .filter(row => row.action === "skip")
        .map(row => row.reason);
}
