		// Auth
