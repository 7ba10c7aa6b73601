import { useState } from "react";
import { askingPriceError } from "../askingPriceError";

/**
 * The props of the asking price's field. A clear price is saved as it is typed. On the way to an
 * unclear "123.455" the field held 123.45, so that puts back the price from before the typing.
 */
export function useAskingPrice(savedPrice, save) {
    const [typing, setTyping] = useState(null);
    const value = typing ? typing.value : savedPrice;
    const error = askingPriceError(value);

    return {
        value,
        error,
        onChange(typed) {
            const before = typing ? typing.before : savedPrice;
            setTyping({ value: typed, before });
            save(askingPriceError(typed) ? before : typed);
        },
        onBlur() {
            if (typing && !error) setTyping({ value, before: value });
        },
    };
}
