export default function TodayAnnouncements() {
    return null;
}
