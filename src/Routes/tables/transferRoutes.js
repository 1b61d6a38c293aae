import { ADMIN_ROLES, SUPERVISOR_ROLES } from "../../Config/roles";
import ExportScreen from "../../Screens/transfer/ExportScreen";
import ImportScreen from "../../Screens/transfer/ImportScreen";

export const TRANSFER_ROUTES = [
    { name: "Import", component: ImportScreen, roles: ADMIN_ROLES },
    { name: "Export", component: ExportScreen, roles: SUPERVISOR_ROLES },
];
