import { z } from "zod";
import { hasCoordinates } from "../geo";
import { requireText } from "./rules";

// Both numbers need a decimal point, so that "12,97" is never read as 12 and 97.
const PIN_PATTERN = /^\s*(-?\d+\.\d+)[\s,]+(-?\d+\.\d+)\s*$/;
const NO_PIN = { lat: null, lng: null };

/** Returns `{lat, lng}` for text such as "12.9716, 77.5946", otherwise null. */
export const parsePin = text => {
    const [lat, lng] = PIN_PATTERN.exec(text)?.slice(1).map(Number) ?? [];
    return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
};

export const formatPin = ({ lat, lng }) => `${lat.toFixed(6)}, ${lng.toFixed(6)}`;

export const CUSTOMER_SCHEMA = z.object({
    name: requireText("Enter the customer's name."),
    code: requireText("Enter a customer code."),
    type: z.string(),
    territoryId: requireText("Choose a territory."),
    phone: z.string().trim(),
    address: z.string().trim(),
    pin: z
        .string()
        .trim()
        .refine(
            text => text === "" || parsePin(text),
            "Enter latitude and longitude like 12.9716, 77.5946.",
        ),
    active: z.boolean(),
});

export const toCustomerValues = customer => ({
    name: customer?.name ?? "",
    code: customer?.code ?? "",
    type: customer?.type ?? "RETAILER",
    territoryId: customer?.territoryId ?? null,
    phone: customer?.phone ?? "",
    address: customer?.address ?? "",
    pin: hasCoordinates(customer) ? formatPin(customer) : "",
    active: customer?.active ?? true,
});

/** Converts all of the form's values, or only the changed ones, to the fields of a request. */
export const toCustomerRequest = ({ pin, ...fields }) =>
    pin === undefined ? fields : { ...fields, ...(parsePin(pin) ?? NO_PIN) };
