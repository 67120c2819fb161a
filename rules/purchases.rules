		// Purchases
