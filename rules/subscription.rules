		// Subscription

		match /subscriptions/{subscriptionId} {
			allow get: if isFamilyOwner(resource.data.familyId);
		}

		match /allowances/{childId} {
			allow read: if isFamilyOwner(resource.data.familyId);
		}
