		// Family

		match /families/{familyId} {
			allow get: if isFamilyAdult(familyId);
		}

		match /children/{childId} {
			allow get: if isUser(childId);
			allow read: if isFamilyAdult(resource.data.familyId);
		}

		match /users/{userId} {
			allow list: if isFamilyOwner(resource.data.familyId) && resource.data.role == "guardian";
		}

		match /invitations/{invitationId} {
			allow read: if isFamilyOwner(resource.data.familyId);
		}
