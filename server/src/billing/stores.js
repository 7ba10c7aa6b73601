import { readFileSync } from "node:fs";
import { appStore } from "./apple/appStore.js";
import { playStore } from "./google/playStore.js";

const PLAY_API_URL = "https://androidpublisher.googleapis.com";

/** The stores whose receipts this server takes. One without its setting is undefined. */
export function connectStores(settings) {
    const { APP_ID, APPLE_ROOT_CERT_FILE, GOOGLE_SERVICE_ACCOUNT_FILE } =
        settings;
    return {
        apple:
            APPLE_ROOT_CERT_FILE &&
            appStore({
                bundleId: APP_ID,
                rootCertificate: readFileSync(APPLE_ROOT_CERT_FILE),
            }),
        google:
            GOOGLE_SERVICE_ACCOUNT_FILE &&
            playStore({
                apiUrl: PLAY_API_URL,
                packageName: APP_ID,
                serviceAccount: JSON.parse(
                    readFileSync(GOOGLE_SERVICE_ACCOUNT_FILE),
                ),
            }),
    };
}
