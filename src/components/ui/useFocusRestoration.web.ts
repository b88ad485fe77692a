import { useEffect, useState } from 'react';

/** Lists, best first, the elements that take focus in place of `opener`. */
function createCandidateLister(opener: Element | null): () => (Element | null | undefined)[] {
  const recordId = opener?.closest<HTMLElement>('[data-record-id]')?.dataset.recordId;
  const screen = opener?.closest('[data-screen]');
  return () => [opener, screen?.querySelector(`[data-record-id="${recordId}"] button`), screen];
}

/**
 * On unmount, returns lost focus to the control that had it on mount. If that control is gone, focus goes to
 * the button under the same `data-record-id`, or else to the enclosing screen.
 */
export function useFocusRestoration(): void {
  const [listCandidates] = useState(() => createCandidateLister(document.activeElement));

  useEffect(() => {
    function restoreFocus(): void {
      for (const candidate of listCandidates())
        if (document.activeElement === document.body && candidate instanceof HTMLElement) candidate.focus();
    }
    return () => void requestAnimationFrame(restoreFocus);
  }, [listCandidates]);
}
