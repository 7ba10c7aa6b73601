import concurrently from "concurrently";
import { prepareDatabase } from "./api/database.js";
import { devSettings, PREVIEW_PORT } from "./api/settings.js";

const WHAT_TO_OPEN = `
Tagworth is running.
  In a browser:  open http://localhost:${PREVIEW_PORT}
  On a phone:    npm run android, or npm run ios
`;

// First, so that a missing PostgreSQL is the only message on the screen.
await prepareDatabase(devSettings.DATABASE_URL);

const { commands, result } = concurrently(
    [
        { name: "api", command: "npm run --silent dev:api" },
        { name: "preview", command: "npm run --silent dev:preview" },
        { name: "metro", command: "npm start --silent -- --no-interactive" },
    ],
    { prefix: "name", killOthersOn: ["failure", "success"] },
);

// Once the API is up, so that the other commands' banners don't scroll it away.
commands[0].stdout.subscribe(output => {
    if (output.includes("The API is at")) console.log(WHAT_TO_OPEN);
});

await result.catch(() => process.exit(1));
