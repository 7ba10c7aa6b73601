import { SETTINGS } from "../account.js";
import { DISTANCE_RATES } from "../distances.js";
import { EXPENSES } from "../expenses.js";
import { GOALS } from "../goals.js";
import { HAULS } from "../hauls.js";
import { ITEMS } from "../items.js";
import { PLATFORMS } from "../platforms.js";
import { RECORDED_VALUES } from "../recordedValues.js";
import { RETURNS } from "../returns.js";
import { NOTICES } from "./notices.js";

/** Every kind of record that syncs. A kind comes after those that it links to. */
export const KINDS = [
    PLATFORMS,
    SETTINGS,
    GOALS,
    HAULS,
    ITEMS,
    RETURNS,
    EXPENSES,
    DISTANCE_RATES,
    RECORDED_VALUES,
    NOTICES,
];

export const kindNamed = name => KINDS.find(kind => kind.name === name);

/** The most edits in one request, and so the most that can be saved all or nothing. */
export const MAX_EDITS_AT_ONCE = 2000;

/** Room for that many edits, each with a record of the usual size as its base. */
export const MAX_SYNC_BYTES = 4 * 1024 * 1024;
