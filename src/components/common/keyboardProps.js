// A phone's own focus system already presses controls and scrolls lists. See keyboardProps.web.js.
export const SCROLL_REGION_PROPS = {};

export const POINTER_ONLY_PROPS = { accessible: false, focusable: false };

export const CHOICE_KEY_PROPS = {};

export const SWITCH_KEY_PROPS = {};
