import { act, fireEvent, screen } from "@testing-library/react-native";

/** Unlike `fireEventAsync`, does not await the handler, which may be waiting for a confirmation. */
const sendEvent = (element, eventName, ...eventArguments) =>
    act(async () => {
        fireEvent(element, eventName, ...eventArguments);
    });

export const pressControl = async (role, name) =>
    sendEvent(await screen.findByRole(role, { name }), "press");

export const pressButton = name => pressControl("button", name);

export const enterText = async (label, text) =>
    sendEvent(await screen.findByLabelText(label), "changeText", text);

/** Selects `date` ("YYYY-MM-DD") in the open date picker. */
export const selectDate = date => sendEvent(screen.getByTestId("date-picker"), "select", date);
