import { randomUUID } from "node:crypto";
import { createClient } from "../../../src/Api/client.js";
import { ApiError } from "../../../src/Api/failures.js";
import { itemCalls } from "../../../src/Api/items.js";
import { createInventory } from "../../../src/stores/inventory/engine/inventory.js";
import { memoryStorage } from "./memoryStorage.js";

const NO_PHOTOS = { uriOf: async () => null };

/** A network is given each of a phone's requests to make, and what it sends. */
export const NETWORKS = {
    good: request => request(),
    offline: () => Promise.reject(new ApiError(null)),
    losesReplies: request => request().finally(NETWORKS.offline),
};

/** The app's own inventory and API calls, on a network and a clock that a test controls. */
export async function startPhone(
    server,
    user,
    { clockError = 0, photos = NO_PHOTOS } = {},
) {
    const phone = {
        token: user.token,
        clockError,
        network: NETWORKS.good,
        storage: memoryStorage(),
        state: () => phone.store.getState(),
        item: id => phone.state().items.find(item => item.id === id),

        /** Forgets all but the storage, then opens the app again. */
        restart() {
            phone.stop?.();
            phone.storage.writesLeft = Infinity;
            const headers = { Authorization: `Bearer ${phone.token}` };
            const calls = itemCalls({
                api: createClient(server.url, { headers }),
                photos,
            });
            const inventory = createInventory({
                storage: phone.storage,
                api: {
                    sendEdit: edit =>
                        phone.network(() => calls.sendEdit(edit), edit),
                    readChanges: cursor =>
                        phone.network(() => calls.readChanges(cursor), cursor),
                },
                newId: randomUUID,
                now: () => server.clock.now().getTime() + phone.clockError,
            });
            return Object.assign(phone, inventory).start();
        },

        reconnect() {
            phone.network = NETWORKS.good;
            return phone.sync();
        },
    };
    await phone.restart();
    return phone;
}
