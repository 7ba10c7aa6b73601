import { groupBy } from "@tagworth/rules/lists";
import { useEffect, useState } from "react";
import { useIsOnline } from "../../../Api/connection";
import { useScanHistory } from "../../../stores/scans";
import { phoneDate } from "../../../stores/today";
import { useJudge } from "../useJudgement";

// The server is asked once the typing pauses.
const TYPING_PAUSE_MS = 250;
// More than fill a tall screen. With fewer there is nothing to scroll, so nothing would ask for more.
const ENOUGH_ROWS = 12;

function useAfterPause(value) {
    const [settled, setSettled] = useState(value);
    useEffect(() => {
        const timer = setTimeout(() => setSettled(value), TYPING_PAUSE_MS);
        return () => clearTimeout(timer);
    }, [value]);
    return settled;
}

/**
 * The history as a list of `{ scan, judgement }` rows, with a `{ day, rows, isWhole }` heading
 * before each day's. An empty `verdict` keeps them all.
 */
export function useHistoryRows(search, verdict) {
    const judge = useJudge();
    const isOnline = useIsOnline();
    const searched = useAfterPause(search.trim());
    const { scans, ...paging } = useScanHistory(searched);
    const dayOf = scan => phoneDate(scan.createdAt);

    const matches = scans
        .map(scan => ({ scan, judgement: judge(scan) }))
        .filter(({ judgement }) => !verdict || judgement?.verdict === verdict);
    // The next page may hold more of the oldest day, so its totals would be too low.
    const openDay = paging.hasMore && scans.length > 0 && dayOf(scans.at(-1));
    const days = [...groupBy(matches, ({ scan }) => dayOf(scan))]
        .map(([day, rows]) => ({ day, rows, isWhole: day !== openDay }))
        .sort((a, b) => b.day.localeCompare(a.day));

    const wantsMore = matches.length < ENOUGH_ROWS || !days[0].isWhole;
    const canLoad =
        paging.hasMore && isOnline && !paging.isFetching && !paging.error;
    useEffect(() => {
        if (wantsMore && canLoad) paging.loadMore();
    });

    return {
        ...paging,
        hasNoScans: searched === "" && scans.length === 0 && !paging.hasMore,
        rows: days.flatMap(heading => [heading, ...heading.rows]),
    };
}
