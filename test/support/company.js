const { randomBytes } = require("node:crypto");
const { signInUser } = require("./api");

const PASSWORD = "test-password";

const CUSTOMERS = [
    { name: "Sri Balaji Stores", type: "RETAILER", lat: 12.9279, lng: 77.5838 },
    { name: "Lakshmi Agencies", type: "DISTRIBUTOR", lat: 12.9339, lng: 77.5878 },
    { name: "Ganesh Traders", type: "DEALER", lat: 12.9199, lng: 77.5918 },
];

const CATALOGUE = {
    Beverages: {
        Tea: [
            { code: "TEA-250", name: "Masala Tea 250 g", unit: "Pack", price: "120.50" },
            { code: "TEA-G25", name: "Green Tea 25 bags", unit: "Box", price: "148.00" },
        ],
    },
    Snacks: {
        Biscuits: [
            { code: "BIS-120", name: "Butter Biscuits 120 g", unit: "Pack", price: "10.00" },
        ],
    },
};

const createSuffix = () => randomBytes(3).toString("hex").toUpperCase();

/** Creates a user who has replaced the issued password, and returns it as `signInUser` does. */
const createUser = async (admin, fields) => {
    const { employeeCode, initialPassword } = await admin.api.post("/users", {
        employeeCode: `${fields.role}${createSuffix()}`,
        ...fields,
    });
    const login = { identifier: employeeCode, password: initialPassword };
    const { api } = await signInUser(admin.server, login);
    await api.post("/auth/password", { currentPassword: initialPassword, newPassword: PASSWORD });
    return signInUser(admin.server, { ...login, password: PASSWORD });
};

const createCatalogue = async ({ api }, suffix) => {
    const catalogue = { categories: [], subCategories: [], items: [] };
    for (const [categoryName, itemsBySubCategory] of Object.entries(CATALOGUE)) {
        const category = await api.post("/categories", { name: `${categoryName} ${suffix}` });
        catalogue.categories.push(category);
        for (const [name, items] of Object.entries(itemsBySubCategory)) {
            const subCategory = await api.post("/categories", { name, parentId: category.id });
            catalogue.subCategories.push(subCategory);
            for (const item of items) {
                const fields = {
                    code: `${item.code}-${suffix}`,
                    name: `${item.name} ${suffix}`,
                    subCategoryId: subCategory.id,
                };
                catalogue.items.push(await api.post("/items", { ...item, ...fields }));
            }
        }
    }
    return catalogue;
};

/**
 * Creates a territory with a head, an executive, three customers and three items through the
 * public API. Companies on one server share the catalogue and the administrator, so the names and
 * codes of territories, categories and items end with the random `suffix`.
 */
const createCompany = async server => {
    const suffix = createSuffix();
    const admin = await signInUser(server, server.adminLogin);
    const territory = await admin.api.post("/territories", { name: `Jayanagar ${suffix}` });
    const addUser = fields => createUser(admin, { territoryIds: [territory.id], ...fields });

    const head = await addUser({ name: "Suresh Menon", role: "HEAD" });
    const addExecutive = fields => addUser({ role: "SE", supervisorId: head.id, ...fields });
    const addCustomer = fields =>
        admin.api.post("/customers", {
            code: `C${createSuffix()}`,
            type: "RETAILER",
            territoryId: territory.id,
            phone: "+91 80 5550 1001",
            ...fields,
        });

    const [executive, customers, catalogue] = await Promise.all([
        addExecutive({ name: "Kavya Rao" }),
        Promise.all(CUSTOMERS.map(addCustomer)),
        createCatalogue(admin, suffix),
    ]);

    return {
        server,
        suffix,
        admin,
        head,
        executive,
        territory,
        customers,
        ...catalogue,
        addExecutive,
        addCustomer,
    };
};

module.exports = { createCompany };
