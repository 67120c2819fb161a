		// Library

		match /books/{bookId} {
			allow read: if isSchoolMember(resource.data.schoolId);
		}

		match /loans/{loanId} {
			allow read: if isChildOrFamilyAdult(resource.data) || hasPermission(resource.data.schoolId, ["librarian"]);
		}
