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
