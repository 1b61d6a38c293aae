import { z } from "zod";
import { getToday } from "../dates";
import { PRICE_TEXT, requireText } from "./rules";

export const MAX_PHOTO_COUNT = 3;
export const MAX_RATING = 5;
const MAX_PARTICIPANT_COUNT = 50;

const optionalText = z.string().trim();
const nullableText = optionalText.transform(text => text || null);

const activityDate = z
    .string()
    .refine(date => date <= getToday(), "Choose today or an earlier date.");
const photoUrls = z.array(z.string()).max(MAX_PHOTO_COUNT);
const requiredPhotoUrls = photoUrls.min(1, "Add at least one photo.");

// Each schema turns a form's values into the fields of its request.

export const FEEDBACK_SCHEMA = z.object({
    customerId: requireText("Choose the customer."),
    itemId: z.string().nullable(),
    kind: requireText("Choose complaint or feedback."),
    text: requireText("Describe what the customer said."),
    photoUrls: requiredPhotoUrls,
});

export const COMPETITOR_RECORD_SCHEMA = z.object({
    customerId: z.string().nullable(),
    brand: requireText("Enter the competitor's brand."),
    product: requireText("Enter the product."),
    price: nullableText.pipe(PRICE_TEXT.nullable()),
    scheme: nullableText,
    notes: optionalText,
    photoUrls: requiredPhotoUrls,
});

export const PROMOTION_SCHEMA = z.object({
    type: requireText("Choose the type of activity."),
    date: activityDate,
    place: requireText("Enter where it took place."),
    attendees: optionalText.regex(/^\d{1,4}$/, "Enter how many people came.").transform(Number),
    notes: optionalText,
    photoUrls,
});

export const COACHING_CALL_SCHEMA = z.object({
    date: activityDate,
    seIds: z
        .array(z.string())
        .min(1, "Choose who you went with.")
        .max(MAX_PARTICIPANT_COUNT, `Choose up to ${MAX_PARTICIPANT_COUNT} people.`),
    markets: requireText("Enter the markets you covered."),
    observations: requireText("Write down what you saw."),
    rating: z.number("Choose a rating.").min(1).max(MAX_RATING),
    actions: optionalText,
});
