import { accountRoutes } from "./account/routes.js";
import { assistantRoutes } from "./assistant/routes.js";
import { authJobs } from "./auth/jobs.js";
import { authRoutes } from "./auth/routes.js";
import { billingJobs } from "./billing/jobs.js";
import { billingRoutes } from "./billing/routes.js";
import { bookRoutes } from "./books/routes.js";
import { compsJobs } from "./comps/jobs.js";
import { goalRoutes } from "./goals/routes.js";
import { healthRoutes } from "./health/routes.js";
import { itemJobs } from "./items/jobs.js";
import { itemRoutes } from "./items/routes.js";
import { pageRoutes } from "./pages/routes.js";
import { passkeyJobs } from "./passkeys/jobs.js";
import { passkeyRoutes } from "./passkeys/routes.js";
import { photoJobs } from "./photos/jobs.js";
import { photoRoutes } from "./photos/routes.js";
import { platformRoutes } from "./platforms/routes.js";
import { recognitionJobs } from "./recognition/jobs.js";
import { scanJobs } from "./scans/jobs.js";
import { scanRoutes } from "./scans/routes.js";
import { snapshotJobs } from "./snapshots/jobs.js";
import { snapshotRoutes } from "./snapshots/routes.js";
import { usageRoutes } from "./usage/routes.js";

export const ROUTES = [
    accountRoutes,
    assistantRoutes,
    authRoutes,
    billingRoutes,
    bookRoutes,
    goalRoutes,
    healthRoutes,
    itemRoutes,
    pageRoutes,
    passkeyRoutes,
    photoRoutes,
    platformRoutes,
    scanRoutes,
    snapshotRoutes,
    usageRoutes,
];

export const JOBS = [
    authJobs,
    billingJobs,
    compsJobs,
    itemJobs,
    passkeyJobs,
    photoJobs,
    recognitionJobs,
    scanJobs,
    snapshotJobs,
];
