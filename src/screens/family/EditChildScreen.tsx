import { type Child, childDetailsSchema, gradeChoiceSchema } from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { FormProvider } from "react-hook-form"
import { ChildFields } from "../../components/family/ChildFields"
import { DeclineNotice } from "../../components/family/DeclineNotice"
import { GradeField } from "../../components/family/GradeField"
import { FormScreen } from "../../components/form/FormScreen"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { QueryView } from "../../components/ui/QueryView"
import { showSuccessToast } from "../../helpers/toasts"
import { useChild } from "../../hooks/family/useChild"
import { photoUriSchema, usePhotoUpload } from "../../hooks/family/usePhotoUpload"
import { useSchool } from "../../hooks/school/useSchool"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useZodForm } from "../../hooks/useZodForm"

const formSchema = childDetailsSchema.extend({ grade: gradeChoiceSchema, photoUri: photoUriSchema })

/** For a declined child, saving also sends the enrollment request again. */
function EditChildForm({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const uploadPhoto = usePhotoUpload("childPhoto", child.photoUrl)
	const isDeclined = child.enrollmentStatus === "declined"
	const schoolResult = useSchool(isDeclined ? child.schoolId : null)
	const form = useZodForm({
		schema: formSchema,
		defaultValues: {
			photoUri: child.photoUrl,
			name: child.name,
			birthDate: child.birthDate,
			grade: child.grade,
			allergens: child.allergens,
		},
		syncsDefaultValues: true,
		fieldsByErrorCode: { "birth-date-implausible": "birthDate" },
		async onSubmit({ photoUri, grade, ...details }) {
			await callFunction("updateChild", {
				...details,
				childId: child.id,
				photoUrl: await uploadPhoto(photoUri),
			})
			if (isDeclined) await callFunction("resendEnrollment", { childId: child.id, grade })
			showSuccessToast(t(isDeclined ? "family.changeSchool.sent" : "family.editChild.saved"))
			navigation.goBack()
		},
	})

	return (
		<FormScreen
			form={form}
			title={t(isDeclined ? "family.editChild.correctTitle" : "family.editChild.title")}
			submitLabel={t(isDeclined ? "family.editChild.resend" : "common.save")}
		>
			{isDeclined && <DeclineNotice child={child} />}
			<FormProvider {...form}>
				<ChildFields
					schoolFields={
						isDeclined && (
							<QueryView isCompact result={schoolResult}>
								{(school) => <GradeField school={school} />}
							</QueryView>
						)
					}
				/>
			</FormProvider>
		</FormScreen>
	)
}

export function EditChildScreen({ route }: StaticScreenProps<{ childId: string }>): ReactElement {
	const { t } = useLocale()
	const result = useChild(route.params.childId)
	return (
		<QueryScreen title={t("family.editChild.title")} result={result}>
			{(child) => <EditChildForm child={child} />}
		</QueryScreen>
	)
}
