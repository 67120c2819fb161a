		// Library
