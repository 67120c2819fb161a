import type { Child } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { SelectedChildGate } from "../../components/family/SelectedChildGate"
import { AllowanceForm } from "../../components/subscription/AllowanceForm"
import { StopAllowanceButton } from "../../components/subscription/StopAllowanceButton"
import { EmptyState } from "../../components/ui/EmptyState"
import { QueryView } from "../../components/ui/QueryView"
import { Screen } from "../../components/ui/Screen"
import { useAllowance } from "../../hooks/subscription/useAllowance"
import { useLocale } from "../../hooks/useLocale"

function ChildAllowance({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const result = useAllowance(child)

	if (result.data?.hasPlus) return <AllowanceForm child={child} allowance={result.data.allowance} />
	return (
		<Screen title={t("subscription.allowance.title")}>
			<QueryView result={result}>
				{({ allowance }) => (
					<EmptyState
						illustration="coin"
						satellites={["crown", "spiralCalendar", "purse"]}
						title={t(allowance ? "subscription.allowance.pausedTitle" : "subscription.allowance.offerTitle")}
						message={t(
							allowance ? "subscription.allowance.pausedMessage" : "subscription.allowance.offerMessage",
						)}
						action={{ label: t("subscription.seePlans"), onPress: () => navigation.navigate("Subscription") }}
					>
						{allowance && <StopAllowanceButton child={child} />}
					</EmptyState>
				)}
			</QueryView>
		</Screen>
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
