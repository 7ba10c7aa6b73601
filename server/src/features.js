import { accountRoutes } from "./account/routes.js";
import { authJobs } from "./auth/jobs.js";
import { authRoutes } from "./auth/routes.js";
import { healthRoutes } from "./health/routes.js";
import { platformRoutes } from "./platforms/routes.js";

export const ROUTES = [accountRoutes, authRoutes, healthRoutes, platformRoutes];

export const JOBS = [authJobs];
