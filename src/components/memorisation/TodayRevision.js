export default function TodayRevision() {
    return null;
}
