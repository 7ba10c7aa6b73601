import { randomUUID } from "node:crypto";
import { ITEMS } from "@tagworth/rules/items";
import { newPlatformId, platformEdits } from "@tagworth/rules/platforms";
import { putBackEdits } from "@tagworth/rules/records/putBack";
import { returnEdits } from "@tagworth/rules/returns";
import axios from "axios";
import { createClient } from "../../../src/Api/client.js";
import { createSyncEngine } from "../../../src/stores/sync/engine.js";
import { memoryStorage } from "./memoryStorage.js";

export const answering =
    (status, data, headers = {}) =>
    async () => ({ status, data, headers });

/** A network is given each of a phone's requests to make, and its axios config. */
export const NETWORKS = {
    good: request => request(),
    offline: () => Promise.reject(new Error("No signal")),
    losesReplies: request => request().finally(NETWORKS.offline),
    maintenancePage: answering(200, "<h1>Back soon</h1>"),
    proxyRefusal: answering(403, { code: "forbidden", message: "Blocked" }),
};

export function memoryPhotoFolder(files = new Map()) {
    return {
        files,
        uriOf: async id => (files.has(id) ? `file:///${id}.jpg` : null),
        uploadPart: async id =>
            new Blob([files.get(id)], { type: "image/jpeg" }),
        remove: async id => files.delete(id),
    };
}

/** The app's own sync engine and API client, on a network and a clock that a test controls. */
export async function startPhone(server, user, options = {}) {
    const account = (await user.get("/account")).body;
    const phone = {
        token: user.token,
        clockError: 0,
        network: NETWORKS.good,
        storage: memoryStorage(),
        photos: memoryPhotoFolder(),
        ...options,

        state: () => phone.store.getState(),
        records: () => phone.state().records,
        item: id => phone.records().items.find(item => item.id === id),
        notices: () => phone.records().notices,
        settings: () => phone.records().settings[0],

        addItem: fields => phone.add(ITEMS, { currency: "USD", ...fields }),
        editItem: (id, fields) => phone.change(ITEMS, id, fields),
        deleteItem: id => phone.remove(ITEMS, id),
        addReturn: (id, values) =>
            phone.saveTogether(
                returnEdits(phone.item(id), { id: randomUUID(), ...values }),
            ),

        async addPlatform(values) {
            const recordId = newPlatformId(values, phone.records().platforms);
            await phone.save(
                platformEdits(
                    { action: "add", recordId, values },
                    phone.settings(),
                ),
            );
            return recordId;
        },
        editPlatform: (recordId, values) =>
            phone.save(
                platformEdits(
                    { action: "change", recordId, values },
                    phone.settings(),
                ),
            ),

        putBack: notice =>
            phone.saveTogether(putBackEdits(notice, phone.records())),

        /** Forgets all but the storage, then opens the app again. */
        restart() {
            phone.stop?.();
            phone.storage.writesLeft = Infinity;
            const headers = { Authorization: `Bearer ${phone.token}` };
            const api = createClient(server.url, { headers });
            const send = axios.getAdapter(api.defaults.adapter);
            api.defaults.adapter = config =>
                phone.network(() => send(config), config);

            const scope = {
                account,
                api,
                storage: phone.storage,
                photos: phone.photos,
            };
            const engine = createSyncEngine(scope, {
                senders: phone.sendersFor?.(scope),
                newId: randomUUID,
                now: () => server.clock.now().getTime() + phone.clockError,
            });
            return Object.assign(phone, engine).start();
        },

        reconnect() {
            phone.network = NETWORKS.good;
            return phone.sync();
        },
    };
    await phone.restart();
    return phone;
}

/** Starts a phone that has downloaded the account and then lost its signal, until the test ends. */
export async function offlinePhone(t, server, user, options) {
    const phone = await startPhone(server, user, options);
    t.after(() => phone.stop());
    phone.network = NETWORKS.offline;
    return phone;
}

/** Reconnects the phones in this order, and then lets each hear of the others' changes. */
export async function reconnectAll(...phones) {
    for (const phone of [...phones, ...phones, ...phones])
        await phone.reconnect();
}
