// Browsers have a complete Intl.
