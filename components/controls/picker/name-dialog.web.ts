/** Names the dialog that the dropdown opens, which it offers no prop for. */
export function nameDialogAround(content: HTMLElement | null, name: string): void {
  content?.closest('[aria-modal]')?.setAttribute('aria-label', name);
}
