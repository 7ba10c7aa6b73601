import { accountRoutes } from "./account/routes.js";
import { authJobs } from "./auth/jobs.js";
import { authRoutes } from "./auth/routes.js";
import { bookRoutes } from "./books/routes.js";
import { goalRoutes } from "./goals/routes.js";
import { healthRoutes } from "./health/routes.js";
import { itemRoutes } from "./items/routes.js";
import { photoJobs } from "./photos/jobs.js";
import { photoRoutes } from "./photos/routes.js";
import { platformRoutes } from "./platforms/routes.js";
import { scanJobs } from "./scans/jobs.js";
import { scanRoutes } from "./scans/routes.js";
import { snapshotJobs } from "./snapshots/jobs.js";
import { snapshotRoutes } from "./snapshots/routes.js";
import { usageRoutes } from "./usage/routes.js";

export const ROUTES = [
    accountRoutes,
    authRoutes,
    bookRoutes,
    goalRoutes,
    healthRoutes,
    itemRoutes,
    photoRoutes,
    platformRoutes,
    scanRoutes,
    snapshotRoutes,
    usageRoutes,
];

export const JOBS = [authJobs, photoJobs, scanJobs, snapshotJobs];
