import { addDays, dateIn } from "@tagworth/rules/dates";
import { DISTANCE_RATES } from "@tagworth/rules/distances";
import { EXPENSES } from "@tagworth/rules/expenses";
import { HAULS } from "@tagworth/rules/hauls";
import { RETURNS } from "@tagworth/rules/returns";
import { Refusal } from "../core/refusal.js";
import { restRoutes } from "../records/restRoutes.js";
import { RETURN_ROUTE_OPTIONS } from "./returnRoutes.js";

/** Tomorrow is allowed, since the sender may be in a time zone ahead of the account's. */
function refuseFutureDate({ timeZone }, { date }, now) {
    if (date && date > addDays(dateIn(timeZone, now), 1))
        throw new Refusal(400, "invalid", "The date can't be in the future", {
            field: "date",
        });
}

export async function bookkeepingRoutes(app, services) {
    const addRoutes = (kind, options) =>
        app.register(
            restRoutes(kind, { ...options, checkFields: refuseFutureDate }),
            services,
        );

    for (const kind of [EXPENSES, HAULS, DISTANCE_RATES]) {
        addRoutes(kind, {
            defaults: ({ currency }) => ({ currency }),
            changesSchema: kind.schema.omit(["currency"]).partial(),
        });
    }
    addRoutes(RETURNS, RETURN_ROUTE_OPTIONS);
}
