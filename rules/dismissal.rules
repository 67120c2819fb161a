		// Dismissal

		match /pickupGroups/{groupId} {
			allow read: if isFamilyAdult(resource.data.familyId) || hasPermission(resource.data.schoolId, ["dismissal"]);
		}

		function isPicker(record) {
			return isFamilyAdult(record.familyId) && request.auth.uid == record.pickerId;
		}

		match /handoverCodes/{groupId} {
			allow get: if isPicker(resource.data) || isFamilyOwner(resource.data.familyId);
		}

		function isValidPosition(position) {
			return position.lastLat is number && position.lastLat >= -90 && position.lastLat <= 90
				&& position.lastLng is number && position.lastLng >= -180 && position.lastLng <= 180
				&& position.updatedAt is string
				&& position.updatedAt.matches("[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3])(:[0-5][0-9]){2}[.][0-9]{3}Z");
		}

		match /pickupPositions/{groupId} {
			allow get: if isFamilyAdult(resource.data.familyId);
			allow update: if isPicker(resource.data)
				&& request.resource.data.diff(resource.data).affectedKeys().hasOnly(["lastLat", "lastLng", "updatedAt"])
				&& isValidPosition(request.resource.data);
		}
