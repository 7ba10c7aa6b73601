import { assistantRoutes } from "./assistant/routes.js";
import { authJobs } from "./auth/jobs.js";
import { authRoutes } from "./auth/routes.js";
import { billingJobs } from "./billing/jobs.js";
import { billingRoutes } from "./billing/routes.js";
import { bookkeepingRoutes } from "./bookkeeping/routes.js";
import { goalRoutes } from "./goals/routes.js";
import { healthRoutes } from "./health/routes.js";
import { importExportRoutes } from "./importExport/routes.js";
import { itemRoutes } from "./items/routes.js";
import { marketDataJobs } from "./marketData/jobs.js";
import { pageRoutes } from "./pages/routes.js";
import { passkeyJobs } from "./passkeys/jobs.js";
import { passkeyRoutes } from "./passkeys/routes.js";
import { photoJobs } from "./photos/jobs.js";
import { photoRoutes } from "./photos/routes.js";
import { platformRoutes } from "./platforms/routes.js";
import { profileRoutes } from "./profile/routes.js";
import { recordJobs } from "./records/jobs.js";
import { syncRoutes } from "./records/routes.js";
import { scanJobs } from "./scans/jobs.js";
import { scanRoutes } from "./scans/routes.js";
import { snapshotJobs } from "./snapshots/jobs.js";
import { snapshotRoutes } from "./snapshots/routes.js";
import { usageRoutes } from "./usage/routes.js";

export const ROUTES = [
    assistantRoutes,
    authRoutes,
    billingRoutes,
    bookkeepingRoutes,
    goalRoutes,
    healthRoutes,
    importExportRoutes,
    itemRoutes,
    pageRoutes,
    passkeyRoutes,
    photoRoutes,
    platformRoutes,
    profileRoutes,
    scanRoutes,
    snapshotRoutes,
    syncRoutes,
    usageRoutes,
];

export const JOBS = [
    authJobs,
    billingJobs,
    marketDataJobs,
    passkeyJobs,
    photoJobs,
    recordJobs,
    scanJobs,
    snapshotJobs,
];
