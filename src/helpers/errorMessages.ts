import {
	AppError,
	currencyCodeSchema,
	formatMoney,
	getTranslate,
	type Language,
	translator,
} from "@najma/domain"

/** Translates a validation message: "translationKey" or "translationKey:limit". */
export function translateValidationMessage(message: string, language: Language): string {
	const [key = "", limit] = message.split(":")
	const defaultValue = getTranslate(language)("common.validation.invalid")
	return translator.t(key, { lng: language, limit, defaultValue })
}

/** Returns what the user reads for any thrown value. */
export function getErrorMessage(error: unknown, language: Language): string {
	const t = getTranslate(language)
	if (!(error instanceof AppError)) return t("errors.unexpected")

	const currency = currencyCodeSchema.safeParse(error.details.currency).data
	const parameters = { ...error.details }
	for (const [name, value] of Object.entries(error.details)) {
		if (currency && name.endsWith("Minor")) parameters[name] = formatMoney(Number(value), currency, language)
		if (name === "validationMessage") parameters[name] = translateValidationMessage(String(value), language)
	}
	return t(`errors.${error.code}`, { replace: parameters })
}
