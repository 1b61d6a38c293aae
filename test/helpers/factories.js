import { getNowIso, getToday } from "../../src/Domain/dates";

export const COMPANY = { name: "Kaveri Foods", timeZone: "Asia/Kolkata", currency: "INR" };
export const SHOP_POSITION = { lat: 12.97, lng: 77.59 };

export const buildUser = fields => ({
    id: "user-1",
    employeeCode: "SE1",
    name: "Kavya Rao",
    role: "SE",
    email: null,
    supervisorId: "head-1",
    supervisorName: "Ravi Menon",
    territoryIds: ["territory-1"],
    active: true,
    mustChangePassword: false,
    ...fields,
});

export const buildCustomer = fields => ({
    id: "customer-1",
    code: "C1",
    name: "Balaji Stores",
    type: "RETAILER",
    territoryId: "territory-1",
    phone: null,
    address: null,
    ...SHOP_POSITION,
    active: true,
    isPinFromField: false,
    ...fields,
});

export const buildItem = fields => ({
    id: "item-1",
    code: "TEA-250",
    name: "Masala Tea",
    subCategoryId: "tea",
    unit: "Pack",
    price: "120.50",
    active: true,
    ...fields,
});

export const buildOrder = fields => ({
    id: "order-1",
    number: 1001,
    userId: "user-1",
    visitId: "visit-1",
    customerId: "customer-1",
    customerName: "Balaji Stores",
    date: getToday(),
    placedAt: getNowIso(),
    remarks: "",
    total: "100.00",
    status: "PLACED",
    lines: [],
    ...fields,
});

export const buildVisit = fields => ({
    id: "visit-1",
    userId: "user-1",
    sessionId: "session-1",
    customerId: "customer-1",
    customerName: "Balaji Stores",
    date: getToday(),
    checkInAt: getNowIso(),
    checkOutAt: getNowIso(),
    ...fields,
});

export const buildPosition = fields => ({
    ...SHOP_POSITION,
    accuracyM: 10,
    timestamp: Date.now(),
    mocked: false,
    ...fields,
});

const EMPTY_COLLECTIONS = [
    "plans",
    "targets",
    "summaries",
    "priceLists",
    "teamMembers",
    "dutySessions",
    "reports",
    "leaveRequests",
    "feedback",
    "competitorRecords",
    "promotions",
    "coachingCalls",
];

/** Builds a full `GET /sync` reply. `visits`, `orders` and `stopSkips` are today's. */
export const buildSyncReply = ({
    visits = [],
    orders = [],
    stopSkips = [],
    ...collections
} = {}) => ({
    since: "version-1",
    ...Object.fromEntries(EMPTY_COLLECTIONS.map(name => [name, []])),
    territories: [{ id: "territory-1", name: "Jayanagar", parentId: null }],
    categories: [
        { id: "beverages", name: "Beverages", parentId: null },
        { id: "tea", name: "Tea", parentId: "beverages" },
    ],
    customers: [buildCustomer()],
    items: [buildItem()],
    days: [{ date: getToday(), visits, orders, stopSkips }],
    histories: [{ bucket: 0, customers: [] }],
    ...collections,
});
