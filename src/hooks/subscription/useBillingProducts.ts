import type { AppError } from "@najma/domain"
import useSWR from "swr"
import type { BillingProduct } from "../../services/subscription"
import type { LiveResult } from "../useLiveQuery"
import { useServices } from "../useServices"

export function useBillingProducts(): LiveResult<BillingProduct[]> {
	const { billingGateway } = useServices()
	const { data, error, isLoading, mutate } = useSWR<BillingProduct[], AppError>(
		"billingProducts",
		() => billingGateway.getProducts(),
		{
			shouldRetryOnError: false,
		},
	)
	return { data, error, isLoading, retryQuery: () => void mutate() }
}
