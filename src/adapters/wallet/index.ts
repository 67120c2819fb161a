import { AppError } from "@najma/domain"
import type { PaymentGateway, WalletServices } from "../../services/wallet"

/** The gateway of a release that has no payment provider. Parents top up at the school office instead. */
const unavailablePaymentGateway: PaymentGateway = {
	isAvailable: false,
	openCheckout: () =>
		Promise.reject(new AppError("payment-unavailable", "no payment provider is configured")),
}

export const walletAdapters: WalletServices = { paymentGateway: unavailablePaymentGateway }
