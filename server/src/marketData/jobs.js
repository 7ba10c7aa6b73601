import { compWindow } from "@tagworth/rules/compFigures";
import { addDays, dateIn } from "@tagworth/rules/dates";
import { pullFeed } from "./feeds.js";
import { deleteSalesBefore } from "./store.js";

export function marketDataJobs({ db, clock, settings, log }) {
    const today = () => dateIn("UTC", clock.now());
    // As far back as a Deep Scan looks, from wherever it is still yesterday.
    const oldestUsefulDate = () => addDays(today(), -compWindow(true).days - 1);

    async function pullFeeds() {
        for (const [index, feed] of settings.COMPS_FEEDS.entries()) {
            // Only the host, since the rest of an address can hold a key.
            const feedLog = log.child({
                feed: index,
                host: new URL(feed.url).host,
            });
            try {
                const load = await pullFeed(db, feed, {
                    today: today(),
                    since: oldestUsefulDate(),
                    log: feedLog,
                });
                if (load?.holdReason)
                    feedLog.warn(load, "A comps feed's load is held");
                else if (load) feedLog.info(load, "Pulled a comps feed");
            } catch (error) {
                const reason = (
                    error.cause?.message || error.message
                ).replaceAll(feed.url, "its address");
                feedLog.warn(
                    `A comps feed failed and will be tried again: ${reason}`,
                );
            }
        }
    }

    return [
        { name: "pull_feeds", schedule: "17 * * * *", run: pullFeeds },
        {
            name: "prune_sales",
            schedule: "47 3 * * *",
            run: () => deleteSalesBefore(db, oldestUsefulDate()),
        },
    ];
}
