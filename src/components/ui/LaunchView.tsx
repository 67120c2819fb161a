import type { AppError } from "@najma/domain"
import type { ReactElement } from "react"
import { ActivityIndicator } from "react-native"
import { theme } from "../../helpers/theme"
import { useSignOut } from "../../hooks/session/useSignOut"
import { useLocale } from "../../hooks/useLocale"
import { Button } from "./Button"
import { ErrorState } from "./ErrorState"
import { Column } from "./Layout"
import { Logo } from "./Logo"

type Props = { error?: AppError; onRetry?: () => void }

/** Shown while an account's profile loads, or fails to. */
export function LaunchView({ error, onRetry }: Props): ReactElement {
	const { t } = useLocale()
	const signOut = useSignOut()

	if (error && onRetry) {
		return (
			<Column fill justify="center">
				<Column>
					<ErrorState error={error} onRetry={onRetry} />
					<Button label={t("common.signOut")} variant="link" onPress={signOut} />
				</Column>
			</Column>
		)
	}
	return (
		<Column
			accessible
			aria-busy
			aria-label={t("common.loading")}
			fill
			align="center"
			justify="center"
			gap="xl"
		>
			<Logo size={116} />
			<ActivityIndicator color={theme.colors.primary} />
		</Column>
	)
}
