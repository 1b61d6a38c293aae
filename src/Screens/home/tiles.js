import { ADMIN_ROLES } from "../../Config/roles";

export const FIELD_TILES = [
    { label: "Beat plan", icon: "map", tone: "indigo", route: "BeatPlan" },
    { label: "Customers", icon: "users", tone: "green", route: "Customers" },
    { label: "Catalogue", icon: "package", tone: "amber", route: "Catalogue" },
    { label: "Feedback", icon: "message-square", tone: "pink", route: "FeedbackList" },
    { label: "Competitors", icon: "eye", tone: "violet", route: "CompetitorList" },
    { label: "Promotions", icon: "flag", tone: "red", route: "PromotionList" },
    { label: "Price list", icon: "file-text", tone: "cyan", route: "PriceList" },
    { label: "Attendance", icon: "clock", tone: "blue", route: "Attendance" },
    { label: "Leave", icon: "calendar", tone: "green", route: "LeaveList" },
    { label: "Day reports", icon: "clipboard", tone: "amber", route: "ReportList" },
    { label: "Coaching", icon: "award", tone: "violet", route: "CoachingList" },
    { label: "My performance", icon: "trending-up", tone: "indigo", route: "Performance" },
];

export const TEAM_TILES = [
    { label: "Team map", icon: "navigation", tone: "blue", route: "TeamMap" },
    { label: "Approvals", icon: "check-square", tone: "green", route: "Approvals" },
    { label: "Needs attention", icon: "alert-circle", tone: "amber", route: "Attention" },
    {
        label: "Performance",
        icon: "bar-chart-2",
        tone: "indigo",
        route: "Performance",
        params: { isTeam: true },
    },
    { label: "Team records", icon: "folder", tone: "pink", route: "TeamRecords" },
    { label: "Plans", icon: "edit-3", tone: "violet", route: "PlanEditor" },
    { label: "Targets", icon: "target", tone: "red", route: "Targets" },
    { label: "Log coaching", icon: "award", tone: "amber", route: "CoachingForm", roles: ["HEAD"] },
    { label: "Export", icon: "download", tone: "cyan", route: "Export" },
    { label: "Import", icon: "upload", tone: "green", route: "Import", roles: ADMIN_ROLES },
];

export const ADMIN_TILES = [
    { label: "Users", icon: "user-plus", tone: "blue", route: "AdminUsers" },
    { label: "Territories", icon: "globe", tone: "indigo", route: "AdminTerritories" },
    { label: "Customer list", icon: "book", tone: "green", route: "AdminCustomers" },
    { label: "Categories", icon: "layers", tone: "violet", route: "AdminCategories" },
    { label: "Items", icon: "tag", tone: "amber", route: "AdminItems" },
    { label: "Price lists", icon: "file-plus", tone: "cyan", route: "AdminPriceLists" },
];
