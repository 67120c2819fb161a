import { type Child, getFirstName, getSpentMinor } from "@najma/domain"
import type { ReactElement } from "react"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"
import { useMoneyFormat } from "../../hooks/wallet/useMoneyFormat"
import { AppText } from "../ui/AppText"
import { Avatar } from "../ui/Avatar"
import { Card } from "../ui/Card"
import { Column, Row } from "../ui/Layout"
import { ProgressBar } from "../ui/ProgressBar"

type Props = { child: Child; onEditLimit?: () => void }

/** The child's photo and balance, with today's spending against the daily limit. */
export function SpendingCard({ child, onEditLimit }: Props): ReactElement {
	const { t } = useLocale()
	const isChild = useCurrentUser().role === "child"
	const formatDisplayMoney = useMoneyFormat()
	const { currency, dailyLimitMinor } = child
	const spentMinor = getSpentMinor(child, useToday(child.timeZone))
	const spendingText = t(
		dailyLimitMinor === 0 ? "purchases.spending.alwaysAsk" : "purchases.spending.today",
		{
			spent: formatDisplayMoney(spentMinor, currency),
			limit: formatDisplayMoney(dailyLimitMinor, currency),
		},
	)

	return (
		<Card onPress={onEditLimit}>
			<Row>
				<Avatar person={child} size={52} />
				<Column fill>
					<AppText size="small" color="textSecondary" numberOfLines={1}>
						{t(isChild ? "purchases.spending.ownBalance" : "purchases.spending.balance", {
							name: getFirstName(child.name),
						})}
					</AppText>
					<AppText bold size="title">
						{formatDisplayMoney(child.walletMinor, currency)}
					</AppText>
				</Column>
			</Row>
			<Column gap="xs">
				{dailyLimitMinor > 0 && (
					<ProgressBar
						value={spentMinor}
						max={dailyLimitMinor}
						color={spentMinor < dailyLimitMinor ? "moneyProgress" : "warningBorder"}
						accessibilityLabel={t("purchases.spending.progress")}
					/>
				)}
				<Row>
					<Column fill>
						<AppText size="small" color="textSecondary">
							{spendingText}
						</AppText>
					</Column>
					{onEditLimit && (
						<AppText bold size="small" color="pink">
							{t("purchases.spending.editLimit")}
						</AppText>
					)}
				</Row>
			</Column>
		</Card>
	)
}
