// How the seller said to read a sheet. Any later file with the same headings is read that way.
import { hash } from "node:crypto";
import { ANSWERS, withChoices } from "@tagworth/rules/importExport";
import { omit, pick } from "@tagworth/rules/lists";
import { isEmpty } from "@tagworth/rules/records/values";

const SHEETS_KEPT = 100;
const ROW_DATES_KEPT = 1000;

const keyOf = cells =>
    hash("sha256", cells.join().replace(/,+$/, ""), "base64url");

/**
 * The `given` choices on top of those remembered for the table's `headerKey`. Sold dates are
 * remembered as `rowDates`, by each row's contents, since its line can change.
 */
export async function recallChoices(db, userId, table, given) {
    const headerKey = keyOf(table.names);
    const known = await db.row(
        "select choices from sheet_choices where user_id = $1 and header_key = $2",
        [userId, headerKey],
    );
    const choices = withChoices(known?.choices ?? {}, omit(given, ["tab"]));
    if (!choices.rowDates && given.soldDates.length === 0)
        return { headerKey, choices };

    const givenDates = new Map(
        given.soldDates.map(({ line, date }) => [line, date]),
    );
    const rowDates = new Map(choices.rowDates);
    const dated = table.rows
        .map(({ line, cells }) => ({ line, key: keyOf(cells) }))
        .map(row => ({
            ...row,
            date: givenDates.get(row.line) ?? rowDates.get(row.key),
        }))
        .filter(({ date }) => date);
    dated.forEach(({ key, date }) => rowDates.set(key, date));
    return {
        headerKey,
        choices: {
            ...choices,
            soldDates: dated,
            rowDates: [...rowDates].slice(-ROW_DATES_KEPT),
        },
    };
}

export async function rememberChoices(
    db,
    userId,
    { headerKey, importId, choices },
    now,
) {
    const lasting = pick(choices, [
        "columns",
        "columnAnswers",
        "rowDates",
        ...Object.keys(ANSWERS),
    ]);
    if (isEmpty(lasting)) return;
    await db.run(
        `insert into sheet_choices as known (user_id, header_key, import_id, choices, used_at)
         values ($1, $2, $3, $4, $5)
         on conflict (user_id, header_key) do update
         set choices = $4, used_at = $5, import_id = case when known.choices = $4 then known.import_id else $3 end`,
        [userId, headerKey, importId, lasting, now],
    );
    await db.run(
        `delete from sheet_choices where user_id = $1 and header_key in
         (select header_key from sheet_choices where user_id = $1 order by used_at desc offset $2)`,
        [userId, SHEETS_KEPT],
    );
}

/** An import is often undone because its choices were wrong. */
export function forgetChoices(db, userId, importId) {
    return db.run(
        "delete from sheet_choices where user_id = $1 and import_id = $2",
        [userId, importId],
    );
}
