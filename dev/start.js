import concurrently from "concurrently";
import { prepareDatabase } from "./api/database.js";
import { devSettings, PREVIEW_PORT } from "./api/settings.js";

// First, so that a missing PostgreSQL is the only message on the screen.
await prepareDatabase(devSettings.DATABASE_URL);

console.log(`
Tagworth is starting.
  In a browser:  open http://localhost:${PREVIEW_PORT}
  On a phone:    npm run android, or npm run ios
`);

const { result } = concurrently(
    [
        { name: "api", command: "npm run --silent dev:api" },
        { name: "preview", command: "npm run --silent dev:preview" },
        { name: "metro", command: "npm start --silent -- --no-interactive" },
    ],
    { prefix: "name", killOthersOn: ["failure", "success"] },
);
await result.catch(() => process.exit(1));
