match /institutions/{institutionId}/announcements/{announcementId} {
    // A withdrawn announcement reads as missing, not as denied.
    allow get: if isMember(institutionId) && resource == null;
    allow read: if isAdmin(institutionId) || isInAudience(institutionId);
    allow create: if isId(announcementId) && canPublish(request.resource.data) && isValidAnnouncement(request.resource.data);
    allow update: if canPublish(resource.data) && isValidEdit(request.resource.data);
    allow delete: if isStaff(institutionId) && isUser(resource.data.authorId);

    function canPublish(data) {
        return isUser(data.authorId) && managesClass(institutionId, data.get('classId', null));
    }

    function hasValidText(data) {
        return isText(data.title, 1, 120) && isText(data.body, 1, 4000);
    }

    function isValidAnnouncement(data) {
        let classId = data.get('classId', null);
        let audience = classId == null ? 'all' : 'c:' + classId;
        return hasFields(data, ['title', 'body', 'authorId', 'publishedAt'], ['institutionId', 'classId', 'audience'])
            && hasValidText(data)
            && data.publishedAt == request.time
            && (classId == null || isId(classId))
            && data.get('audience', audience) == audience
            && data.get('institutionId', institutionId) == institutionId;
    }

    function isValidEdit(data) {
        return data.diff(resource.data).affectedKeys().hasOnly(['title', 'body', 'editedAt'])
            && hasValidText(data)
            && data.get('editedAt', request.time) == request.time;
    }
}
