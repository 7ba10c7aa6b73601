import { rising } from "@tagworth/rules/lists";
import { deletion } from "@tagworth/rules/records/edits";
import { kindNamed } from "@tagworth/rules/records/kinds";
import { NOTICES } from "@tagworth/rules/records/notices";
import { putBackEdits } from "@tagworth/rules/records/putBack";
import { useEffect, useMemo } from "react";
import { useSync, useToast } from "../Config/contexts";
import { useAccount } from "./account";
import { useRecords } from "./records";

/** The open notices, newest first. */
export function useNotices() {
    const notices = useRecords(NOTICES);
    return useMemo(
        () =>
            notices
                // A newer version on another phone can have kinds that this one lacks.
                .filter(notice => kindNamed(notice.recordKind))
                .sort(
                    (a, b) =>
                        rising(b.createdAt, a.createdAt) || rising(a.id, b.id),
                ),
        [notices],
    );
}

export function useDismissNotices() {
    const { save } = useSync();
    return notices => save(notices.map(({ id }) => deletion(NOTICES, id)));
}

/** What a notice is about, and the two answers to it. `record` is undefined if it is gone. */
export function useNotice(notice) {
    const { saveTogether, store } = useSync();
    const { currency } = useAccount();
    const kind = kindNamed(notice.recordKind);
    const record = useRecords(kind).find(({ id }) => id === notice.recordId);

    return {
        kind,
        record,
        snapshot: {
            ...kind.blank,
            id: notice.recordId,
            currency,
            ...notice.snapshot,
        },
        async putBack() {
            await saveTogether(putBackEdits(notice, store.getState().records));
        },
        dismiss: () => saveTogether([deletion(NOTICES, notice.id)]),
    };
}

/** The user may be on any screen when a notice arrives. */
export function useNoticeToast() {
    const { store } = useSync();
    const toast = useToast();
    useEffect(
        () =>
            store.subscribe((state, before) => {
                const hasNews =
                    state.records.notices.length >
                    before.records.notices.length;
                if (hasNews && before.hasFinishedFirstSync)
                    toast("A change needs your review. See Home.");
            }),
        [store, toast],
    );
}
