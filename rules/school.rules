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
