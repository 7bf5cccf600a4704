export default function ViewerSwitchButton() {
    return null;
}
