// Worship is private: only the holder reads counts, and no staff role does.
match /institutions/{institutionId}/remembranceCounts/{countsId} {
    allow get: if holdsStudent(institutionId, countsId.split('_')[0]);
    allow list: if holdsStudent(institutionId, resource.data.studentId);
    allow create: if isOwnCounts(request.resource.data);
    allow update: if isOwnCounts(request.resource.data)
        && request.resource.data.get('counts', {}).keys().hasAll(resource.data.get('counts', {}).keys());

    function isOwnCounts(data) {
        return hasFields(data, ['studentId', 'date'], ['counts', 'partialCounts'])
            && holdsStudent(institutionId, data.studentId)
            && data.date.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
            && countsId == data.studentId + '_' + data.date
            && isCountMap(data.get('counts', {}))
            && isCountMap(data.get('partialCounts', {}));
    }

    // Rules have no loops, so the entries are bounded by their total length.
    function isCountMap(value) {
        return value is map
            && value.size() <= 300
            && value.keys().join('').size() <= 12000
            && value.values().join('').matches('[0-9]{0,900}');
    }
}
