/**
 * On a phone the list's scroll view ignores a drag from a handle. In a browser, gesture-handler gives
 * it every pointer that moves 15 px, even with scrollEnabled false, so this cancels its pointer.
 */
export function enableRowDragging(): void {
  document.addEventListener('pointerdown', ({ target, pointerId }) => {
    let element = (target as Element).closest('[data-testid="drag-handle"]');
    while (element && getComputedStyle(element).overflowY !== 'auto') {
      element = element.parentElement;
    }
    element?.dispatchEvent(new PointerEvent('pointercancel', { pointerId }));
  });
}
