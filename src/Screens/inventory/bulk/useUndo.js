import { useEffect, useState } from "react";
import { useToast } from "../../../Config/contexts";

// A held change reaches no other phone, so its offer can't stand for long.
const HOLD_MS = 20_000;

/**
 * The offer to undo the last bulk change. It ends when the user dismisses it, starts selecting again
 * or leaves. `offer` takes `{message, undo}`, and `release` for a change that is held until then.
 */
export function useUndo(isSelecting) {
    const toast = useToast();
    const [change, setChange] = useState(null);
    const [isUndoing, setIsUndoing] = useState(false);
    const dismiss = () => setChange(null);

    if (change && !isUndoing && isSelecting) dismiss();

    useEffect(() => {
        if (!change?.release || isUndoing) return;
        const timer = setTimeout(() => setChange(null), HOLD_MS);
        return () => clearTimeout(timer);
    }, [change, isUndoing]);

    useEffect(
        () => () => {
            change?.release?.();
        },
        [change],
    );

    async function undo() {
        setIsUndoing(true);
        try {
            toast(await change.undo());
            dismiss();
        } catch (error) {
            toast(error.message);
        }
        setIsUndoing(false);
    }

    return {
        offer: setChange,
        lastChange: change && {
            message: change.message,
            isUndoing,
            onUndo: undo,
            onDismiss: dismiss,
        },
    };
}
