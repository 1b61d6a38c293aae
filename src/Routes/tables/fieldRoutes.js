import AboutScreen from "../../Screens/auth/AboutScreen";
import ChangePasswordScreen from "../../Screens/auth/ChangePasswordScreen";
import BeatPlanScreen from "../../Screens/beat/BeatPlanScreen";
import CustomerDetailScreen from "../../Screens/customers/CustomerDetailScreen";
import CustomersScreen from "../../Screens/customers/CustomersScreen";
import NewOutletScreen from "../../Screens/customers/NewOutletScreen";
import EndOfDayScreen from "../../Screens/home/EndOfDayScreen";
import HomeScreen from "../../Screens/home/HomeScreen";
import CartScreen from "../../Screens/orders/CartScreen";
import CatalogueScreen from "../../Screens/orders/CatalogueScreen";
import OrderDetailScreen from "../../Screens/orders/OrderDetailScreen";
import PermissionsScreen from "../../Screens/tracking/PermissionsScreen";
import TrackingStatusScreen from "../../Screens/tracking/TrackingStatusScreen";
import UploadsScreen from "../../Screens/uploads/UploadsScreen";
import VisitScreen from "../../Screens/visits/VisitScreen";

export const FIELD_ROUTES = [
    { name: "Home", component: HomeScreen },
    { name: "EndOfDay", component: EndOfDayScreen },
    { name: "BeatPlan", component: BeatPlanScreen },
    { name: "Customers", component: CustomersScreen },
    { name: "CustomerDetail", component: CustomerDetailScreen },
    { name: "NewOutlet", component: NewOutletScreen },
    { name: "Visit", component: VisitScreen },
    { name: "Catalogue", component: CatalogueScreen },
    { name: "Cart", component: CartScreen },
    { name: "OrderDetail", component: OrderDetailScreen },
    { name: "Uploads", component: UploadsScreen },
    { name: "Permissions", component: PermissionsScreen },
    { name: "TrackingStatus", component: TrackingStatusScreen },
    { name: "ChangePassword", component: ChangePasswordScreen },
    { name: "About", component: AboutScreen },
];
