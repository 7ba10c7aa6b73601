import { readSettings } from "../src/settings.js";

export function settingsOrExit(schema) {
    try {
        return readSettings(schema, process.env);
    } catch (error) {
        return exitWith(error.message);
    }
}

export function exitWith(message) {
    console.error(message);
    process.exit(1);
}
