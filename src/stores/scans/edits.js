import { withLeftOut } from "@tagworth/rules/compFigures";
import { isRejection } from "../../Api/failures";
import { createOutbox } from "./outbox";

/**
 * Changes to results that the server does not have yet: `{ scanId, changes }` for a scan's own
 * fields, and `{ scanId, compId, changes, figures }` for one of its comps.
 */
export function createEditQueue({ storage, save, onRefused }) {
    const outbox = createOutbox({
        storage,
        rowPrefix: "scanEdits/v1/",
        send: edit =>
            save(edit).catch(error => {
                if (!isRejection(error)) throw error;
                onRefused(error);
            }),
    });

    /** An edit replaces earlier ones of the same thing, so that no retry brings back an old value. */
    async function add(edit) {
        await outbox.add(edit);
        const { entries } = outbox.store.getState();
        const replaced = entries
            .filter(other => subjectOf(other) === subjectOf(edit))
            .slice(0, -1);
        await Promise.all(replaced.map(outbox.remove));
    }

    return { ...outbox, add };
}

function subjectOf({ scanId, compId, changes }) {
    return [scanId, compId, ...Object.keys(changes)].join();
}

/** The scan as it will be once the server has its edits. */
export function withEdits(scan, edits) {
    return edits.filter(edit => edit.scanId === scan.id).reduce(withEdit, scan);
}

function withEdit(scan, { compId, changes, figures }) {
    if (!compId) return { ...scan, ...changes };
    // A scan from a list has no comps to work its figures out from, so the edit brings them.
    if (!scan.comps) return { ...scan, ...figures };
    return { ...scan, comps: withLeftOut(scan.comps, compId, changes.leftOut) };
}
