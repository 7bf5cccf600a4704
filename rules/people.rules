match /users/{userId} {
    allow get, delete: if isUser(userId);
    allow create, update: if isUser(userId) && isValidUser(request.resource.data);

    function isValidUser(data) {
        return hasFields(data, ['email', 'displayName', 'createdAt'], [])
            && isText(data.email, 1, 254)
            && isText(data.displayName, 1, 80)
            && data.createdAt is timestamp;
    }
}

match /invites/{code} {
    allow read: if isAdmin(resource.data.institutionId);
}

match /{path=**}/memberships/{userId} {
    allow list: if isUser(resource.data.userId);
}

match /institutions/{institutionId} {
    allow get: if isMember(institutionId);

    match /memberships/{userId} {
        allow get: if isUser(userId);
        allow read: if isAdmin(institutionId);
    }

    match /students/{studentId} {
        allow get: if canReadStudent(institutionId, studentId);
        allow list: if canReadStudentDocument(institutionId);
    }

    match /classes/{classId} {
        allow get: if managesClass(institutionId, classId);
        allow list: if isAdmin(institutionId);
    }
}
