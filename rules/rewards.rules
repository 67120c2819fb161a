		// Rewards

		match /gifts/{giftId} {
			allow read: if isChildOrFamilyAdult(resource.data)
				|| (isFamilyMember(resource.data.familyId) && resource.data.childId == null);
		}

		match /goals/{goalId} {
			allow read: if isChildOrFamilyAdult(resource.data);
		}

		match /starTransactions/{transactionId} {
			allow read: if isChildOrFamilyAdult(resource.data);
		}
