import type { View } from 'react-native';

/** A phone's screen reader starts at a modal's first line, so there the modal needs no name. */
export function nameDialogAround(_content: View | null, _name: string): void {}
