		// Wallet
