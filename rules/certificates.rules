		// Certificates
