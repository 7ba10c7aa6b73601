import { endpoints } from "../Config/endpoints.js";
import { UPLOAD } from "./client.js";

// The server clears these away in time, perhaps while a phone is offline.
const PERISHABLE_LINKS = ["scanId", "photoId"];

/** The calls that the inventory syncs through, made from an account's scope. */
export function itemCalls({ api, photos }) {
    async function uploadIfOnPhone(photoId) {
        if (!(await photos.uriOf(photoId))) return;
        const form = new FormData();
        form.append("photo", await photos.uploadPart(photoId));
        await api.put(endpoints.photo(photoId), form, UPLOAD);
        await photos.remove(photoId);
    }

    async function add(address, body) {
        try {
            return await api.put(address, body);
        } catch (error) {
            const link = error.body?.field;
            if (!PERISHABLE_LINKS.includes(link)) throw error;
            return add(address, { ...body, [link]: null });
        }
    }

    return {
        readChanges: since => api.get(endpoints.items, { params: { since } }),

        async sendEdit({ id, kind, itemId, fields, updatedAt }) {
            const address = endpoints.item(itemId);
            if (kind === "delete") return api.delete(address);
            if (kind === "add") return add(address, { ...fields, updatedAt });

            if (fields.photoId) await uploadIfOnPhone(fields.photoId);
            return api.patch(address, { ...fields, updatedAt, editId: id });
        },
    };
}
