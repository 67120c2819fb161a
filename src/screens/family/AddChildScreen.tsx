import { childDetailsSchema, getFirstName, joinCodeSchema, schoolChoiceSchema } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { FormProvider } from "react-hook-form"
import { ChildFields } from "../../components/family/ChildFields"
import { SchoolFields } from "../../components/family/SchoolFields"
import { FormScreen } from "../../components/form/FormScreen"
import { showSuccessToast } from "../../helpers/toasts"
import { useChildren } from "../../hooks/family/useChildren"
import { photoUriSchema, usePhotoUpload } from "../../hooks/family/usePhotoUpload"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useRequestId } from "../../hooks/useRequestId"
import { useStoredValue } from "../../hooks/useStoredValue"
import { useZodForm } from "../../hooks/useZodForm"
import type { StoredValue } from "../../services/accountStorage"
import { selectChild } from "../../stores/session"

const formSchema = childDetailsSchema.extend({ ...schoolChoiceSchema.shape, photoUri: photoUriSchema })

const LAST_JOIN_CODE: StoredValue<string> = { name: "lastJoinCode", version: 1, schema: joinCodeSchema }

type FormProps = { initialJoinCode: string; saveJoinCode: (joinCode: string) => Promise<void> }

function AddChildForm({ initialJoinCode, saveJoinCode }: FormProps): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const uploadPhoto = usePhotoUpload("childPhoto", null)
	const { requestId } = useRequestId()
	const isFirstChild = useChildren().data?.length === 0
	const form = useZodForm({
		schema: formSchema,
		defaultValues: {
			photoUri: null,
			name: "",
			birthDate: "",
			joinCode: initialJoinCode,
			grade: "",
			allergens: [],
		},
		fieldsByErrorCode: { "birth-date-implausible": "birthDate" },
		async onSubmit({ photoUri, ...details }) {
			const photoUrl = await uploadPhoto(photoUri)
			const { childId } = await callFunction("addChild", { ...details, photoUrl, requestId })
			await saveJoinCode(details.joinCode)
			selectChild(childId)
			showSuccessToast(t("family.addChild.added", { name: getFirstName(details.name) }), {
				label: t("family.addChild.openLoginCode"),
				onPress: () => navigation.navigate("ChildDetail", { childId }),
			})
			navigation.goBack()
		},
	})

	return (
		<FormScreen
			form={form}
			title={t(isFirstChild ? "family.noChildren.title" : "family.addChild.title")}
			submitLabel={t("family.addChild.submit")}
		>
			<FormProvider {...form}>
				<ChildFields schoolFields={<SchoolFields />} />
			</FormProvider>
		</FormScreen>
	)
}

/** Starts with the previous child's join code, since siblings usually share a school. */
export function AddChildScreen(): ReactElement | null {
	const [lastJoinCode, saveJoinCode] = useStoredValue(LAST_JOIN_CODE)

	if (lastJoinCode === undefined) return null
	return <AddChildForm initialJoinCode={lastJoinCode ?? ""} saveJoinCode={saveJoinCode} />
}
