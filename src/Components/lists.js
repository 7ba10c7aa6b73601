/** For `maintainVisibleContentPosition`. FlashList would hold old rows still, and hide a new one above them. */
export const FOLLOW_THE_TOP = { disabled: true };
