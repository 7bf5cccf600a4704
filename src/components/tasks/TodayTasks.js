export default function TodayTasks() {
    return null;
}
