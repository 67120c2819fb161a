		// Academics
