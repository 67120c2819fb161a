import { getBillingOrder, type Subscription } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useChildren } from "../../hooks/family/useChildren"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { useServices } from "../../hooks/useServices"
import { NoChildrenState } from "../family/NoChildrenState"
import { Button } from "../ui/Button"
import { HeroMessageCard } from "../ui/HeroMessageCard"
import { Row } from "../ui/Layout"
import { ListRow } from "../ui/ListRow"
import { Pill } from "../ui/Pill"
import { QueryView } from "../ui/QueryView"
import { RowGroup } from "../ui/RowGroup"
import { Screen } from "../ui/Screen"
import { SectionHeader } from "../ui/SectionHeader"
import { IllustrationTile } from "../ui/Tile"
import { AllowanceRow } from "./AllowanceRow"

export function ActivePlanView({ subscription }: { subscription: Subscription }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { billingGateway } = useServices()
	const callFunction = useCallFunction()
	const { formatInstantDay } = useDateFormat()
	const childrenResult = useChildren()
	const { plan, willRenew, expiresAt } = subscription

	async function manageSubscription(): Promise<void> {
		const order = getBillingOrder(subscription)
		await billingGateway.openSubscriptionSettings(order)
		await callFunction("verifySubscription", order)
	}

	return (
		<Screen
			title={t("subscription.title")}
			footer={
				<Button
					requiresNetwork
					variant="surface"
					label={t("subscription.active.manage")}
					onPress={manageSubscription}
				/>
			}
		>
			<HeroMessageCard
				illustration="crown"
				title={t("subscription.active.title")}
				message={t(willRenew ? "subscription.active.renews" : "subscription.active.ends", {
					date: expiresAt && formatInstantDay(expiresAt),
				})}
			>
				<Row>
					<Pill tone="gold" icon="checkmark-circle" label={t(`subscription.plans.${plan}`)} />
				</Row>
			</HeroMessageCard>
			<QueryView isCompact result={childrenResult} empty={<NoChildrenState />}>
				{(children) => (
					<>
						<SectionHeader title={t("subscription.features.allowance.title")} />
						<RowGroup>
							{children.map((child) => (
								<AllowanceRow key={child.id} child={child} showsChild />
							))}
						</RowGroup>
						<RowGroup>
							<ListRow
								title={t("subscription.features.report.title")}
								subtitle={t("subscription.active.reports")}
								leading={<IllustrationTile name="chartIncreasing" />}
								onPress={() => navigation.navigate("Certificates")}
							/>
						</RowGroup>
					</>
				)}
			</QueryView>
		</Screen>
	)
}
