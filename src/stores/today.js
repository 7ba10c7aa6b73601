import { focusManager } from "@tanstack/react-query";
import moment from "moment";
import { useSyncExternalStore } from "react";

/** The calendar date of an instant. The account follows the phone's time zone, so the two agree. */
export const phoneDate = instant => moment(instant).format("YYYY-MM-DD");

/** Timers stand still while the app is in the background, so its return counts too. */
function watchDate(onChange) {
    let timer;
    function waitForMidnight() {
        const midnight = moment().add(1, "day").startOf("day");
        timer = setTimeout(check, midnight.diff(moment()));
    }
    function check() {
        clearTimeout(timer);
        waitForMidnight();
        onChange();
    }

    waitForMidnight();
    const stopWatchingFocus = focusManager.subscribe(check);
    return () => {
        clearTimeout(timer);
        stopWatchingFocus();
    };
}

export const useToday = () =>
    useSyncExternalStore(watchDate, () => phoneDate(Date.now()));
