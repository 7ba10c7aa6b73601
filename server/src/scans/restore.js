// Takes back from a phone the scans that a restored backup lacks. It believes only signed copies, and
// runs no search, so claiming a restore gains nothing.
import { pick } from "@tagworth/rules/lists";
import { FREE_CORRECTIONS } from "@tagworth/rules/scans";
import { withUserLocked } from "../account/lock.js";
import { isAccountDeleted } from "../auth/sessions.js";
import { missingPhotoIds } from "../photos/store.js";
import { findPlatform } from "../platforms/store.js";
import { retakeCharge } from "../usage/charges.js";
import { rememberCorrection } from "./corrections.js";
import { openSignedCopy } from "./signedCopy.js";
import {
    addScan,
    discardScan,
    findScan,
    KEEP_DISCARDED_MS,
    partOf,
    SAVED_FIELDS,
    saveScan,
} from "./store.js";

/**
 * `sent` is `{id, signedCopy, isDiscarded}`. Gives the `scan` if it has changed, whether it
 * `isMissing` still, and which of its photos are.
 */
export function restoreScan({ db, clock, settings }, userId, sent) {
    const { id, signedCopy = "", isDiscarded } = sent;
    return withUserLocked(db, userId, async (tx, user) => {
        const copy = openSignedCopy(signedCopy, user, settings.CODE_SECRET);
        const result = await takeCopy(tx, user, { id, copy }, clock.now());
        if (!isDiscarded) return result;

        // It is stored all the same, so that its charge counts and no other phone brings it back.
        if (!result.isMissing) await discardScan(tx, userId, id, clock.now());
        return {};
    });
}

async function takeCopy(tx, user, { id, copy }, now) {
    const held = await findScan(tx, user.id, id);
    if (held?.discardedAt) return {};
    if (copy?.id !== id || (await isAccountDeleted(tx, copy.userId)))
        return { isMissing: !held };
    if (!held && mayHaveBeenSwept(copy, now)) return { isMissing: true };

    return {
        scan: await (held
            ? takeLaterParts(tx, user, held, copy)
            : addAgain(tx, user, copy)),
        missingPhotoIds: await missingPhotoIds(tx, user.id, copy.photoIds),
    };
}

/** Such a scan can be missing with no restore, and its charge would then be taken twice. */
const mayHaveBeenSwept = ({ createdAt }, now) =>
    now - Date.parse(createdAt) >= KEEP_DISCARDED_MS;

async function addAgain(tx, user, copy) {
    const unpaid = await addScan(tx, {
        ...copy,
        userId: user.id,
        charge: null,
    });
    return saveRestored(tx, user, unpaid, pick(copy, SAVED_FIELDS));
}

function takeLaterParts(tx, user, held, copy) {
    const parts = Object.keys(copy.editedAt).filter(
        part => copy.editedAt[part] > (held.editedAt[part] ?? ""),
    );
    if (parts.length === 0) return null;

    const fields = SAVED_FIELDS.filter(field => parts.includes(partOf(field)));
    return saveRestored(tx, user, held, {
        ...pick(copy, fields),
        editedAt: { ...held.editedAt, ...pick(copy.editedAt, parts) },
    });
}

async function saveRestored(tx, user, held, changes) {
    const scan = { ...held, ...changes };
    const { charge, platformId, barcode, title } = scan;
    const isPaid =
        !charge ||
        held.charge !== null ||
        (await retakeCharge(tx, user, charge));
    const platform =
        platformId && (await findPlatform(tx, user.id, platformId));
    if (changes.titleSource === "remembered")
        await rememberCorrection(tx, user.id, barcode, title);

    return saveScan(tx, {
        ...scan,
        platformId: platform ? platformId : null,
        corrections: isPaid
            ? Math.max(held.corrections, scan.corrections)
            : FREE_CORRECTIONS,
    });
}
