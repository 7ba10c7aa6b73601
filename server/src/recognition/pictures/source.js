import { readFile } from "node:fs/promises";
import axios from "axios";
import { useAgent } from "request-filtering-agent";

const MAX_BYTES = 15 * 1024 * 1024;
const TIMEOUT_MS = 10_000;
const MAX_REDIRECTS = 3;

/**
 * The bytes of a sale's picture. Someone else wrote its address, so it may lead to no private
 * address but `feedHost`, the host and port of the feed that named it.
 */
export async function loadPicture(
    { source, feedHost },
    { maxBytes = MAX_BYTES, timeoutMs = TIMEOUT_MS } = {},
) {
    if (!feedHost && !/^https?:/i.test(source)) return readFile(source);

    const signal = AbortSignal.timeout(timeoutMs);
    let url = new URL(source);
    // Redirects are followed here, so that each address is judged for itself.
    for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
        const agent = useAgent(url.href, {
            allowPrivateIPAddress: url.host === feedHost,
        });
        const response = await axios.get(url.href, {
            httpAgent: agent,
            httpsAgent: agent,
            proxy: false,
            maxRedirects: 0,
            maxContentLength: maxBytes,
            responseType: "arraybuffer",
            validateStatus: status => status < 400,
            signal,
        });
        if (response.status < 300) return response.data;
        url = new URL(response.headers.location, url);
    }
    throw new Error("It redirects too many times.");
}
