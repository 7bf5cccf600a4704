/** A scroll view needs focus before the arrow keys scroll it, and may hold no control to take that focus. */
export const SCROLL_REGION_PROPS = { tabIndex: 0 };

/** For a Pressable that duplicates a control. With `tabIndex: -1`, a Modal's focus trap would still select it. */
export const POINTER_ONLY_PROPS = { tabIndex: null };

function getArrowOffset(key, group) {
    const rightOffset = getComputedStyle(group).direction === 'rtl' ? -1 : 1;
    return { ArrowDown: 1, ArrowUp: -1, ArrowRight: rightOffset, ArrowLeft: -rightOffset }[key];
}

function moveFocusInGroup(event) {
    const group = event.currentTarget.closest('[role="radiogroup"], [role="tablist"]');
    if (!group) return;
    event.preventDefault();
    const choices = [...group.querySelectorAll('[role="radio"], [role="tab"]')];
    const nextIndex = choices.indexOf(event.currentTarget) + getArrowOffset(event.key, group);
    choices.at(nextIndex % choices.length).focus();
}

function handleChoiceKey(event) {
    if (event.altKey || event.ctrlKey || event.metaKey) return;
    if (event.key === ' ') {
        event.preventDefault();
        if (!event.repeat) event.currentTarget.click();
    } else if (event.key.startsWith('Arrow')) {
        moveFocusInGroup(event);
    }
}

/** For a radio, checkbox or tab. react-native-web handles Enter on them, but not Space or the arrow keys. */
export const CHOICE_KEY_PROPS = { onKeyDown: handleChoiceKey };

function handleSwitchKey(event) {
    if (event.key === 'Enter' && !event.repeat) event.target.click();
}

/** A Switch is a checkbox input, which the browser toggles on Space only. */
export const SWITCH_KEY_PROPS = { onKeyDown: handleSwitchKey };
