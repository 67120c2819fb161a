		// Chat
