import assert from "node:assert/strict";
import { after, test } from "node:test";
import { KINDS } from "@tagworth/rules/records/kinds";
import { compact } from "@tagworth/rules/records/values";
import fc from "fast-check";
import { ValidationError } from "yup";
import { listRecords } from "../../src/records/store.js";
import { sellerWith } from "../importExport/support.js";
import { LAMP } from "../support/seller.js";
import { startTestServer } from "../support/server.js";
import { backUp } from "./backup.js";
import {
    IMPORTED_SALE,
    importMovement,
    writeOverRest,
} from "./otherWriters.js";
import { NETWORKS, reconnectAll, startPhone } from "./phone.js";
import { anyStep, requestsOf } from "./stories.js";
import { everyRecordIn, lostValues, typedBy } from "./typedValues.js";

const server = await startTestServer();
after(server.stop);

const HOUR_MS = 60 * 60 * 1000;

/** Gives the requests that were saved: none if a form would show an error, as for undoing a refunded sale. */
async function saveOn(phone, requests) {
    const isReturn = requests.some(({ kind }) => kind.name === "returns");
    try {
        await (isReturn ? phone.saveTogether : phone.save)(requests);
        return requests;
    } catch (error) {
        if (ValidationError.isError(error)) return [];
        throw error;
    }
}

async function stepOnPhone(phone, step, n) {
    const before = phone.records();
    const saved = await saveOn(phone, requestsOf(phone, step, n));
    const typed = saved.flatMap(request =>
        typedBy(request, before, phone.records()),
    );
    await phone.sync();

    phone.network = NETWORKS[step.network];
    phone.storage.writesLeft = step.crashAfter ?? Infinity;
    await phone.sync();
    phone.network = NETWORKS.offline;
    if (step.crashAfter !== null) await phone.restart();
    return typed;
}

async function stepOnServer(user, step, n) {
    const before = await recordsOnServer(user);
    const saved = await (step.writer === "rest"
        ? writeOverRest(user, before, step, n)
        : importMovement(user, n));
    const records = await recordsOnServer(user);
    return (saved ?? everyRecordIn(records)).flatMap(request =>
        typedBy(request, before, records),
    );
}

async function recordsOnServer(user) {
    const records = {};
    for (const kind of KINDS)
        records[kind.name] = await listRecords(server.db, kind, user.id);
    return records;
}

const comparable = records =>
    KINDS.map(kind =>
        records[kind.name]
            .map(record => compact(kind, record))
            .sort((a, b) => a.id.localeCompare(b.id)),
    );

/** Gives every `typed` value, and those that a restore `erased` before any phone had heard of them. */
async function tellStory(user, phones, steps) {
    const typed = [];
    const erased = [];
    let unheard = [];
    let restore = await backUp(server, user);

    for (const [place, step] of steps.entries()) {
        server.clock.advance(HOUR_MS);
        const n = place + 1;
        const phone = phones[step.writer];
        const entered = await (phone
            ? stepOnPhone(phone, step, n)
            : stepOnServer(user, step, n));
        const values = entered.map(value => ({ ...value, step: n }));
        typed.push(...values);

        if (!phone) unheard.push(...values);
        else if (step.network === "good" && step.crashAfter === null)
            unheard = [];

        if (step.operator === "backsUp") restore = await backUp(server, user);
        if (step.operator === "restores") {
            await restore();
            erased.push(...unheard);
        }
    }
    await reconnectAll(...Object.values(phones));
    return { typed, erased };
}

async function checkStory(steps, clockErrors, startsImported) {
    const user = await sellerWith(server);
    await (startsImported ? user.import(IMPORTED_SALE) : user.addItem(LAMP));
    const phones = await Promise.all(
        clockErrors.map(clockError => startPhone(server, user, { clockError })),
    );
    for (const each of phones) each.network = NETWORKS.offline;

    const [phone, otherPhone] = phones;
    const { typed, erased } = await tellStory(
        user,
        { phone, otherPhone },
        steps,
    ).finally(() => phones.forEach(each => each.stop()));

    const records = await recordsOnServer(user);
    for (const each of phones)
        assert.deepEqual(comparable(each.records()), comparable(records));
    assert.deepEqual(
        lostValues(typed, records)
            .filter(value => !erased.includes(value))
            .map(({ step, path, value }) => ({ step, path, value })),
        [],
    );
}

const anyClockError = fc.constantFrom(0, -48 * HOUR_MS, 48 * HOUR_MS);

test("two phones end equal, and every typed value stands, was replaced by a later edit of its field, or was reported", () =>
    fc.assert(
        fc.asyncProperty(
            fc.array(anyStep, { maxLength: 30, size: "max" }),
            fc.tuple(anyClockError, anyClockError),
            fc.boolean(),
            checkStory,
        ),
        { seed: 2027, numRuns: 40 },
    ));
