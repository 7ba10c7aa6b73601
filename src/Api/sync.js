import { endpoints } from "../Config/endpoints.js";
import { UPLOAD } from "./client.js";

/** Sends `{cursor, edits}`, and gives the next page of the change feed. */
export const sendSync = ({ api }, body) => api.post(endpoints.sync, body);

export async function uploadPhoto({ api, photos }, fileId, photoId = fileId) {
    // Version 1.1 removed the file as soon as it was uploaded, while its edit could still be waiting.
    if (!(await photos.uriOf(fileId))) return;
    const form = new FormData();
    form.append("photo", await photos.uploadPart(fileId));
    await api.put(endpoints.photo(photoId), form, UPLOAD);
}
