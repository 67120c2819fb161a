		// Wallet

		match /parentWallets/{walletId} {
			allow read: if isFamilyOwner(resource.data.familyId);
		}

		match /walletTransactions/{entryId} {
			allow read: if isFamilyOwner(resource.data.familyId);
			allow read: if resource.data.account in ["child", "savings"]
				&& (isFamilyAdult(resource.data.familyId) || isUser(resource.data.ownerId));
		}

		match /topUps/{topUpId} {
			allow read: if isFamilyOwner(resource.data.familyId);
		}

		match /cashTransactions/{cashTransactionId} {
			allow read: if isFamilyOwner(resource.data.familyId) || hasPermission(resource.data.schoolId, ["admin"]);
		}

		match /savingsGoals/{childId} {
			allow read: if isChildOrFamilyAdult(resource.data);
		}
