export const HANDOVER_TEXTS = [
    {
        language: 'en',
        direction: 'ltr',
        title: 'Sign in to Rehal',
        heading: 'Nearly there',
        instruction: 'Finish signing in on this phone.',
        openApp: 'Open Rehal',
        pasteHint: 'If nothing happens, copy the link from the e-mail and choose “Paste the link” in Rehal.',
        incompleteHeading: 'This link is incomplete',
        incompleteHint: 'Open Rehal and ask for a new sign-in link.',
    },
    {
        language: 'ar',
        direction: 'rtl',
        title: 'تسجيل الدخول إلى رِحال',
        heading: 'بقيت خطوة واحدة',
        instruction: 'أكمل تسجيل الدخول على هذا الهاتف.',
        openApp: 'افتح رِحال',
        pasteHint: 'إن لم يحدث شيء فانسخ الرابط من الرسالة، ثم اختر «لصق الرابط» في رِحال.',
        incompleteHeading: 'هذا الرابط غير مكتمل',
        incompleteHint: 'افتح رِحال واطلب رابط دخول جديدًا.',
    },
];
