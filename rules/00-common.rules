		// Documents are written by Cloud Functions, which bypass these rules. Whatever is not allowed here is denied.

		function getProfile() {
			return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
		}

		// A token outlives a removal or sign-out by up to an hour, so its claims must match the profile.
		function hasCurrentClaims() {
			let token = request.auth.token;
			let profile = getProfile();
			return token.role == profile.role
				&& token.get("familyId", null) == profile.familyId
				&& token.get("schoolId", null) == profile.schoolId
				&& (profile.role != "child" || token.get("sessionVersion", null) == profile.sessionVersion);
		}

		function hasRole(roles) {
			return request.auth != null && request.auth.token.get("role", null) in roles && hasCurrentClaims();
		}

		function isUser(userId) {
			return hasRole(["parent", "guardian", "child", "staff"]) && request.auth.uid == userId;
		}

		function isFamilyOwner(familyId) {
			return hasRole(["parent"]) && request.auth.token.familyId == familyId;
		}

		function isFamilyAdult(familyId) {
			return hasRole(["parent", "guardian"]) && request.auth.token.familyId == familyId;
		}

		function isFamilyMember(familyId) {
			return hasRole(["parent", "guardian", "child"]) && request.auth.token.familyId == familyId;
		}

		function isChildOrFamilyAdult(record) {
			return isFamilyAdult(record.familyId) || isUser(record.childId);
		}

		function hasPermission(schoolId, permissions) {
			return hasRole(["staff"])
				&& request.auth.token.schoolId == schoolId
				&& getProfile().permissions.hasAny(permissions);
		}

		function isApprovedStaff(schoolId) {
			return hasPermission(schoolId, ["admin", "teacher", "clerk", "librarian", "dismissal"]);
		}

		function canManageGrade(record) {
			return hasPermission(record.schoolId, ["admin"])
				|| (hasPermission(record.schoolId, ["teacher"]) && record.grade in getProfile().grades);
		}

		function isSchoolMember(schoolId) {
			return isApprovedStaff(schoolId)
				|| (hasRole(["parent", "guardian", "child"]) && schoolId in getProfile().enrolledSchoolIds);
		}

		// Accounts

		match /users/{userId} {
			// An adult needs no claims here: the app reads the profile to learn that its claims are missing or stale.
			allow get: if request.auth != null && request.auth.uid == userId
				&& (request.auth.token.get("role", null) != "child" || hasCurrentClaims());
			allow update: if isUser(userId)
				&& request.resource.data.diff(resource.data).affectedKeys().hasOnly(["locale", "currency"])
				&& request.resource.data.locale in ["en", "ar"]
				&& request.resource.data.currency in [null, "SAR", "AED", "QAR", "KWD", "BHD", "OMR", "JOD", "EGP", "USD", "EUR", "GBP"];
		}
