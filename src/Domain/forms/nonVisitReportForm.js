import { z } from "zod";
import { getErrorMessage } from "../../Config/errorMessages";
import { findNonVisitRefusal } from "../dayReports";

export const createReportSchema = knownRecords =>
    z.object({
        date: z.string().superRefine((date, context) => {
            const code = findNonVisitRefusal({ date, ...knownRecords });
            if (code) {
                context.addIssue({ code: "custom", message: getErrorMessage({ code }) });
            }
        }),
        nonVisitReason: z.string().min(1, "Choose a reason."),
        notes: z.string().trim(),
    });
