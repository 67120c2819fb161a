		// Dismissal
