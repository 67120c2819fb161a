import { type Allowance, type Child, formatWeekday, getFirstName } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { memo, type ReactElement } from "react"
import { useAllowance } from "../../hooks/subscription/useAllowance"
import { useLocale } from "../../hooks/useLocale"
import { useMoneyFormat } from "../../hooks/wallet/useMoneyFormat"
import { selectChild } from "../../stores/session"
import { Avatar } from "../ui/Avatar"
import { ListRow } from "../ui/ListRow"
import { Pill } from "../ui/Pill"
import { IllustrationTile } from "../ui/Tile"

type Props = {
	child: Child
	/** Titles the row with the child's name and photo, for a list of children. */
	showsChild?: boolean
}
type ContentProps = Props & {
	/** Undefined until it has loaded. */
	allowance?: Allowance | null
	hasPlus?: boolean
	hasError: boolean
}

const AllowanceRowContent = memo(function AllowanceRowContent({
	child,
	showsChild,
	allowance,
	hasPlus,
	hasError,
}: ContentProps): ReactElement {
	const { t, language } = useLocale()
	const navigation = useNavigation()
	const formatDisplayMoney = useMoneyFormat()

	function describeAllowance(): string {
		if (hasError) return t("common.state.errorTitle")
		if (allowance === undefined) return ""
		if (allowance === null) return t("subscription.allowance.none")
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
		if (allowance === undefined) return null
		if (!hasPlus) {
			return (
				<Pill
					tone="gold"
					illustration="crown"
					label={t(allowance ? "subscription.allowance.paused" : "subscription.badge")}
				/>
			)
		}
		return allowance?.nextReminderAt ? (
			<Pill tone="orange" icon="time" label={t("subscription.allowance.unfunded")} />
		) : null
	}

	function openAllowance(): void {
		selectChild(child.id)
		navigation.navigate("Allowance")
	}

	return (
		<ListRow
			title={showsChild ? getFirstName(child.name) : t("subscription.allowance.title")}
			subtitle={describeAllowance()}
			leading={showsChild ? <Avatar person={child} size={48} /> : <IllustrationTile name="spiralCalendar" />}
			trailing={renderStatus()}
			onPress={openAllowance}
		/>
	)
})

/** Summarises a child's allowance for the owner, and opens its form. */
export function AllowanceRow(props: Props): ReactElement {
	const { data, error } = useAllowance(props.child)
	return <AllowanceRowContent {...props} {...data} hasError={error !== undefined} />
}
