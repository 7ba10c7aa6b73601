import { MAX_PLATFORMS } from "@tagworth/rules/platforms";
import { Refusal } from "../core/refusal.js";

const COLUMNS =
    "id, name, fee_pct, fee_fixed, fee_minimum, shipping_default, archived";

export function listPlatforms(db, userId) {
    return db.rows(
        `select ${COLUMNS} from platforms where user_id = $1 order by lower(name)`,
        [userId],
    );
}

export function findPlatform(db, userId, id) {
    return db.row(
        `select ${COLUMNS} from platforms where user_id = $1 and id = $2`,
        [userId, id],
    );
}

/** Adds a platform, which becomes the default if there is none. Call it with the user locked. */
export async function addPlatform(
    tx,
    userId,
    { name, feePct, feeFixed = 0, feeMinimum = 0, shippingDefault = 0 },
) {
    const { count } = await tx.row(
        "select count(*) from platforms where user_id = $1",
        [userId],
    );
    if (count >= MAX_PLATFORMS) {
        throw new Refusal(
            409,
            "too_many_platforms",
            `An account can have up to ${MAX_PLATFORMS} platforms.`,
        );
    }

    const platform = await tx
        .row(
            `insert into platforms (user_id, name, fee_pct, fee_fixed, fee_minimum, shipping_default)
             values ($1, $2, $3, $4, $5, $6) returning ${COLUMNS}`,
            [userId, name, feePct, feeFixed, feeMinimum, shippingDefault],
        )
        .catch(explainNameClash);
    await tx.run(
        "update users set default_platform_id = $2 where id = $1 and default_platform_id is null",
        [userId, platform.id],
    );
    return platform;
}

/** Saves a platform. An archived one stops being the default. */
export async function savePlatform(
    tx,
    userId,
    { id, name, feePct, feeFixed, feeMinimum, shippingDefault, archived },
) {
    if (archived) {
        await tx.run(
            "update users set default_platform_id = null where id = $1 and default_platform_id = $2",
            [userId, id],
        );
    }
    return tx
        .row(
            `update platforms
             set name = $3, fee_pct = $4, fee_fixed = $5, fee_minimum = $6, shipping_default = $7, archived = $8
             where user_id = $1 and id = $2 returning ${COLUMNS}`,
            [
                userId,
                id,
                name,
                feePct,
                feeFixed,
                feeMinimum,
                shippingDefault,
                archived,
            ],
        )
        .catch(explainNameClash);
}

function explainNameClash(error) {
    if (error.constraint !== "platform_names") throw error;
    throw new Refusal(
        409,
        "name_taken",
        "You already have a platform with this name.",
        { field: "name" },
    );
}
