import { readSettings } from "../src/settings.js";

export function settingsOrExit(schema) {
    try {
        return readSettings(schema, process.env);
    } catch (error) {
        console.error(error.message);
        process.exit(1);
    }
}
