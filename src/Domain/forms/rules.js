import { z } from "zod";

/** Also serves a picker, whose value is null until something is chosen. */
export const requireText = message => z.string(message).trim().min(1, message);

/** Yields the API's decimal string. The keypad of some regions has a comma in place of the point. */
export const PRICE_TEXT = z
    .string()
    .trim()
    .regex(/^\d{1,7}([.,]\d{1,2})?$/, "Enter a price such as 120 or 120.50.")
    .transform(price => price.replace(",", "."));
