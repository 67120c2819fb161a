import type { PlusPlan, Subscription } from "@najma/domain"
import { type ReactElement, useState } from "react"
import type { Tone } from "../../helpers/theme"
import { useOpenLegalDocument } from "../../hooks/auth/useOpenLegalDocument"
import { useBillingProducts } from "../../hooks/subscription/useBillingProducts"
import type { Checkout } from "../../hooks/subscription/useCheckout"
import { useIsOffline } from "../../hooks/useIsOffline"
import { useLocale } from "../../hooks/useLocale"
import type { BillingProduct } from "../../services/subscription"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"
import { CheckRow } from "../ui/CheckRow"
import { EmptyState } from "../ui/EmptyState"
import { Row } from "../ui/Layout"
import { Notice } from "../ui/Notice"
import { QueryView } from "../ui/QueryView"
import { RowGroup } from "../ui/RowGroup"
import { Screen } from "../ui/Screen"
import { PlusOfferCard } from "./PlusOfferCard"

type Props = { checkout: Checkout; subscription: Subscription | null }

const OUTCOME_TONES = {
	failed: "red",
	expired: "gold",
	timedOut: "gold",
	cancelled: "blue",
	nothingToRestore: "blue",
} satisfies Record<string, Tone>

/** Returns how the last attempt on this screen ended or, before any attempt, how the last subscription did. */
function getLastOutcome({ checkout: { state }, subscription }: Props): keyof typeof OUTCOME_TONES | null {
	if (state !== "idle" && state !== "verifying" && state !== "active") return state
	if (!subscription) return null
	return subscription.status === "failed" ? "failed" : "expired"
}

export function PlanChoiceView(props: Props): ReactElement {
	const { t } = useLocale()
	const isOffline = useIsOffline()
	const openLegalDocument = useOpenLegalDocument()
	const products = useBillingProducts()
	const [selectedPlan, setSelectedPlan] = useState<PlusPlan | null>(null)
	const selectedProduct = products.data?.find(({ plan }) => plan === selectedPlan) ?? products.data?.[0]
	const outcome = getLastOutcome(props)

	function formatPrice({ period, priceText }: BillingProduct): string {
		return t(`subscription.price.${period}`, { price: priceText })
	}

	const footer = selectedProduct && !products.error && (
		<>
			{outcome && (
				<Notice
					tone={OUTCOME_TONES[outcome]}
					icon={outcome === "failed" ? "alert-circle" : undefined}
					message={t(`subscription.outcomes.${outcome}`)}
				/>
			)}
			<Button
				requiresNetwork
				disabled={isOffline}
				label={t("subscription.subscribe")}
				detail={formatPrice(selectedProduct)}
				onPress={() => props.checkout.purchasePlan(selectedProduct.plan)}
			/>
			<Button
				variant="link"
				size="small"
				disabled={isOffline}
				label={t("subscription.restore")}
				onPress={props.checkout.restorePurchase}
			/>
		</>
	)

	return (
		<Screen title={t("subscription.title")} footer={footer}>
			<PlusOfferCard />
			{products.error?.code === "billing-unavailable" ? (
				<EmptyState
					isCompact
					illustration="hourglassNotDone"
					title={t("subscription.unavailableTitle")}
					message={t("errors.billing-unavailable")}
				/>
			) : (
				<QueryView isCompact result={products}>
					{(billingProducts) => (
						<>
							<RowGroup>
								{billingProducts.map((product) => (
									<CheckRow
										key={product.plan}
										role="radio"
										label={t(`subscription.plans.${product.plan}`)}
										description={formatPrice(product)}
										isChecked={product === selectedProduct}
										onChange={() => setSelectedPlan(product.plan)}
									/>
								))}
							</RowGroup>
							<AppText size="caption" color="textSecondary" align="center">
								{t("subscription.renewalTerms")}
							</AppText>
						</>
					)}
				</QueryView>
			)}
			<Row wrap gap="xs" justify="center">
				<Button
					variant="link"
					size="small"
					label={t("auth.legal.terms")}
					onPress={() => openLegalDocument("terms")}
				/>
				<Button
					variant="link"
					size="small"
					label={t("auth.legal.privacy")}
					onPress={() => openLegalDocument("privacy")}
				/>
			</Row>
		</Screen>
	)
}
