import moment from "moment-timezone";
import { addDays, getToday } from "../../src/Domain/dates";
import { selectUnplacedCarts } from "../../src/Services/field/unplacedCarts";
import { FAULTS } from "../helpers/faultProxy";
import { setPhoneClock } from "../helpers/phoneClock";
import { setUpCompany, startExecutive, startPhone } from "./fieldSetup";

const company = setUpCompany();
let user, phone, customer, tea;

const getUnplacedCarts = () => selectUnplacedCarts(phone.account.drafts.store.getState());

const fillCart = async () => {
    await phone.startVisit(customer);
    await phone.account.orders.setItemQuantity(tea, 3);
};

const leaveCartOvernight = async () => {
    phone.injectFault(FAULTS.lostRequest);
    setPhoneClock(moment(`${addDays(getToday(), -1)}T18:00`));
    await fillCart();
    jest.useRealTimers();
    await phone.restartApp();
};

beforeEach(async () => {
    ({ user, phone } = await startExecutive(company));
    [customer] = company.customers;
    [tea] = company.items;
});

test("the cart of a visit that was open at 23:59 is kept", async () => {
    await leaveCartOvernight();

    await phone.restartApp();

    expect(getUnplacedCarts()).toMatchObject([
        { customerId: customer.id, lines: [{ itemId: tea.id, qty: 3 }] },
    ]);
});

test("the cart of a visit that another phone ended is kept", async () => {
    await fillCart();
    await phone.uploadAndSync();
    const otherPhone = await startPhone(user);
    await otherPhone.account.duty.startDay();
    await otherPhone.uploadAndSync();

    await phone.uploadAndSync();
    await phone.account.orders.closeEndedCart();

    expect(getUnplacedCarts()).toMatchObject([{ customerId: customer.id }]);
});

test("a cart that the user left at check-out is not kept", async () => {
    await fillCart();
    await phone.account.visits.checkOut({ outcome: "SHOP_CLOSED" });

    await phone.account.orders.closeEndedCart();

    expect(getUnplacedCarts()).toEqual([]);
});

test("an order for another customer leaves the unplaced cart", async () => {
    await leaveCartOvernight();

    await phone.startVisit(company.customers[1]);
    await phone.placeOrder(tea);

    expect(getUnplacedCarts()).toHaveLength(1);
});

test("an order for the same customer removes the unplaced cart", async () => {
    await leaveCartOvernight();

    await phone.startVisit(customer);
    await phone.placeOrder(tea);

    expect(getUnplacedCarts()).toEqual([]);
});
