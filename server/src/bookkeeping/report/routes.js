import { Readable } from "node:stream";
import { dateIn } from "@tagworth/rules/dates";
import { receiptsZipName } from "@tagworth/rules/receipts";
import { yearField } from "@tagworth/rules/taxYear";
import { ledgerFileName, reportFileName } from "@tagworth/rules/yearReport";
import * as yup from "yup";
import { countRows } from "../../account/rowLimits.js";
import { checked } from "../../core/input.js";
import { perMinute } from "../../core/rateLimits.js";
import { takingTurns } from "../../core/takingTurns.js";
import { abandonSignal } from "../../importExport/upload.js";
import { receiptsZip } from "./receipts.js";

// About a second's work. A larger account's report waits with the large imports.
const MOST_ITEMS_IN_SMALL_LANE = 30_000;

const RECEIPTS_LIMIT = { config: perMinute(10) };

const ledgerSchema = yup.object({ year: yearField() });
const reportSchema = yup.object({
    year: yearField().required("Give a year like 2026"),
});

const asFile = (reply, name, type) =>
    reply
        .type(type)
        .header("content-disposition", `attachment; filename="${name}"`);

/** `queue` is the one that imports use, so that one bound covers all work on other threads. */
export async function reportRoutes(app, { db, clock, queue }) {
    // An account's reports take turns, so that it holds one place in the queue at most.
    const inTurn = takingTurns();

    function run(task, { user }, reply, year) {
        const signal = abandonSignal(reply);
        const input = {
            user,
            year: year && Number(year),
            today: dateIn(user.timeZone, clock.now()),
        };
        return inTurn(user.id, async () => {
            const itemCount = await countRows(db, user.id, "items");
            const lane =
                itemCount <= MOST_ITEMS_IN_SMALL_LANE
                    ? queue.small
                    : queue.large;
            return lane.run(task, () => input, signal);
        });
    }

    app.get("/year-report", async (request, reply) => {
        const { year } = checked(reportSchema, request.query);
        return run("reportFigures", request, reply, year);
    });

    app.get("/year-report/pdf", async (request, reply) => {
        const { year } = checked(reportSchema, request.query);
        const pdf = await run("reportPdf", request, reply, year);
        return asFile(reply, reportFileName(year), "application/pdf").send(
            Buffer.from(pdf),
        );
    });

    app.get("/ledger/export", async (request, reply) => {
        const { year } = checked(ledgerSchema, request.query);
        const csv = await run("ledgerCsv", request, reply, year);
        return asFile(
            reply,
            ledgerFileName(year),
            "text/csv; charset=utf-8",
        ).send(csv);
    });

    app.get("/receipts/export", RECEIPTS_LIMIT, async (request, reply) => {
        const { year } = checked(reportSchema, request.query);
        const zip = receiptsZip(db, request.user, Number(year));
        return asFile(reply, receiptsZipName(year), "application/zip").send(
            Readable.from(zip, { objectMode: false }),
        );
    });
}
