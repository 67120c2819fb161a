		// Events
