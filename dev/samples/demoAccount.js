import { addMonths, dateIn, monthOf } from "@tagworth/rules/dates";
import { PLATFORM_PRESETS } from "@tagworth/rules/platforms";
import { kindNamed } from "@tagworth/rules/records/kinds";
import { findOrCreateUser } from "../../server/src/account/store.js";
import { saveGoal } from "../../server/src/goals/store.js";
import { addPlatform } from "../../server/src/platforms/store.js";
import { saveRecords } from "../../server/src/records/store.js";
import { demoBooks } from "./demoBooks.js";
import { DEMO_PLATFORM_NAMES } from "./demoItems.js";

export const DEMO_EMAIL = "demo@example.com";

export async function saveDemoBooks(tx, userId, books, now) {
    for (const [name, records] of Object.entries(books))
        await saveRecords(tx, kindNamed(name), userId, records, now);
}

/** Makes an account with a year of made-up business. One that exists already is left as it is. */
export function seedDemoAccount(db, now) {
    return db.transaction(async tx => {
        if (await tx.row("select id from users where email = $1", [DEMO_EMAIL]))
            return;

        const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
        const user = await findOrCreateUser(
            tx,
            { email: DEMO_EMAIL, timeZone },
            now,
        );
        const today = dateIn(timeZone, now);

        const platforms = [];
        for (const preset of PLATFORM_PRESETS.filter(({ name }) =>
            DEMO_PLATFORM_NAMES.has(name),
        )) {
            platforms.push(await addPlatform(tx, user.id, preset, now));
        }
        await saveDemoBooks(tx, user.id, demoBooks(platforms, today), now);

        for (let monthsAgo = 0; monthsAgo < 12; monthsAgo++) {
            await saveGoal(
                tx,
                user,
                {
                    month: monthOf(addMonths(today, -monthsAgo)),
                    profitTarget: 1000_00 - monthsAgo * 50_00,
                    itemsSoldTarget: 40 - monthsAgo * 2,
                },
                now,
            );
        }
    });
}
