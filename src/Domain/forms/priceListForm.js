import { z } from "zod";
import { requireText } from "./rules";

export const MAX_VERSION_LENGTH = 50;

export const PRICE_LIST_SCHEMA = z.object({
    version: requireText("Name this version."),
    effectiveFrom: z.string(),
    pdf: z.object({ mediaId: z.string(), uri: z.string() }, "Choose the PDF."),
});
