match /institutions/{institutionId} {
    match /paths/{pathId} {
        allow read: if isStaff(institutionId);
        allow create: if isPathAuthor(request.resource.data) && isId(pathId) && isValidPath(request.resource.data);
        allow update: if isPathAuthor(resource.data)
            && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['title', 'steps'])
            && isValidPath(request.resource.data);
        allow delete: if isPathAuthor(resource.data);

        function isPathAuthor(data) {
            return isStaff(institutionId) && isUser(data.createdBy);
        }

        // Rules have no loops, so the server validates each step before it releases one.
        function isValidPath(data) {
            return hasFields(data, ['title', 'steps', 'createdBy', 'createdAt'], [])
                && isText(data.title, 1, 120)
                && data.steps is list
                && isIntegerBetween(data.steps.size(), 1, 40)
                && data.createdAt is timestamp;
        }
    }

    match /pathEnrolments/{enrolmentId} {
        allow read: if canReadClassDocument(institutionId) || canReadStudentDocument(institutionId);
        allow get: if resource == null && canReadStudent(institutionId, enrolmentId.split('_')[1]);
    }
}
