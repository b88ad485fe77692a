/** iOS and Android restore focus by themselves when a modal closes. */
export function useFocusRestoration(): void {}
