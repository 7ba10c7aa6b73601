import assert from "node:assert/strict";
import { after, test } from "node:test";
import { isDeepStrictEqual } from "node:util";
import { ITEMS } from "@tagworth/rules/items";
import { KINDS } from "@tagworth/rules/records/kinds";
import {
    changedValues,
    compact,
    filterValues,
    valueAt,
} from "@tagworth/rules/records/values";
import fc from "fast-check";
import { listRecords } from "../../src/records/store.js";
import { sellerWithItem } from "../support/seller.js";
import { startTestServer } from "../support/server.js";
import { backUp } from "./backup.js";
import { NETWORKS, reconnectAll, startPhone } from "./phone.js";
import { anyStep, requestsOf } from "./stories.js";

const server = await startTestServer();
after(server.stop);

const HOUR_MS = 60 * 60 * 1000;
const SALE_FIGURES = ["soldPrice", "soldDate", "fees"];

const recordOn = (phone, { kind, recordId }) =>
    phone.records()[kind.name].find(({ id }) => id === recordId);

/** One `{kind, recordId, path, value, saleId, step}` for each value that a request changed. */
function typedBy({ kind, action, recordId, fields }, before, after, step) {
    const saleId = after?.saleId ?? before?.saleId;
    const typed = [];
    const note = (path, value, isRemoval = false) =>
        typed.push({ kind, recordId, path, value, saleId, step, isRemoval });

    if (action === "delete") {
        filterValues(kind, before, (path, value) => note(path, value, true));
        return typed;
    }
    const changed = changedValues(kind, before ?? kind.blank, fields);
    filterValues(kind, changed, (path, value) => note(path, value));
    // A sale's platform is part of it, changed or not, and an undo takes it back with the rest.
    if (before && before.saleId !== after.saleId)
        note("platformId", after.platformId, !after.saleId);
    return typed;
}

async function takeStep(phone, step, n) {
    server.clock.advance(HOUR_MS);
    phone.network = NETWORKS.offline;
    const requests = requestsOf(phone, step, n);
    const shownBefore = requests.map(request => recordOn(phone, request));
    await phone.save(requests);
    const typed = requests.flatMap((request, place) =>
        typedBy(request, shownBefore[place], recordOn(phone, request), n),
    );
    await phone.sync();

    phone.network = NETWORKS[step.network];
    phone.storage.writesLeft = step.crashAfter ?? Infinity;
    await phone.sync();
    phone.network = NETWORKS.offline;
    if (step.crashAfter !== null) await phone.restart();
    return typed;
}

function stands({ kind, recordId, path, value }, records) {
    const record = records[kind.name].find(({ id }) => id === recordId);
    return Boolean(record) && isDeepStrictEqual(valueAt(record, path), value);
}

/** A sale's figures are replaced only by an edit of that same sale, and anything by a removal that saw it. */
function wasReplaced(earlier, allTyped) {
    return allTyped.some(
        later =>
            later.step > earlier.step &&
            later.recordId === earlier.recordId &&
            later.path === earlier.path &&
            (!later.isRemoval || later.value === earlier.value) &&
            (!SALE_FIGURES.includes(earlier.path) ||
                later.saleId === earlier.saleId),
    );
}

const wasReported = ({ recordId, path, value }, { notices }) =>
    notices.some(
        notice =>
            notice.recordId === recordId && notice.setAside[path] === value,
    );

/** A status is a button, not a value, and an undo types nothing. The sale's own figures cover both. */
const isTypedValue = ({ kind, path, value, isRemoval }) =>
    !isRemoval &&
    path !== "status" &&
    !(kind === ITEMS && value === ITEMS.blank[path]);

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

async function checkStory(steps, clockErrors) {
    const { user } = await sellerWithItem(server);
    const phones = await Promise.all(
        clockErrors.map(clockError => startPhone(server, user, { clockError })),
    );
    const typed = [];
    let restore = await backUp(server, user);
    try {
        for (const [place, step] of steps.entries()) {
            typed.push(
                ...(await takeStep(phones[step.phoneNumber], step, place + 1)),
            );
            if (step.operator === "backsUp")
                restore = await backUp(server, user);
            if (step.operator === "restores") await restore();
        }
        await reconnectAll(...phones);
    } finally {
        phones.forEach(phone => phone.stop());
    }

    const records = await recordsOnServer(user);
    for (const phone of phones)
        assert.deepEqual(comparable(phone.records()), comparable(records));

    const lost = typed
        .filter(isTypedValue)
        .filter(
            value =>
                !stands(value, records) &&
                !wasReplaced(value, typed) &&
                !wasReported(value, records),
        );
    assert.deepEqual(
        lost.map(({ step, path, value }) => ({ step, path, value })),
        [],
    );
}

const anyClockError = fc.constantFrom(0, -48 * HOUR_MS, 48 * HOUR_MS);

test("two phones end equal, and every typed value stands, was replaced by a later edit of its field, or was reported", () =>
    fc.assert(
        fc.asyncProperty(
            fc.array(anyStep, { maxLength: 30, size: "max" }),
            fc.tuple(anyClockError, anyClockError),
            checkStory,
        ),
        { seed: 2027, numRuns: 40 },
    ));
