import HomeScreen from "../../Screens/home/HomeScreen";

export const FIELD_ROUTES = [{ name: "Home", component: HomeScreen }];
