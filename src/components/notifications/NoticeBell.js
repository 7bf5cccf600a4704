export default function NoticeBell() {
    return null;
}
