import type { ReactElement, ReactNode } from "react"
import { ActivityIndicator, StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import type { TopUpState } from "../../hooks/wallet/useTopUp"
import { AppText } from "../ui/AppText"
import { Row } from "../ui/Layout"
import { Notice } from "../ui/Notice"

type Props = {
	state: TopUpState
	/** The button that starts a payment. It is hidden while an earlier payment may still succeed. */
	children: ReactNode
}

export function TopUpProgress({ state, children }: Props): ReactElement {
	const { t } = useLocale()

	if (state === "delayed") return <Notice icon="time" message={t("wallet.topUp.states.delayed")} />
	if (state === "checkout" || state === "verifying") {
		return (
			<Row accessible aria-live="polite" justify="center" style={styles.progress}>
				<ActivityIndicator color={theme.tones.blue.text} />
				<AppText bold color="blue">
					{t(`wallet.topUp.states.${state}`)}
				</AppText>
			</Row>
		)
	}
	return (
		<>
			{(state === "refused" || state === "interrupted") && (
				<Notice tone="red" icon="alert-circle" message={t(`wallet.topUp.states.${state}`)} />
			)}
			{state === "cancelled" && <Notice message={t("wallet.topUp.states.cancelled")} />}
			{children}
		</>
	)
}

const styles = StyleSheet.create({
	progress: {
		minHeight: theme.size.button,
		paddingHorizontal: theme.spacing.lg,
		borderRadius: theme.radius.button,
		backgroundColor: theme.tones.blue.fill,
	},
})
