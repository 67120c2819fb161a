import {
	buildDeepLink,
	buildDefaultSubjects,
	buildDefaultTerms,
	DEFAULT_DISMISSAL_TIME,
	DEFAULT_GRADES,
	getCountryDefaults,
	guessCountry,
	schoolFormSchema,
} from "@najma/domain"
import { getCalendars } from "expo-localization"
import { type ReactElement, useState } from "react"
import { FormHeading } from "../../components/auth/FormHeading"
import { DiscardGuard } from "../../components/form/DiscardGuard"
import { CountryFields } from "../../components/school/fields/CountryFields"
import { GradesField } from "../../components/school/fields/GradesField"
import { HoursFields } from "../../components/school/fields/HoursFields"
import { LocationFields } from "../../components/school/fields/LocationFields"
import { NameFields } from "../../components/school/fields/NameFields"
import type { SchoolFormInput } from "../../components/school/fields/schoolForm"
import { SubjectsField } from "../../components/school/fields/SubjectsField"
import { TermsField } from "../../components/school/fields/TermsField"
import { Button } from "../../components/ui/Button"
import { Row } from "../../components/ui/Layout"
import { ErrorNotice } from "../../components/ui/Notice"
import { ProgressBar } from "../../components/ui/ProgressBar"
import { Screen } from "../../components/ui/Screen"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { useRequestId } from "../../hooks/useRequestId"
import { useZodForm } from "../../hooks/useZodForm"
import { openDeepLink } from "../../stores/deepLink"

const STEPS = [
	{ name: "details", fields: ["name", "country", "currency", "timeZone", "weekendDays", "dismissalTime"] },
	{ name: "location", fields: ["location"] },
	{ name: "year", fields: ["grades", "subjects", "terms"] },
] as const

function buildDefaultValues(today: string): SchoolFormInput {
	const country = guessCountry(getCalendars()[0]?.timeZone ?? null)
	return {
		...getCountryDefaults(country),
		country,
		name: { en: "", ar: "" },
		dismissalTime: DEFAULT_DISMISSAL_TIME,
		location: { latitude: "", longitude: "" },
		grades: DEFAULT_GRADES,
		subjects: buildDefaultSubjects(),
		terms: buildDefaultTerms(today),
	}
}

export function RegisterSchoolScreen(): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const { requestId } = useRequestId()
	const { today } = useDateFormat()
	const [stepIndex, setStepIndex] = useState(0)
	const step = STEPS[stepIndex] ?? STEPS[0]
	const stepLabel = t("school.register.step", { position: stepIndex + 1, total: STEPS.length })
	const form = useZodForm({
		schema: schoolFormSchema,
		defaultValues: buildDefaultValues(today),
		async onSubmit(values) {
			await callFunction("registerSchool", { ...values, requestId })
			// Registering replaces the navigator, so only a link can reach the administrator's screens.
			showSuccessToast(t("school.register.done"), {
				label: t("school.joinCode.title"),
				onPress: () => openDeepLink(buildDeepLink("school/settings", {})),
			})
		},
	})

	async function openNextStep(): Promise<void> {
		// Unlike `trigger`, a submission makes each error clear as soon as its field is corrected.
		await form.handleSubmit(() => undefined)()
		if (step.fields.some((field) => form.getFieldState(field).invalid)) return
		form.clearErrors()
		setStepIndex(stepIndex + 1)
	}

	const footer = (
		<>
			<ErrorNotice error={form.submitError} />
			<Row gap="sm">
				{stepIndex > 0 && (
					<Button
						label={t("school.register.previous")}
						variant="surface"
						onPress={() => setStepIndex(stepIndex - 1)}
					/>
				)}
				{stepIndex < STEPS.length - 1 ? (
					<Button label={t("common.next")} fill onPress={openNextStep} />
				) : (
					<Button label={t("school.register.submit")} fill requiresNetwork onPress={form.submitForm} />
				)}
			</Row>
		</>
	)
	return (
		<Screen key={step.name} title={stepLabel} footer={footer}>
			<ProgressBar value={stepIndex + 1} max={STEPS.length} color="accent" accessibilityLabel={stepLabel} />
			<FormHeading
				title={t(`school.register.${step.name}Title`)}
				message={t(`school.register.${step.name}Message`)}
			/>
			{step.name === "details" && (
				<>
					<NameFields control={form.control} />
					<CountryFields form={form} />
					<HoursFields form={form} />
				</>
			)}
			{step.name === "location" && <LocationFields form={form} />}
			{step.name === "year" && (
				<>
					<GradesField form={form} label={t("school.settings.grades")} />
					<SubjectsField form={form} label={t("school.settings.subjects")} />
					<TermsField form={form} label={t("school.settings.terms")} />
				</>
			)}
			<DiscardGuard hasUnsavedChanges={form.formState.isDirty && !form.isSubmitting} />
		</Screen>
	)
}
