		// Tasks
