// Every decision reads the caller's membership. Token claims would stay stale after a removal.
function getMembership(institutionId) {
    return get(/databases/$(database)/documents/institutions/$(institutionId)/memberships/$(request.auth.uid)).data;
}

function isUser(userId) {
    return request.auth != null && request.auth.uid == userId;
}

function isMember(institutionId) {
    return request.auth != null && getMembership(institutionId).status == 'active';
}

function isAdmin(institutionId) {
    return isMember(institutionId) && getMembership(institutionId).role == 'admin';
}

function isStaff(institutionId) {
    return isMember(institutionId) && getMembership(institutionId).role in ['teacher', 'admin'];
}

function teachesClass(institutionId, classId) {
    return isMember(institutionId) && classId in getMembership(institutionId).classIds;
}

function teachesStudent(institutionId, studentId) {
    return isMember(institutionId) && studentId in getMembership(institutionId).pupilIds;
}

function holdsStudent(institutionId, studentId) {
    return isMember(institutionId) && studentId in getMembership(institutionId).studentIds;
}

function managesClass(institutionId, classId) {
    return isAdmin(institutionId) || teachesClass(institutionId, classId);
}

function canReadStudent(institutionId, studentId) {
    return isAdmin(institutionId) || teachesStudent(institutionId, studentId) || holdsStudent(institutionId, studentId);
}

// The next two decide from the stored document. An administrator's query need not filter by the field.
function canReadClassDocument(institutionId) {
    return isAdmin(institutionId) || teachesClass(institutionId, resource.data.classId);
}

function canReadStudentDocument(institutionId) {
    return isAdmin(institutionId) || canReadStudent(institutionId, resource.data.studentId);
}

function hasFields(data, requiredFields, optionalFields) {
    return data.keys().hasAll(requiredFields) && data.keys().hasOnly(requiredFields.concat(optionalFields));
}

function isText(value, minLength, maxLength) {
    return value is string && value.trim().size() >= minLength && value.size() <= maxLength;
}

function isIntegerBetween(value, minimum, maximum) {
    return value is int && value >= minimum && value <= maximum;
}

// No underscore, because composite document ids join their parts with one.
function isId(value) {
    return value is string && value.matches('[A-Za-z0-9-]{1,128}');
}
