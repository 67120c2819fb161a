export const subscription = {
	title: "Najma Plus",
	badge: "Plus",
	summary: "Allowance and monthly reports",
	seePlans: "See Najma Plus",
	renew: "Renew Najma Plus",
	subscribe: "Subscribe",
	restore: "Restore purchase",

	unavailableTitle: "Not on sale yet",
	renewalTerms:
		"Your app store bills you and renews the plan until you cancel there. Everything else in Najma stays free.",
	offer: { title: "Less to remember, more to celebrate", message: "One plan covers all your children." },
	features: {
		allowance: {
			title: "Automatic allowance",
			message: "Pocket money that arrives on time, weekly or monthly",
		},
		report: {
			title: "Monthly progress report",
			message: "Each child’s tasks, stars, saving and spending on one page",
		},
	},
	plans: { monthly: "Monthly", yearly: "Yearly" },
	price: { month: "{{price}} a month", year: "{{price}} a year" },
	outcomes: {
		failed: "The payment didn’t go through, so Najma Plus hasn’t started. You can try again.",
		expired: "Your Najma Plus has ended. Allowances are paused, and your reports are still here.",
		cancelled: "You cancelled the purchase. Nothing was charged.",
		timedOut: "We couldn’t reach Najma to verify your purchase. Tap Restore purchase when you’re connected.",
		nothingToRestore: "This store account has no Najma Plus purchase.",
	},
	verifying: {
		title: "Verifying…",
		message: "We’re checking your purchase with the store. This usually takes a few seconds.",
		offline: "We’ll carry on when you’re back",
		steps: {
			payment: "Payment in the store",
			verification: "Receipt check",
			activation: "Najma Plus starts",
		},
	},
	pending: {
		title: "Still verifying, we’ll notify you",
		message:
			"The store is taking longer than usual. You can leave this page, and there’s no need to pay again.",
	},
	active: {
		title: "Najma Plus is active",
		badge: "Active",
		renews: "Renews: {{date}}",
		ends: "Won’t renew. Last day: {{date}}",
		reports: "Arrives in Certificates after each month ends",
		manage: "Change or cancel in the store",
	},
	allowance: {
		title: "Allowance",
		none: "No allowance yet",
		paused: "Paused",
		unfunded: "Top up",
		nextPayment: "Next payment: {{date}}",
		waitingForTopUp: "A payment is waiting for you to top up",
		summary: { weekly: "{{amount}} every {{day}}", monthly: "{{amount}} monthly, on day {{day}}" },
		entry: { weekly: "Weekly allowance", monthly: "Monthly allowance" },
		frequency: "How often",
		frequencies: { weekly: "Every week", monthly: "Every month" },
		weekday: "Pay day",
		monthDay: "Day of the month",
		monthDayHint: "From 1 to 28",
		notice:
			"Paid from your wallet at {{time}}. If your wallet is short, we tell you and pay after you top up.",
		start: "Start allowance",
		saved: "Allowance saved",
		stop: "Stop allowance",
		stopTitle: "Stop {{name}}’s allowance?",
		stopMessage: "Money that was already paid stays in the wallet.",
		stopped: "Allowance stopped",
		offerTitle: "Never forget pocket money",
		offerMessage: "With Najma Plus, an allowance moves from your wallet to theirs every week or month.",
		pausedTitle: "{{name}}’s allowance is paused",
		pausedMessage: "It starts again on the next pay day after you renew Najma Plus.",
	},
	notifications: {
		subscriptionActivated: {
			title: "Welcome to Najma Plus",
			body: "Your purchase is verified. You can set up an allowance now.",
		},
		subscriptionRenewed: { title: "Najma Plus renewed", body: "Allowances and monthly reports carry on." },
		subscriptionExpired: {
			title: "Najma Plus has ended",
			body: "Allowances are paused. Nothing was deleted.",
		},
		subscriptionFailed: {
			title: "Najma Plus didn’t start",
			body: "We couldn’t confirm the payment with the store.",
		},
		allowancePaid: { title: "{{name}}’s allowance is paid", body: "{{amount}} moved from your wallet." },
		allowanceUnfunded: {
			title: "{{name}}’s allowance is waiting",
			body: "Balance too low: need {{amount}} more. We’ll pay it after you top up.",
		},
	},
}

export const subscriptionErrors = {
	"billing-unavailable":
		"Najma Plus can’t be bought in this version of the app. Everything else works without it.",
	"receipt-already-used": "This purchase already belongs to another Najma family.",
	"plus-required": "This needs Najma Plus.",
}
