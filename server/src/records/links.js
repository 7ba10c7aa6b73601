import { groupBy } from "@tagworth/rules/lists";
import { relatedRecords } from "@tagworth/rules/records/kind";
import { kindNamed } from "@tagworth/rules/records/kinds";

/** A link holds one id, or is a map whose keys are ids. */
const idsIn = link =>
    typeof link === "string" ? [link] : Object.keys(link ?? {});

/** A rule against each new link of the record that leads to nothing in the account. */
export async function missingLinkRules(
    { tx, userId, draft },
    kind,
    before,
    record,
) {
    async function exists(table, id) {
        if (table === "photos") {
            // The lock keeps the sweep from deleting the photo before the record is written.
            return tx.row(
                "select id from photos where user_id = $1 and id = $2 for key share",
                [userId, id],
            );
        }
        const linked = kindNamed(table);
        if (!draft.get(linked, id)) await draft.loadByIds(linked, [id]);
        return draft.get(linked, id);
    }

    const rules = [];
    for (const [field, table] of Object.entries(kind.links)) {
        const oldIds = idsIn(before?.[field]);
        for (const id of idsIn(record[field])) {
            if (oldIds.includes(id) || (await exists(table, id))) continue;
            rules.push({
                field,
                code: "not_found",
                message: `That ${kindNamed(table)?.noun ?? "photo"} doesn't exist.`,
                isBroken: other => idsIn(other[field]).includes(id),
            });
        }
    }
    return rules;
}

/** Reads what the rules of all these records need, with one query for each related kind. */
export async function preloadRelated(draft, kind, records) {
    const wanted = records.flatMap(record =>
        Object.entries(kind.related(record)),
    );
    for (const [name, group] of groupBy(wanted, ([kindName]) => kindName))
        await draft.loadMatching(
            kindNamed(name),
            group.map(([, filter]) => filter),
        );
}

export async function loadRelated({ draft }, kind, record) {
    await preloadRelated(draft, kind, [record]);
    return relatedRecords(kind, record, (name, filter) =>
        draft.matching(kindNamed(name), filter),
    );
}
