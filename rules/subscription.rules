		// Subscription
