import { decimalText, parseMoney } from "@tagworth/rules/money";
import { useState } from "react";

export const MONEY = { parse: parseMoney, print: decimalText };

export const DECIMAL = {
    parse(text) {
        const digits = text.replace("%", "").replace(",", ".").trim();
        return /^(\d+\.?\d{0,2}|\.\d{1,2})$/.test(digits)
            ? Number(digits)
            : null;
    },
    print: String,
};

/**
 * Props for a text input whose value is a number. Empty text is null. Unclear text is passed on as
 * text, which the schema then refuses, so it never turns into 0.
 */
export function useTypedNumber({ parse, print }, value, onChange) {
    const [typed, setTyped] = useState("");
    const read = text => (text.trim() === "" ? null : (parse(text) ?? text));
    const printed = typeof value === "number" ? print(value) : (value ?? "");

    return {
        inputMode: "decimal",
        // What was typed stays as it is, unless something else has changed the value since.
        value: read(typed) === value ? typed : printed,
        onChange(text) {
            setTyped(text);
            onChange(read(text));
        },
    };
}
