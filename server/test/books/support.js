import { parse } from "csv-parse/sync";

/** A new account that can import files and read its books back from the export. */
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

    return {
        ...user,
        preview: (file, choices) =>
            upload("/items/import?preview=true", file, choices),
        import: (file, choices) => upload("/items/import", file, choices),
        exported,

        /** The named columns of every item, as a row of text each. */
        async books(...columns) {
            const records = parse(await exported(), {
                bom: true,
                columns: true,
            });
            return records.map(record => columns.map(column => record[column]));
        },

        async addItem(fields) {
            const item = { cost: 5_00, purchaseDate: "2026-01-05", ...fields };
            return (await user.put(`/items/${crypto.randomUUID()}`, item)).body;
        },

        firstItemPath: async () =>
            `/items/${(await user.get("/items")).body.items[0].id}`,
    };
}

export function skipReasons(summary) {
    return summary.rows
        .filter(row => row.action === "skip")
        .map(row => row.reason);
}
