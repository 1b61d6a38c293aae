import { z } from "zod";
import { requireText } from "./rules";

export const OUTLET_SCHEMA = z.object({
    name: requireText("Enter the shop's name."),
    type: z.string(),
    territoryId: z.string("Choose a territory."),
    phone: z
        .string()
        .trim()
        .regex(/^(\+?[\d\s()-]{6,})?$/, "Enter a phone number, in digits."),
    address: z.string().trim(),
});
