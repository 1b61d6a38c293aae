export const IMPORT_KINDS = {
    customers: {
        label: "Customers",
        noun: "customer",
        groupTitle: "New territories",
        columns: [
            { names: "code, name", rule: "Needed. Each code appears once." },
            { names: "type", rule: "Needed. Retailer, Distributor or Dealer." },
            { names: "territory", rule: "Needed. A new name creates the territory." },
            { names: "phone, address, lat, lng", rule: "Optional. lat and lng set the map pin." },
        ],
    },
    items: {
        label: "Items",
        noun: "item",
        groupTitle: "New categories",
        columns: [
            { names: "code, name", rule: "Needed. Each code appears once." },
            { names: "category, sub_category", rule: "Needed. A new name creates the category." },
            { names: "unit", rule: "Needed. Such as box, kg or pack." },
            { names: "price", rule: "Needed. The price of one unit, such as 120.50." },
        ],
    },
};

export const IMPORT_KIND_OPTIONS = Object.entries(IMPORT_KINDS).map(([value, { label }]) => ({
    value,
    label,
}));
