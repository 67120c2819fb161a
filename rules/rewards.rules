		// Rewards
