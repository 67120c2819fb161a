rules_version = "2";

service cloud.firestore {
	match /databases/{database}/documents {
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

		match /loginCodes/{childId} {
			allow read: if isFamilyOwner(resource.data.familyId);
		}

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

		// School

		// A school's details hold nothing secret, and a family needs them while its enrollment is pending.
		match /schools/{schoolId} {
			allow get: if hasRole(["parent", "guardian", "child", "staff"]);
		}

		match /joinCodes/{schoolId} {
			allow get: if hasPermission(schoolId, ["admin", "teacher"]);
		}

		match /students/{childId} {
			allow read: if isApprovedStaff(resource.data.schoolId);
		}

		match /enrollments/{childId} {
			allow read: if canManageGrade(resource.data) || isFamilyAdult(resource.data.familyId);
		}

		// Only staff profiles have a schoolId.
		match /users/{userId} {
			allow read: if hasPermission(resource.data.schoolId, ["admin"]);
		}

		// Tasks

		match /tasks/{taskId} {
			allow read: if isChildOrFamilyAdult(resource.data);
		}

		match /taskSeries/{seriesId} {
			allow read: if isChildOrFamilyAdult(resource.data);
		}

		match /taskMonths/{taskMonthId} {
			allow read: if isFamilyAdult(resource.data.familyId);
		}

		// Only the owner decides gifts, goal rewards and purchases.
		match /approvals/{approvalId} {
			allow read: if isFamilyOwner(resource.data.familyId)
				|| (isFamilyAdult(resource.data.familyId) && resource.data.kind == "task");
		}

		match /assignments/{assignmentId} {
			allow read: if canManageGrade(resource.data);
		}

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

		// Academics

		// A record keeps the grade in which it was made, so a student's current teacher is found through `students`.
		function managesStudent(record) {
			let student = get(/databases/$(database)/documents/students/$(record.childId)).data;
			return student.schoolId == record.schoolId && canManageGrade(student);
		}

		function canReadAcademicRecord(record) {
			return isFamilyAdult(record.familyId) || canManageGrade(record) || managesStudent(record);
		}

		match /attendance/{attendanceId} {
			allow read: if canReadAcademicRecord(resource.data);
		}

		match /absenceNotes/{noteId} {
			allow read: if canReadAcademicRecord(resource.data);
		}

		match /behaviourNotes/{noteId} {
			allow read: if canReadAcademicRecord(resource.data);
		}

		match /marks/{markId} {
			allow read: if canReadAcademicRecord(resource.data);
		}

		match /assessments/{assessmentId} {
			allow read: if canManageGrade(resource.data);
		}

		// Certificates

		// A family's own achievements and monthly reports have no schoolId, so no staff member matches them.
		match /certificates/{certificateId} {
			allow read: if isChildOrFamilyAdult(resource.data) || canManageGrade(resource.data);
		}

		// The child's document decides, so that a family can listen before the summary exists.
		match /certificateSummaries/{childId} {
			allow get: if isUser(childId)
				|| isFamilyAdult(get(/databases/$(database)/documents/children/$(childId)).data.familyId);
		}

		match /certificateBatches/{batchId} {
			allow read: if canManageGrade(resource.data);
		}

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

		// Chat

		function isChatUser() {
			return hasRole(["parent", "guardian"])
				|| (hasRole(["staff"]) && "teacher" in getProfile().permissions);
		}

		// Equals getChatKey in the domain package.
		function getChatKey() {
			let token = request.auth.token;
			return (token.role == "staff" ? token.schoolId : token.familyId) + ":" + request.auth.uid;
		}

		match /inboxEntries/{entryId} {
			allow read: if isChatUser() && resource.data.ownerKey == getChatKey();
		}

		match /messages/{messageId} {
			allow read: if isChatUser() && getChatKey() in resource.data.readerKeys;
		}

		// The rule reads the id, "<adultId>__<teacherId>", because the app also listens while no block exists.
		match /chatBlocks/{blockId} {
			allow get: if isChatUser() && request.auth.uid in blockId.split("__");
		}

		match /teacherDirectories/{schoolId} {
			allow read: if hasRole(["parent", "guardian"]) && resource.data.id in getProfile().enrolledSchoolIds;
		}

		match /chatReports/{reportId} {
			allow read: if hasPermission(resource.data.schoolId, ["admin"]);
		}

		// Notifications

		match /notifications/{notificationId} {
			allow read: if isUser(resource.data.userId);
			allow update: if isUser(resource.data.userId)
				&& request.resource.data.diff(resource.data).affectedKeys().hasOnly(["readAt"])
				&& request.resource.data.readAt.matches("\\d{4}-\\d{2}-\\d{2}T\\d{2}:\\d{2}:\\d{2}\\.\\d{3}Z");
		}

		match /announcements/{announcementId} {
			allow read: if isSchoolMember(resource.data.schoolId);
		}

		// Library

		match /books/{bookId} {
			allow read: if isSchoolMember(resource.data.schoolId);
		}

		match /loans/{loanId} {
			allow read: if isChildOrFamilyAdult(resource.data) || hasPermission(resource.data.schoolId, ["librarian"]);
		}

		// Events

		match /virtualClasses/{classId} {
			allow read: if isSchoolMember(resource.data.schoolId);
		}

		// Families get a link from the function joinVirtualClass, which checks the grade and the time.
		match /meetingLinks/{classId} {
			allow get: if canManageGrade(resource.data);
		}

		match /events/{eventId} {
			allow read: if isSchoolMember(resource.data.schoolId);
		}

		match /eventRegistrations/{registrationId} {
			allow read: if isChildOrFamilyAdult(resource.data) || hasPermission(resource.data.schoolId, ["admin"]);
		}

		// Subscription

		match /subscriptions/{subscriptionId} {
			allow get: if isFamilyOwner(resource.data.familyId);
		}

		match /allowances/{childId} {
			allow read: if isFamilyOwner(resource.data.familyId);
		}
	}
}
