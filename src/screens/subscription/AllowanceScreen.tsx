import { type Child, getFirstName } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { SelectedChildGate } from "../../components/family/SelectedChildGate"
import { AllowanceForm } from "../../components/subscription/AllowanceForm"
import { DeleteButton } from "../../components/ui/DeleteButton"
import { EmptyState } from "../../components/ui/EmptyState"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { Screen } from "../../components/ui/Screen"
import { useAllowance } from "../../hooks/subscription/useAllowance"
import { useAllowanceDeletion } from "../../hooks/subscription/useAllowanceDeletion"
import { useLocale } from "../../hooks/useLocale"

function PlusRequiredView({ child, isPaused }: { child: Child; isPaused: boolean }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const deletion = useAllowanceDeletion(child)
	const variant = isPaused ? "paused" : "offer"
	return (
		<Screen
			title={t("subscription.allowance.title")}
			headerActions={isPaused && <DeleteButton {...deletion} />}
		>
			<EmptyState
				illustration="coin"
				satellites={["crown", "spiralCalendar", "purse"]}
				title={t(`subscription.allowance.${variant}Title`, { name: getFirstName(child.name) })}
				message={t(`subscription.allowance.${variant}Message`)}
				action={{
					label: t(isPaused ? "subscription.renew" : "subscription.seePlans"),
					onPress: () => navigation.navigate("Subscription"),
				}}
			/>
		</Screen>
	)
}

function ChildAllowance({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const result = useAllowance(child)
	return (
		<QueryScreen title={t("subscription.allowance.title")} result={result}>
			{({ allowance, hasPlus }) =>
				hasPlus ? (
					<AllowanceForm child={child} allowance={allowance} />
				) : (
					<PlusRequiredView child={child} isPaused={allowance !== null} />
				)
			}
		</QueryScreen>
	)
}

export function AllowanceScreen(): ReactElement {
	const { t } = useLocale()
	return (
		<SelectedChildGate title={t("subscription.allowance.title")}>
			{(child) => <ChildAllowance child={child} />}
		</SelectedChildGate>
	)
}
