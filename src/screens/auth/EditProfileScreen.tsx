import { contactDetailsSchema } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { FormProvider } from "react-hook-form"
import { ContactFields } from "../../components/auth/ContactFields"
import { PhotoField } from "../../components/family/PhotoField"
import { Field } from "../../components/form/Field"
import { FormScreen } from "../../components/form/FormScreen"
import { AppText } from "../../components/ui/AppText"
import { showSuccessToast } from "../../helpers/toasts"
import { photoUriSchema, usePhotoUpload } from "../../hooks/family/usePhotoUpload"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { useZodForm } from "../../hooks/useZodForm"

const formSchema = contactDetailsSchema.extend({ photoUri: photoUriSchema })

export function EditProfileScreen(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const user = useCurrentUser()
	const callFunction = useCallFunction()
	const uploadPhoto = usePhotoUpload("profilePhoto", user.photoUrl)
	const form = useZodForm({
		schema: formSchema,
		defaultValues: { name: user.name, phone: user.phone ?? "", photoUri: user.photoUrl },
		syncsDefaultValues: true,
		async onSubmit({ photoUri, ...details }) {
			await callFunction("updateProfile", { ...details, photoUrl: await uploadPhoto(photoUri) })
			showSuccessToast(t("auth.profile.saved"))
			navigation.goBack()
		},
	})

	return (
		<FormScreen form={form} title={t("auth.profile.title")} submitLabel={t("common.save")}>
			<PhotoField control={form.control} name="photoUri" />
			<FormProvider {...form}>
				<ContactFields />
			</FormProvider>
			<Field label={t("auth.fields.email")}>
				<AppText color="textSecondary">{user.email}</AppText>
			</Field>
		</FormScreen>
	)
}
