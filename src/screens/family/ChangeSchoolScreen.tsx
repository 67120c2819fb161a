import { type Child, getFirstName, schoolChoiceSchema } from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { FormProvider } from "react-hook-form"
import { SchoolFields } from "../../components/family/SchoolFields"
import { FormScreen } from "../../components/form/FormScreen"
import { Avatar } from "../../components/ui/Avatar"
import { ListRow } from "../../components/ui/ListRow"
import { Notice } from "../../components/ui/Notice"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { RowGroup } from "../../components/ui/RowGroup"
import { showSuccessToast } from "../../helpers/toasts"
import { useChild } from "../../hooks/family/useChild"
import { useSchool } from "../../hooks/school/useSchool"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useZodForm } from "../../hooks/useZodForm"

function ChangeSchoolForm({ child }: { child: Child }): ReactElement {
	const { t, language } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const hasSchool = child.enrollmentStatus !== "withdrawn"
	const { data: currentSchool } = useSchool(hasSchool ? child.schoolId : null)
	const form = useZodForm({
		schema: schoolChoiceSchema,
		defaultValues: { joinCode: "", grade: "" },
		async onSubmit(choice) {
			await callFunction("changeSchool", { ...choice, childId: child.id })
			showSuccessToast(t("family.changeSchool.sent"))
			navigation.goBack()
		},
	})

	return (
		<FormScreen
			form={form}
			title={t(hasSchool ? "family.changeSchool.title" : "family.enrollment.joinSchool")}
			submitLabel={t("family.changeSchool.submit")}
		>
			<RowGroup>
				<ListRow
					title={child.name}
					subtitle={currentSchool?.name[language]}
					leading={<Avatar person={child} size={48} />}
				/>
			</RowGroup>
			{hasSchool && (
				<Notice
					tone="orange"
					icon="warning"
					message={t("family.changeSchool.notice", { name: getFirstName(child.name) })}
				/>
			)}
			<FormProvider {...form}>
				<SchoolFields />
			</FormProvider>
		</FormScreen>
	)
}

export function ChangeSchoolScreen({ route }: StaticScreenProps<{ childId: string }>): ReactElement {
	const { t } = useLocale()
	const result = useChild(route.params.childId)
	return (
		<QueryScreen title={t("family.changeSchool.title")} result={result}>
			{(child) => <ChangeSchoolForm child={child} />}
		</QueryScreen>
	)
}
