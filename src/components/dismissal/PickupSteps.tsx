import { isPickupStatusAfter, PICKUP_STEPS, type PickupStatus } from "@najma/domain"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Column, Row } from "../ui/Layout"

export function PickupSteps({ status }: { status: PickupStatus }): ReactElement {
	const { t } = useLocale()
	const label = t("dismissal.active.progress", { status: t(`dismissal.status.${status}`) })
	return (
		<Row accessible role="progressbar" aria-label={label} gap="xs" align="flex-start">
			{PICKUP_STEPS.map((step) => {
				const isReached = !isPickupStatusAfter(step, status)
				return (
					<Column key={step} fill gap="xs">
						<View style={[styles.bar, isReached && styles.reachedBar]} />
						<AppText size="caption" color={isReached ? "text" : "textSecondary"}>
							{t(`dismissal.status.${step}`)}
						</AppText>
					</Column>
				)
			})}
		</Row>
	)
}

const styles = StyleSheet.create({
	bar: { height: 7, borderRadius: theme.radius.pill, backgroundColor: theme.colors.divider },
	reachedBar: { backgroundColor: theme.colors.moneyProgress },
})
