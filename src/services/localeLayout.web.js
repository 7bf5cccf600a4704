export function needsRestart() {
    return false;
}

export function setLayoutLocale({ language, direction }) {
    Object.assign(document.documentElement, { lang: language, dir: direction });
}

export function restartApp() {
    window.location.reload();
}
