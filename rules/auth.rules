		// Auth

		match /loginCodes/{childId} {
			allow read: if isFamilyOwner(resource.data.familyId);
		}
