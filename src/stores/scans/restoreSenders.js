import { dayText } from "@tagworth/rules/dates";
import { pick } from "@tagworth/rules/lists";
import { moneyText } from "@tagworth/rules/money";
import { addition } from "@tagworth/rules/records/edits";
import { NOTICES } from "@tagworth/rules/records/notices";
import { MAX_RESTORED_SCANS } from "@tagworth/rules/scans";
import { readSignedCopy, restoreScans } from "../../Api/scans.js";
import { uploadPhoto } from "../../Api/sync.js";
import { inChunks } from "../sync/rows.js";
import { phoneDate } from "../today.js";

const SENT_FIELDS = ["id", "signedCopy", "isDiscarded"];

/** Queues the fetching of a changed scan's signed copy, if it has one. */
export function followChange(engine, { id, createdAt, status, isDiscarded }) {
    // The feed is read either way: only a cursor from after the change can show that a restore has undone it.
    if (status === "pending" || isDiscarded) return engine.sync();
    return engine.enqueue({ type: "scanCopy", scanId: id, createdAt });
}

/**
 * How the outbox gives scans back to a server that was restored from a backup. Its entries are:
 * - "scanCopy": `{scanId, createdAt}`, which fetches the signed copy that a restore would need
 * - "scanRestore": `{}`, for all of the phone's scans
 * - "scanPhoto": `{photoIds, uploadAs}`, for a photo of one that has come back
 *
 * @returns {Object<string, import("../sync/dispatcher.js").Sender>}
 */
export function restoreSenders({ scope, scans, onCharge, save }) {
    async function fetchCopy({ scanId: id, createdAt }) {
        const copy = await readSignedCopy(scope, id);
        await scans.backups.keep({ id, createdAt, ...copy });
    }

    async function sendAll(entry, outbox) {
        const backups = await scans.backups.list();
        for (const some of inChunks(backups, MAX_RESTORED_SCANS)) {
            const sent = some.map(backup => pick(backup, SENT_FIELDS));
            const { results } = await restoreScans(scope, sent);
            for (const [place, result] of results.entries())
                await takeResult(some[place], result, outbox);
        }
        onCharge();
    }

    async function takeResult(backup, result, outbox) {
        const { scan, isMissing, missingPhotoIds = [] } = result;
        if (scan) scans.put(scan);
        if (isMissing) await scanAgain(backup, outbox);
        for (const photoId of missingPhotoIds)
            await uploadAgain(backup, photoId, outbox);
    }

    /** The restore has undone its first charge, so this one is its only one. */
    async function scanAgain(backup, outbox) {
        const photoIds = await Promise.all(
            backup.photoIds.map(outbox.sentPhotos.fileIdOf),
        );
        const hasPhotos = photoIds.length > 0 && photoIds.every(Boolean);
        if (backup.signedCopy || !hasPhotos) return report("the scan", backup);

        const asked = ["id", "createdAt", "deep", "askingPrice", "isOwned"];
        await outbox.add([{ ...pick(backup, asked), type: "scan", photoIds }]);
    }

    async function uploadAgain(backup, photoId, outbox) {
        const fileId = await outbox.sentPhotos.fileIdOf(photoId);
        if (!fileId) return report("a photo from the scan", backup);

        const upload = { photoIds: [fileId], uploadAs: photoId };
        await outbox.add([
            { ...upload, type: "scanPhoto", id: `photo-${photoId}` },
        ]);
    }

    // A scan is no record, so its notice is about nothing but itself. With the scan's id, two phones make one.
    const report = (what, backup) =>
        save([
            addition(NOTICES, backup.id, {
                recordKind: NOTICES.name,
                recordId: backup.id,
                reason: "notRestored",
                message: lossText(what, backup),
                typedAt: backup.createdAt,
            }),
        ]);

    const onRefused = (entry, error, outbox) => outbox.remove([entry]);
    return {
        scanCopy: { lane: "edits", send: fetchCopy, onRefused },
        scanRestore: {
            lane: "edits",
            followsRestore: true,
            send: sendAll,
            onRefused,
        },
        scanPhoto: {
            lane: "photos",
            send: ({ photoIds, uploadAs }) =>
                uploadPhoto(scope, photoIds[0], uploadAs),
            onRefused,
        },
    };
}

function lossText(what, { title, createdAt, askingPrice, currency }) {
    const name = title ? ` of “${title}”` : "";
    const day = dayText(phoneDate(Date.parse(createdAt)));
    const price =
        askingPrice === null
            ? ""
            : `, asking price ${moneyText(askingPrice, currency)}`;
    return `Our server no longer has ${what}${name} (${day}${price}), and this phone can't send it again. Your inventory isn't affected.`;
}
