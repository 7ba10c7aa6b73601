import { fileURLToPath } from "node:url";
import { defineConfig } from "vite";
import { rnw } from "vite-plugin-rnw";
import { devSettings, PREVIEW_PORT } from "../api/settings.js";

/** The page reaches the API through its own origin, so the API needs no CORS. */
export const apiProxy = target => ({
    "^/api/": { target, rewrite: path => path.slice("/api".length) },
});

export default defineConfig({
    root: fileURLToPath(new URL(".", import.meta.url)),
    plugins: [rnw()],
    clearScreen: false,
    server: {
        port: PREVIEW_PORT,
        strictPort: true,
        proxy: apiProxy(`http://127.0.0.1:${devSettings.PORT}`),
    },
});
