import { z } from "zod";
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "../../Config/constants";
import { requireText } from "./rules";

export const SIGN_IN_SCHEMA = z.object({
    identifier: requireText("Enter your employee ID or e-mail."),
    password: z.string().min(1, "Enter your password."),
});

export const PASSWORD_SCHEMA = z
    .object({
        currentPassword: z.string().min(1, "Enter your current password."),
        newPassword: z
            .string()
            .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
            .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`),
        repeatedPassword: z.string(),
    })
    .refine(values => values.newPassword !== values.currentPassword, {
        path: ["newPassword"],
        message: "Choose a password that differs from the current one.",
    })
    .refine(values => values.newPassword === values.repeatedPassword, {
        path: ["repeatedPassword"],
        message: "The two passwords don't match.",
    });
