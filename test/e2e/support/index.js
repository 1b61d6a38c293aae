const { expect } = require("@playwright/test");
const { signInUser } = require("../../support/api");
const { createCompany } = require("../../support/company");
const { signIn, submitSignIn } = require("./appPage");
const {
    chooseFile,
    chooseOption,
    fillFields,
    getButton,
    getVisibleText,
    pickDate,
    pressButton,
} = require("./controls");
const { test } = require("./fixtures");

module.exports = {
    chooseFile,
    chooseOption,
    createCompany,
    expect,
    fillFields,
    getButton,
    getVisibleText,
    pickDate,
    pressButton,
    signIn,
    signInUser,
    submitSignIn,
    test,
};
