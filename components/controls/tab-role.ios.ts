// iOS has no trait for a tab, so VoiceOver would read one as plain words.
export const TAB_ROLE = 'button';
