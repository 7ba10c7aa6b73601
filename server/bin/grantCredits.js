import { countText } from "@tagworth/rules/text";
import { grantCredits } from "../src/billing/grants.js";
import { systemClock } from "../src/core/clock.js";
import { runCommand } from "./runCommand.js";
import { exitWith } from "./settingsOrExit.js";

const COUNT = /^-?[1-9]\d{0,3}$/;

const [address, count, ...extra] = process.argv.slice(2);
if (!COUNT.test(count) || extra.length > 0)
    exitWith(
        "Usage: npm run credits:grant -- EMAIL COUNT\n" +
            "COUNT is from 1 to 9999, with a minus sign to take granted credits back.",
    );

const email = address.trim().toLowerCase();

await runCommand(async db => {
    const balance = await grantCredits(
        db,
        email,
        Number(count),
        systemClock.now(),
    );
    console.log(`${email} now has ${countText(balance, "credit")}.`);
}, "Nothing was changed. ");
