import { hasErrorCode, LOGIN_CODE_LENGTH } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { FormHeading } from "../../components/auth/FormHeading"
import { LanguageButton } from "../../components/auth/LanguageButton"
import { LoginCodeInput } from "../../components/auth/LoginCodeInput"
import { Button } from "../../components/ui/Button"
import { EmptyState } from "../../components/ui/EmptyState"
import { Column } from "../../components/ui/Layout"
import { Logo } from "../../components/ui/Logo"
import { ErrorNotice } from "../../components/ui/Notice"
import { OrbitIllustration } from "../../components/ui/OrbitIllustration"
import { Screen } from "../../components/ui/Screen"
import { useChildSignIn } from "../../hooks/auth/useChildSignIn"
import { useLocale } from "../../hooks/useLocale"

export function ChildSignInScreen(): ReactElement {
	const { t } = useLocale()
	const { submitCode, isSubmitting, isAwaitingOwner, error } = useChildSignIn()
	const [code, setCode] = useState("")
	const isComplete = code.length === LOGIN_CODE_LENGTH

	function changeCode(nextCode: string): void {
		setCode(nextCode)
		if (nextCode !== code && nextCode.length === LOGIN_CODE_LENGTH) void submitCode(nextCode)
	}

	if (isAwaitingOwner) {
		return (
			<Screen>
				<EmptyState
					illustration="hourglassNotDone"
					satellites={["mobilePhone", "shield"]}
					title={t("auth.childSignIn.waitingTitle")}
					message={t("auth.childSignIn.waitingMessage")}
				/>
			</Screen>
		)
	}

	const footer = (
		<>
			{isComplete && <ErrorNotice error={error} />}
			<Button
				label={t("auth.childSignIn.submit")}
				requiresNetwork
				disabled={!isComplete}
				isLoading={isSubmitting}
				onPress={() => submitCode(code)}
			/>
		</>
	)
	return (
		<Screen
			headerActions={<LanguageButton />}
			footer={footer}
			offlineMessage={t("common.offline.needsConnection")}
		>
			<Column align="center">
				<OrbitIllustration size={160} satellites={["star", "wrappedGift", "rocket"]}>
					<Logo size={58} />
				</OrbitIllustration>
			</Column>
			<FormHeading
				title={t("auth.childSignIn.title")}
				message={t("auth.childSignIn.message")}
				align="center"
			/>
			<LoginCodeInput
				code={code}
				hasError={isComplete && hasErrorCode(error, "wrong-login-code")}
				onChange={changeCode}
			/>
		</Screen>
	)
}
