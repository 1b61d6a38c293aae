import { z } from "zod";
import { requireText } from "./rules";

const SUCCESSOR_MESSAGE = "Choose who takes over the team.";

/** Only a head or an administrator can keep a team. */
export const needsSuccessor = (role, teamSize) => role === "SE" && teamSize > 0;

export const createUserSchema = teamSize =>
    z
        .object({
            name: requireText("Enter the person's name."),
            employeeCode: requireText("Enter an employee ID."),
            email: z
                .string()
                .trim()
                .regex(/^$|^[^\s@]+@[^\s@]+\.[^\s@]+$/, "Enter an address like name@company.com."),
            role: z.string(),
            supervisorId: z.string().nullable(),
            territoryIds: z.array(z.string()),
            successorId: z.string().nullable(),
        })
        .refine(({ role, successorId }) => !needsSuccessor(role, teamSize) || successorId, {
            path: ["successorId"],
            message: SUCCESSOR_MESSAGE,
        });

export const createDisablingSchema = teamSize =>
    z.object({ successorId: teamSize > 0 ? requireText(SUCCESSOR_MESSAGE) : z.null() });

export const toUserValues = user => ({
    name: user?.name ?? "",
    employeeCode: user?.employeeCode ?? "",
    email: user?.email ?? "",
    role: user?.role ?? "SE",
    supervisorId: user?.supervisorId ?? null,
    territoryIds: user?.territoryIds ?? [],
    successorId: null,
});
