export default function ProfileNotificationLinks() {
    return null;
}
