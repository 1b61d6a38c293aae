import { SUPERVISOR_ROLES } from "../../Config/roles";
import AttendanceScreen from "../../Screens/attendance/AttendanceScreen";
import AttentionScreen from "../../Screens/attention/AttentionScreen";
import PerformanceScreen from "../../Screens/performance/PerformanceScreen";
import TeamMapScreen from "../../Screens/team/TeamMapScreen";

export const TEAM_ROUTES = [
    { name: "Attendance", component: AttendanceScreen },
    { name: "Performance", component: PerformanceScreen },
    { name: "TeamMap", component: TeamMapScreen, roles: SUPERVISOR_ROLES },
    { name: "Attention", component: AttentionScreen, roles: SUPERVISOR_ROLES },
];
