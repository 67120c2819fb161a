import { type Allowance, type Child, formatWeekday } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement, ReactNode } from "react"
import { useAllowance } from "../../hooks/subscription/useAllowance"
import { useLocale } from "../../hooks/useLocale"
import { useMoneyFormat } from "../../hooks/wallet/useMoneyFormat"
import { selectChild } from "../../stores/session"
import { ListRow } from "../ui/ListRow"
import { Pill } from "../ui/Pill"

type Props = { child: Child; title: string; leading: ReactNode }

/** Summarises a child's allowance for the owner, and opens its form. */
export function AllowanceRow({ child, title, leading }: Props): ReactElement {
	const { t, language } = useLocale()
	const navigation = useNavigation()
	const formatDisplayMoney = useMoneyFormat()
	const { data, error } = useAllowance(child)

	function describeAllowance(allowance: Allowance | null): string {
		if (!allowance) return t("subscription.allowance.none")
		const { schedule, amountMinor } = allowance
		const amount = formatDisplayMoney(amountMinor, child.currency)
		return schedule.frequency === "weekly"
			? t("subscription.allowance.summary.weekly", {
					amount,
					day: formatWeekday(schedule.weekday, language, "weekday"),
				})
			: t("subscription.allowance.summary.monthly", { amount, day: schedule.monthDay })
	}

	function renderStatus(): ReactElement | null {
		if (!data) return null
		if (!data.hasPlus) {
			return (
				<Pill
					tone="gold"
					illustration="crown"
					label={t(data.allowance ? "subscription.allowance.paused" : "subscription.badge")}
				/>
			)
		}
		return data.allowance?.nextReminderAt ? (
			<Pill tone="orange" icon="time" label={t("subscription.allowance.unfunded")} />
		) : null
	}

	function openAllowance(): void {
		selectChild(child.id)
		navigation.navigate("Allowance")
	}

	return (
		<ListRow
			title={title}
			subtitle={error ? t("common.state.errorTitle") : data && describeAllowance(data.allowance)}
			leading={leading}
			trailing={renderStatus()}
			onPress={openAllowance}
		/>
	)
}
