import { type School, schoolFormSchema } from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { FormScreen } from "../../components/form/FormScreen"
import { GradesField } from "../../components/school/fields/GradesField"
import { HoursFields } from "../../components/school/fields/HoursFields"
import { LocationFields } from "../../components/school/fields/LocationFields"
import { NameFields } from "../../components/school/fields/NameFields"
import { SubjectsField } from "../../components/school/fields/SubjectsField"
import { TermsField } from "../../components/school/fields/TermsField"
import { Notice } from "../../components/ui/Notice"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { showSuccessToast } from "../../helpers/toasts"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useZodForm } from "../../hooks/useZodForm"

export type SchoolSection = "details" | "location" | "grades" | "subjects" | "terms"

function SchoolSectionForm({ school, section }: { school: School; section: SchoolSection }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const { latitude, longitude } = school.location
	const form = useZodForm({
		schema: schoolFormSchema,
		defaultValues: { ...school, location: { latitude: String(latitude), longitude: String(longitude) } },
		syncsDefaultValues: true,
		async onSubmit(values) {
			const { name, timeZone, weekendDays, dismissalTime } = values
			const changes =
				section === "details"
					? { name, timeZone, weekendDays, dismissalTime }
					: { [section]: values[section] }
			await callFunction("updateSchool", changes)
			showSuccessToast(t("school.settings.saved"))
			navigation.goBack()
		},
	})

	return (
		<FormScreen form={form} title={t(`school.settings.${section}`)} submitLabel={t("common.save")}>
			{section === "details" && (
				<>
					<NameFields control={form.control} />
					<HoursFields form={form} />
				</>
			)}
			{section === "location" && <LocationFields form={form} />}
			{section !== "details" && section !== "location" && (
				<Notice message={t(`school.settings.hints.${section}`)} />
			)}
			{section === "grades" && <GradesField form={form} />}
			{section === "subjects" && <SubjectsField form={form} />}
			{section === "terms" && <TermsField form={form} />}
		</FormScreen>
	)
}

export function EditSchoolScreen({ route }: StaticScreenProps<{ section: SchoolSection }>): ReactElement {
	const { t } = useLocale()
	const { section } = route.params
	return (
		<QueryScreen title={t(`school.settings.${section}`)} result={useStaffSchool()}>
			{(school) => <SchoolSectionForm school={school} section={section} />}
		</QueryScreen>
	)
}
