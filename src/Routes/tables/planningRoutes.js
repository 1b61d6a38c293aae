import { SUPERVISOR_ROLES } from "../../Config/roles";
import ApprovalsScreen from "../../Screens/leave/ApprovalsScreen";
import LeaveFormScreen from "../../Screens/leave/LeaveFormScreen";
import LeaveListScreen from "../../Screens/leave/LeaveListScreen";
import PlanEditorScreen from "../../Screens/plans/PlanEditorScreen";
import NonVisitReportScreen from "../../Screens/reports/NonVisitReportScreen";
import ReportDetailScreen from "../../Screens/reports/ReportDetailScreen";
import ReportListScreen from "../../Screens/reports/ReportListScreen";
import TargetsScreen from "../../Screens/targets/TargetsScreen";

export const PLANNING_ROUTES = [
    { name: "LeaveList", component: LeaveListScreen },
    { name: "LeaveForm", component: LeaveFormScreen },
    { name: "Approvals", component: ApprovalsScreen, roles: SUPERVISOR_ROLES },
    { name: "ReportList", component: ReportListScreen },
    { name: "ReportDetail", component: ReportDetailScreen },
    { name: "NonVisitReport", component: NonVisitReportScreen },
    { name: "PlanEditor", component: PlanEditorScreen, roles: SUPERVISOR_ROLES },
    { name: "Targets", component: TargetsScreen, roles: SUPERVISOR_ROLES },
];
