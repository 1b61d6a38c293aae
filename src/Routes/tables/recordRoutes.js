import { ADMIN_ROLES, SUPERVISOR_ROLES } from "../../Config/roles";
import CoachingDetailScreen from "../../Screens/coaching/CoachingDetailScreen";
import CoachingFormScreen from "../../Screens/coaching/CoachingFormScreen";
import CoachingListScreen from "../../Screens/coaching/CoachingListScreen";
import CompetitorDetailScreen from "../../Screens/competitors/CompetitorDetailScreen";
import CompetitorFormScreen from "../../Screens/competitors/CompetitorFormScreen";
import CompetitorListScreen from "../../Screens/competitors/CompetitorListScreen";
import FeedbackDetailScreen from "../../Screens/feedback/FeedbackDetailScreen";
import FeedbackFormScreen from "../../Screens/feedback/FeedbackFormScreen";
import FeedbackListScreen from "../../Screens/feedback/FeedbackListScreen";
import AdminPriceListFormScreen from "../../Screens/priceLists/AdminPriceListFormScreen";
import AdminPriceListsScreen from "../../Screens/priceLists/AdminPriceListsScreen";
import PriceListScreen from "../../Screens/priceLists/PriceListScreen";
import PromotionDetailScreen from "../../Screens/promotions/PromotionDetailScreen";
import PromotionFormScreen from "../../Screens/promotions/PromotionFormScreen";
import PromotionListScreen from "../../Screens/promotions/PromotionListScreen";
import TeamRecordsScreen from "../../Screens/teamRecords/TeamRecordsScreen";

export const RECORD_ROUTES = [
    { name: "FeedbackList", component: FeedbackListScreen },
    { name: "FeedbackForm", component: FeedbackFormScreen },
    { name: "FeedbackDetail", component: FeedbackDetailScreen },
    { name: "CompetitorList", component: CompetitorListScreen },
    { name: "CompetitorForm", component: CompetitorFormScreen },
    { name: "CompetitorDetail", component: CompetitorDetailScreen },
    { name: "PromotionList", component: PromotionListScreen },
    { name: "PromotionForm", component: PromotionFormScreen },
    { name: "PromotionDetail", component: PromotionDetailScreen },
    { name: "CoachingList", component: CoachingListScreen },
    { name: "CoachingForm", component: CoachingFormScreen, roles: SUPERVISOR_ROLES },
    { name: "CoachingDetail", component: CoachingDetailScreen },
    { name: "PriceList", component: PriceListScreen },
    { name: "AdminPriceLists", component: AdminPriceListsScreen, roles: ADMIN_ROLES },
    { name: "AdminPriceListForm", component: AdminPriceListFormScreen, roles: ADMIN_ROLES },
    { name: "TeamRecords", component: TeamRecordsScreen, roles: SUPERVISOR_ROLES },
];
