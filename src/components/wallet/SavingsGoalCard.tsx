import { type Child, convertMoney, formatAmount, isSavingsGoalFunded, type SavingsGoal } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { useDisplayCurrency, useMoneyFormat } from "../../hooks/wallet/useMoneyFormat"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { ListRow } from "../ui/ListRow"
import { ProgressBar } from "../ui/ProgressBar"
import { Sheet } from "../ui/Sheet"
import { IllustrationTile } from "../ui/Tile"
import { CloseSavingsGoalSheet } from "./CloseSavingsGoalSheet"
import { SavingsSheet } from "./SavingsSheet"

type Props = { child: Child; goal: SavingsGoal; canManage: boolean }

export function SavingsGoalCard({ child, goal, canManage }: Props): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const formatDisplayMoney = useMoneyFormat()
	const displayCurrency = useDisplayCurrency(child.currency)
	const [openSheet, setOpenSheet] = useState<"menu" | "move" | "close" | null>(null)
	const isFunded = isSavingsGoalFunded(goal, child)
	const progressText = t(isFunded ? "wallet.savings.reached" : "wallet.savings.progress", {
		saved: formatDisplayMoney(child.savingsMinor, child.currency),
		target: formatAmount(convertMoney(goal.targetMinor, child.currency, displayCurrency), displayCurrency),
	})

	function closeSheet(): void {
		setOpenSheet(null)
	}

	function editGoal(): void {
		closeSheet()
		navigation.navigate("SavingsGoal")
	}

	const mainButton = isFunded ? (
		<Button
			requiresNetwork
			size="small"
			variant="success"
			label={t("wallet.savings.collect")}
			onPress={() => setOpenSheet("close")}
		/>
	) : (
		<Button
			requiresNetwork
			size="small"
			variant="secondary"
			label={t("wallet.savings.deposit.action")}
			onPress={() => setOpenSheet("move")}
		/>
	)
	return (
		<Card style={styles.card}>
			<ListRow
				title={goal.title}
				subtitle={progressText}
				leading={<IllustrationTile name={goal.illustration} />}
				action={canManage && mainButton}
				onPress={canManage ? () => setOpenSheet("menu") : undefined}
			/>
			<ProgressBar
				value={child.savingsMinor}
				max={goal.targetMinor}
				color="moneyProgress"
				accessibilityLabel={goal.title}
			/>
			<Sheet
				isVisible={openSheet === "menu"}
				onClose={closeSheet}
				illustration={goal.illustration}
				title={goal.title}
				message={progressText}
			>
				<Button
					variant="secondary"
					icon="create-outline"
					label={t("wallet.savings.edit")}
					onPress={editGoal}
				/>
				<Button
					variant="dangerLink"
					label={t("wallet.savings.close")}
					onPress={() => setOpenSheet("close")}
				/>
			</Sheet>
			{openSheet === "move" && <SavingsSheet child={child} goal={goal} onClose={closeSheet} />}
			<CloseSavingsGoalSheet
				child={child}
				goal={goal}
				isVisible={openSheet === "close"}
				onClose={closeSheet}
			/>
		</Card>
	)
}

const styles = StyleSheet.create({ card: { gap: theme.spacing.xs, paddingTop: theme.spacing.xs } })
