		// School

		// A school's details hold nothing secret, and a family needs them while its enrollment is pending.
		match /schools/{schoolId} {
			allow get: if hasRole(["parent", "guardian", "child", "staff"]);
		}

		match /students/{childId} {
			allow read: if isApprovedStaff(resource.data.schoolId);
		}
