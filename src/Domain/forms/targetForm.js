import { z } from "zod";
import { parseMoney, toDecimalString } from "../money";

// The form's values are `{[userId]: {valueTarget, visitTarget}}`. An empty text means no target.

const VALUE_PATTERN = /^(\d{1,12}(\.\d{1,2})?)?$/;

export const TARGETS_SCHEMA = z.record(
    z.string(),
    z.object({
        valueTarget: z.string().trim().regex(VALUE_PATTERN, "Enter an amount like 300000."),
        visitTarget: z
            .string()
            .trim()
            .regex(/^\d{0,5}$/, "Enter a whole number."),
    }),
);

/** Returns the minor units in the text of a value field; 0 when it is empty or invalid. */
export const parseValueTarget = (text = "") =>
    VALUE_PATTERN.test(text.trim()) ? parseMoney(text.trim()) : 0;

/** Converts a target of the API, or null, to the texts of its two fields. */
export const toFieldValues = target => ({
    valueTarget: parseValueTarget(target?.valueTarget)
        ? target.valueTarget.replace(/\.00$/, "")
        : "",
    visitTarget: target?.visitTarget ? String(target.visitTarget) : "",
});

export const toFormValues = members =>
    Object.fromEntries(members.map(({ userId, target }) => [userId, toFieldValues(target)]));

const toTargetFigures = ({ valueTarget, visitTarget }) => ({
    valueTarget: toDecimalString(parseValueTarget(valueTarget)),
    visitTarget: Number(visitTarget),
});

/** Returns the API requests for the `members` whose `formValues` differ from their target. */
export const findChangedTargets = ({ members, month, formValues }) =>
    members.flatMap(({ userId, target }) => {
        const stored = toTargetFigures(toFieldValues(target));
        const entered = toTargetFigures(formValues[userId]);
        const isChanged =
            entered.valueTarget !== stored.valueTarget ||
            entered.visitTarget !== stored.visitTarget;
        return isChanged ? [{ userId, month, ...entered }] : [];
    });
