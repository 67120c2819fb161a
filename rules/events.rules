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
