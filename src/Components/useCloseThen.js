import { useRef } from "react";

/**
 * `closeThen(action)` closes a sheet or dialog, and its `onHidden` then runs the action. iOS can
 * freeze if a picker opens over a modal that is leaving, or its screen is removed from under it.
 */
export function useCloseThen(onClose) {
    const waiting = useRef(null);

    return {
        closeThen(action) {
            // A second tap can land while the modal fades. The first one counts.
            waiting.current ??= action;
            onClose();
        },
        onHidden() {
            const action = waiting.current;
            waiting.current = null;
            action?.();
        },
    };
}
