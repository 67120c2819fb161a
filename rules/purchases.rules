		// Purchases

		function canReadStoreOrder(order) {
			return isChildOrFamilyAdult(order) || hasPermission(order.schoolId, ["clerk"]);
		}

		match /catalogues/{schoolId} {
			allow get: if isSchoolMember(schoolId);
		}

		match /purchases/{purchaseId} {
			allow read: if canReadStoreOrder(resource.data);
		}

		match /mealOrders/{mealOrderId} {
			allow read: if canReadStoreOrder(resource.data);
		}

		match /storeAccounts/{childId} {
			allow read: if isFamilyAdult(resource.data.familyId) || hasPermission(resource.data.schoolId, ["clerk"]);
		}
