// Every name here comes from a kind's declaration, never from a request.
import { KINDS } from "@tagworth/rules/records/kinds";

const TIMES = ["createdAt", "updatedAt", "deletedAt"];

export const columnOf = name =>
    name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);

const quoted = name => `"${columnOf(name)}"`;

const isoText = name =>
    `to_char(${quoted(name)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const changeable = kind => [
    ...Object.keys(kind.fields),
    "updatedAt",
    "editedAt",
    "revision",
];

export const storedNames = kind => [
    "id",
    "createdAt",
    "deletedAt",
    ...changeable(kind),
];

export function selectList(kind) {
    const plain = ["id", ...Object.keys(kind.fields), "editedAt"];
    return [
        ...plain.map(name => `${quoted(name)} as "${name}"`),
        ...TIMES.map(name => `${isoText(name)} as "${name}"`),
    ].join(", ");
}

/** Reads the account's ($1) records. Each name in `filtered` takes an array of values, from $2 on. */
export function selectSql(kind, filtered) {
    const conditions = filtered.map(
        (name, place) => `and ${quoted(name)} = any($${place + 2})`,
    );
    return `select ${selectList(kind)} from ${kind.name} where user_id = $1 ${conditions.join(" ")}`;
}

/** Writes a JSON array of rows ($2) to the account ($1). The table gives each column's type. */
export function writeSql(kind) {
    const rows = `json_populate_recordset(null::${kind.name}, $2)`;
    const list = (names, prefix = "") =>
        names.map(name => prefix + quoted(name)).join(", ");

    if (kind.isSingleton) {
        const columns = list(changeable(kind));
        return `update ${kind.name} set (${columns}) = (select ${columns} from ${rows}) where user_id = $1`;
    }
    const updated = [...changeable(kind), "deletedAt"];
    return `insert into ${kind.name} (user_id, ${list(storedNames(kind))})
            select $1, ${list(storedNames(kind))} from ${rows}
            on conflict (user_id, id) do update set (${list(updated)}) = (${list(updated, "excluded.")})`;
}

/** One statement reads every kind, so that no write can commit between two of them. */
export const FEED_SQL = `${KINDS.map(
    kind => `(select '${kind.name}' as kind, revision,
                     (select row_to_json(record) from (select ${selectList(kind)}) record) as record
              from ${kind.name} where user_id = $1 and revision > $2 order by revision limit $3)`,
).join(" union all ")} order by revision limit $3`;
