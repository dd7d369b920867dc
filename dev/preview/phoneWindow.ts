import './phoneWindow.css';

const MAX_TAP_DISTANCE_PX = 10;

/** Makes the mouse act as a finger: a drag that ends on the control where it began, such as a sheet's handle, is no tap. */
export function configurePhoneWindow(): void {
  document.documentElement.classList.add('phone-window');
  let pressEvent: PointerEvent | undefined;

  function suppressClickAfterDrag(event: MouseEvent): void {
    // `detail` is 0 for a click made with the keyboard.
    if (!pressEvent || event.detail === 0) return;
    const distancePx = Math.hypot(event.clientX - pressEvent.clientX, event.clientY - pressEvent.clientY);
    if (distancePx > MAX_TAP_DISTANCE_PX) event.stopPropagation();
  }

  addEventListener('pointerdown', (event) => (pressEvent = event.pointerType === 'mouse' ? event : undefined), {
    capture: true,
  });
  addEventListener('click', suppressClickAfterDrag, { capture: true });
}
