import { ADMIN_ROUTES } from "./tables/adminRoutes";
import { FIELD_ROUTES } from "./tables/fieldRoutes";
import { PLANNING_ROUTES } from "./tables/planningRoutes";
import { RECORD_ROUTES } from "./tables/recordRoutes";
import { TEAM_ROUTES } from "./tables/teamRoutes";
import { TRANSFER_ROUTES } from "./tables/transferRoutes";

/** Every screen behind sign-in, as `{name, component, roles?}`. The first one opens at launch. */
export const ROUTES = [
    ...FIELD_ROUTES,
    ...RECORD_ROUTES,
    ...TEAM_ROUTES,
    ...PLANNING_ROUTES,
    ...ADMIN_ROUTES,
    ...TRANSFER_ROUTES,
];
