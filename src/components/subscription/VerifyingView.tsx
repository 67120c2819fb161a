import type { ReactElement } from "react"
import { ActivityIndicator, StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import type { BillingOrderStatus } from "../../services/subscription"
import { EmptyState } from "../ui/EmptyState"
import { ListRow } from "../ui/ListRow"
import { RowGroup } from "../ui/RowGroup"
import { Screen } from "../ui/Screen"
import { IconTile } from "../ui/Tile"

const STEPS = ["payment", "verification", "activation"] as const
const MARKER_SIZE = 40

function StepMarker({ stepIndex, currentIndex }: { stepIndex: number; currentIndex: number }): ReactElement {
	if (stepIndex === currentIndex)
		return <ActivityIndicator color={theme.colors.primary} style={styles.spinner} />
	if (stepIndex < currentIndex) return <IconTile name="checkmark" tone="green" size={MARKER_SIZE} />
	return <IconTile name="ellipsis-horizontal" tone="neutral" size={MARKER_SIZE} />
}

export function VerifyingView({ orderStatus }: { orderStatus: BillingOrderStatus }): ReactElement {
	const { t } = useLocale()
	const currentIndex = STEPS.indexOf(orderStatus === "approved" ? "verification" : "payment")

	return (
		<Screen title={t("subscription.title")} offlineMessage={t("subscription.verifying.offline")}>
			<EmptyState
				illustration="crown"
				satellites={["receipt", "shield", "sparkles"]}
				title={t("subscription.verifying.title")}
				message={t("subscription.verifying.message")}
			/>
			<RowGroup>
				{STEPS.map((step, stepIndex) => (
					<ListRow
						key={step}
						title={t(`subscription.verifying.steps.${step}`)}
						titleColor={stepIndex > currentIndex ? "textSecondary" : "text"}
						subtitle={stepIndex < currentIndex ? t("common.done") : ""}
						leading={<StepMarker stepIndex={stepIndex} currentIndex={currentIndex} />}
					/>
				))}
			</RowGroup>
		</Screen>
	)
}

const styles = StyleSheet.create({ spinner: { width: MARKER_SIZE, height: MARKER_SIZE } })
