export default function PrayerCard() {
    return null;
}
