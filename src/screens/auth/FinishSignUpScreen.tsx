import { type AppError, type SignUpDraft, signUpDraftSchema, signUpRoleSchema } from "@najma/domain"
import { type ReactElement, useEffect, useEffectEvent, useState } from "react"
import { FormProvider } from "react-hook-form"
import { ContactFields } from "../../components/auth/ContactFields"
import { FormHeading } from "../../components/auth/FormHeading"
import { LanguageButton } from "../../components/auth/LanguageButton"
import { ChipField } from "../../components/form/ChipField"
import { FormScreen } from "../../components/form/FormScreen"
import { Button } from "../../components/ui/Button"
import { LaunchView } from "../../components/ui/LaunchView"
import { Logo } from "../../components/ui/Logo"
import { useSignOut } from "../../hooks/session/useSignOut"
import { useLanguage, useLocale } from "../../hooks/useLocale"
import { useServices } from "../../hooks/useServices"
import { useZodForm } from "../../hooks/useZodForm"
import { callFunction } from "../../services/backend"
import { endAccountTransition, useAccountTransitionStore } from "../../stores/accountTransition"

type SubmitProps = { onSubmit: (draft: SignUpDraft) => Promise<void> }

function DraftSubmission({ draft, onSubmit }: SubmitProps & { draft: SignUpDraft }): ReactElement {
	const [error, setError] = useState<AppError>()

	function submitDraft(): void {
		onSubmit(draft).catch(setError)
	}

	function retrySubmission(): void {
		setError(undefined)
		submitDraft()
	}

	const submitOnMount = useEffectEvent(submitDraft)
	useEffect(() => submitOnMount(), [])

	return <LaunchView error={error} onRetry={retrySubmission} />
}

function ProfileForm({ onSubmit }: SubmitProps): ReactElement {
	const { t } = useLocale()
	const signOut = useSignOut()
	const form = useZodForm({
		schema: signUpDraftSchema,
		defaultValues: { role: "parent", name: "", phone: "" },
		onSubmit,
	})

	return (
		<FormScreen
			form={form}
			submitLabel={t("auth.finishSignUp.submit")}
			confirmsDiscard={false}
			headerActions={<LanguageButton />}
		>
			<Logo size={72} />
			<FormHeading title={t("auth.finishSignUp.title")} message={t("auth.finishSignUp.message")} />
			<ChipField
				control={form.control}
				name="role"
				label={t("auth.finishSignUp.role")}
				options={signUpRoleSchema.options.map((role) => ({
					value: role,
					label: t(`auth.finishSignUp.${role}`),
				}))}
			/>
			<FormProvider {...form}>
				<ContactFields />
			</FormProvider>
			<Button label={t("common.signOut")} variant="link" size="small" onPress={signOut} />
		</FormScreen>
	)
}

/** For an Auth user with no profile. It asks for the details again only when the sign-up's draft is gone. */
export function FinishSignUpScreen(): ReactElement {
	const language = useLanguage()
	const { backend } = useServices()
	const { signUpDraft, isDeleting } = useAccountTransitionStore()
	useEffect(() => endAccountTransition, [])

	// Sent even while offline, because the error state offers Retry for "network" and not for "offline".
	function createProfile(draft: SignUpDraft): Promise<void> {
		return callFunction(backend, "createProfile", { ...draft, locale: language })
	}

	if (isDeleting) return <LaunchView />
	if (signUpDraft) return <DraftSubmission draft={signUpDraft} onSubmit={createProfile} />
	return <ProfileForm onSubmit={createProfile} />
}
