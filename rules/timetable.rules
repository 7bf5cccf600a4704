match /institutions/{institutionId}/prayerTimes/{month} {
    allow read: if isMember(institutionId);
}
