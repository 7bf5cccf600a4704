function isInAudience(institutionId) {
    return isMember(institutionId) && resource.data.audience in getMembership(institutionId).audiences;
}

match /institutions/{institutionId}/notices/{noticeId} {
    allow read: if isInAudience(institutionId);
}

match /users/{userId}/notificationPrefs/{preferencesId} {
    allow get, delete: if isUser(userId);
    allow create, update: if isUser(userId) && preferencesId == 'default' && areValidPreferences(request.resource.data);

    function isOptionalClockTime(value) {
        return value == null || (value is string && value.matches('([01][0-9]|2[0-3]):[0-5][0-9]'));
    }

    // Every field is optional, because the app writes only those that the person changes.
    function areValidPreferences(data) {
        return hasFields(data, [], ['userId', 'prayer', 'prayerOffsetMin', 'due24h', 'due1h', 'announcements', 'remMorning', 'remEvening', 'changedAt'])
            && data.get('userId', userId) == userId
            && data.get('prayer', false) is bool
            && isIntegerBetween(data.get('prayerOffsetMin', 0), 0, 30)
            && data.get('due24h', false) is bool
            && data.get('due1h', false) is bool
            && data.get('announcements', false) is bool
            && isOptionalClockTime(data.get('remMorning', null))
            && isOptionalClockTime(data.get('remEvening', null))
            && data.get('changedAt', request.time) is timestamp;
    }
}

match /users/{userId}/devices/{deviceId} {
    allow read, delete: if isUser(userId);
    allow create, update: if isUser(userId) && isId(deviceId) && isValidDevice(request.resource.data);

    function isValidDevice(data) {
        return hasFields(data, ['userId', 'platform'], ['pushToken'])
            && data.userId == userId
            && data.platform in ['ios', 'android', 'web']
            && isText(data.get('pushToken', ''), 0, 4096);
    }
}
