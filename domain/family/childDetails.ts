import * as z from "zod"
import { AppError } from "../common/appError"
import { getAge } from "../common/dates"
import { localDateSchema, nameSchema } from "../common/fields"
import { allergenListSchema } from "./child"

const MAX_CHILD_AGE = 25

/** What the owner enters about a child, besides the photo and the school. */
export const childDetailsSchema = z.object({
	name: nameSchema,
	birthDate: localDateSchema,
	allergens: allergenListSchema,
})

export function requirePlausibleBirthDate(birthDate: string, today: string): void {
	if (birthDate >= today || getAge(birthDate, today) > MAX_CHILD_AGE) {
		throw new AppError(
			"birth-date-implausible",
			`birthDate must be within ${MAX_CHILD_AGE} years before ${today}`,
		)
	}
}
