import { ADMIN_ROLES } from "../../Config/roles";
import CategoryFormScreen from "../../Screens/admin/CategoryFormScreen";
import CategoryListScreen from "../../Screens/admin/CategoryListScreen";
import CustomerFormScreen from "../../Screens/admin/CustomerFormScreen";
import CustomerListScreen from "../../Screens/admin/CustomerListScreen";
import ItemFormScreen from "../../Screens/admin/ItemFormScreen";
import ItemListScreen from "../../Screens/admin/ItemListScreen";
import TerritoryFormScreen from "../../Screens/admin/TerritoryFormScreen";
import TerritoryListScreen from "../../Screens/admin/TerritoryListScreen";
import UserFormScreen from "../../Screens/admin/UserFormScreen";
import UserListScreen from "../../Screens/admin/UserListScreen";

export const ADMIN_ROUTES = [
    { name: "AdminUsers", component: UserListScreen },
    { name: "AdminUserForm", component: UserFormScreen },
    { name: "AdminTerritories", component: TerritoryListScreen },
    { name: "AdminTerritoryForm", component: TerritoryFormScreen },
    { name: "AdminCustomers", component: CustomerListScreen },
    { name: "AdminCustomerForm", component: CustomerFormScreen },
    { name: "AdminCategories", component: CategoryListScreen },
    { name: "AdminCategoryForm", component: CategoryFormScreen },
    { name: "AdminItems", component: ItemListScreen },
    { name: "AdminItemForm", component: ItemFormScreen },
].map(route => ({ ...route, roles: ADMIN_ROLES }));
