		// Family

		match /families/{familyId} {
			allow get: if isFamilyAdult(familyId);
		}

		match /children/{childId} {
			allow get: if isUser(childId);
			allow read: if isFamilyAdult(resource.data.familyId);
		}
