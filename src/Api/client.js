import { API_HEADER } from "@tagworth/rules/api";
import axios from "axios";
import { ApiError } from "./failures.js";

const TIMEOUT_MS = 15_000;

/** Request options for a FormData body, which can take long on one bar of signal. */
export const UPLOAD = {
    timeout: 90_000,
    headers: { "Content-Type": "multipart/form-data" },
};

/**
 * An axios client whose calls give the answer's body, or reject with an ApiError. A page from a
 * proxy or a Wi-Fi portal counts as no answer, whatever its status.
 */
export function createClient(baseURL, { headers, onSessionEnded } = {}) {
    const client = axios.create({
        baseURL,
        headers,
        timeout: TIMEOUT_MS,
        validateStatus: () => true,
    });
    client.interceptors.response.use(
        ({ status, headers: answered, data }) => {
            if (!answered[API_HEADER]) throw new ApiError(null);
            if (status < 400) return data;

            const error = new ApiError(status, data);
            if (status === 401) onSessionEnded?.(error);
            throw error;
        },
        () => Promise.reject(new ApiError(null)),
    );
    return client;
}
