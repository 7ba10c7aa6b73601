import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";
import { useServices } from "../../../Config/contexts";

/** A row's verdict, "NONE" if its scan failed or can't be sent, or null while a verdict is on its way. */
function outcomeOf({ scan, judgement }) {
    if (judgement) return judgement.verdict;
    const isStuck = scan.status === "queued" && !scan.isOnItsWay;
    return isStuck || scan.status === "failed" ? "NONE" : null;
}

function announcementOf({ scan, judgement }) {
    const { title } = scan.earlierResult ?? scan;
    return judgement ? `${judgement.verdict}. ${title}` : "No verdict.";
}

/** Buzzes and speaks each outcome that arrives among the `{ scan, judgement }` rows, and each `repeat` of one. */
export function useVerdictBuzz(rows, repeat) {
    const { haptics } = useServices();
    const isFocused = useIsFocused();
    const outcomes = new Map(rows.map(row => [row.scan.id, outcomeOf(row)]));
    const last = useRef({ outcomes, repeat });

    useEffect(() => {
        const before = last.current;
        last.current = { outcomes, repeat };
        const isNews = ({ id }) =>
            outcomes.get(id) !== before.outcomes.get(id) ||
            (repeat !== before.repeat && repeat.scanId === id);

        // Buzzes that overlap cannot be told apart, so of several outcomes only the newest has one.
        const news = rows.find(row => outcomeOf(row) && isNews(row.scan));
        if (!news || !isFocused) return;

        haptics.buzz(outcomeOf(news));
        AccessibilityInfo.announceForAccessibility(announcementOf(news));
    });
}
