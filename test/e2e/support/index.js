const { expect } = require("@playwright/test");
const { signInUser } = require("../../support/api");
const { createCompany } = require("../../support/company");
const { getVisibleText, pickDate, signIn, submitSignIn } = require("./appPage");
const { captureScreen } = require("./captureScreen");
const { test } = require("./fixtures");

module.exports = {
    test,
    expect,
    captureScreen,
    createCompany,
    getVisibleText,
    pickDate,
    signIn,
    signInUser,
    submitSignIn,
};
