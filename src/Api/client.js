import axios from "axios";
import { ApiError } from "./failures.js";

const TIMEOUT_MS = 15_000;

/** Request options for a FormData body, which can take long on one bar of signal. */
export const UPLOAD = {
    timeout: 90_000,
    headers: { "Content-Type": "multipart/form-data" },
};

/** An axios client whose calls give the answer's body, or reject with an ApiError. */
export function createClient(baseURL, { headers, onSessionEnded } = {}) {
    const client = axios.create({ baseURL, headers, timeout: TIMEOUT_MS });
    client.interceptors.response.use(
        response => response.data,
        ({ response }) => {
            if (response?.status === 401) onSessionEnded?.();
            throw new ApiError(response?.status ?? null, response?.data);
        },
    );
    return client;
}
