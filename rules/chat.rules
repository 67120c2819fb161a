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
