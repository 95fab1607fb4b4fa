import { useEffect, useRef, type CSSProperties, type KeyboardEvent, type ReactElement } from 'react';
import { OVERLAY_FADE_MS } from '@/constants/layout';
import type { OverlayLayerProps } from './overlay_layer';

const FOCUSABLE_SELECTOR = ':is(input, textarea, button, a[href], [tabindex]):not(:disabled, [tabindex="-1"])';
const LAYER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  overflow: 'clip',
  outline: 'none',
};

/** Wraps Tab and Shift+Tab around at the ends of the layer. */
function trapFocus(event: KeyboardEvent<HTMLElement>): void {
  const controls = Array.from(event.currentTarget.querySelectorAll<HTMLElement>(FOCUSABLE_SELECTOR));
  if (event.shiftKey) controls.reverse();
  if (event.target !== controls.at(-1) && event.target !== event.currentTarget) return;
  event.preventDefault();
  controls[0]?.focus();
}

/** Covers the page with a modal layer that holds the focus. Escape closes it. */
export function OverlayLayer({ label, onClose, children }: OverlayLayerProps): ReactElement {
  const layerRef = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const layer = layerRef.current;
    if (!layer) return;
    const previousElement = document.activeElement;
    layer.focus();
    layer.animate({ opacity: [0, 1] }, OVERLAY_FADE_MS);
    // Removing the focused control moves the focus to <body>, where Escape and Tab would bypass the layer.
    const observer = new MutationObserver(() => {
      if (document.activeElement === document.body) layer.focus({ preventScroll: true });
    });
    observer.observe(layer, { childList: true, subtree: true });
    return () => {
      observer.disconnect();
      if (previousElement instanceof HTMLElement) previousElement.focus({ preventScroll: true });
    };
  }, []);

  function handleKeyDown(event: KeyboardEvent<HTMLElement>): void {
    if (event.key === 'Escape') onClose();
    if (event.key === 'Tab') trapFocus(event);
  }

  return (
    <div
      ref={layerRef}
      role="dialog"
      aria-label={label}
      aria-modal
      tabIndex={-1}
      style={LAYER_STYLE}
      onKeyDownCapture={handleKeyDown}
    >
      {children}
    </div>
  );
}
