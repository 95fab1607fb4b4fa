import { lazy, Suspense, useEffect, useState, type ComponentType, type ReactNode } from 'react';

export { ScrollView as NestedScrollView } from 'react-native';

type GestureChunk = typeof import('./gesture_chunk');

let loadedChunk: GestureChunk | undefined;

async function loadChunk(): Promise<GestureChunk> {
  loadedChunk = await import('./gesture_chunk');
  return loadedChunk;
}

/** `lazy` suspends once even when its module has arrived, so a view of the loaded chunk is rendered directly. */
function createDeferredView<Props extends object>(
  selectView: (chunk: GestureChunk) => ComponentType<Props>,
): ComponentType<Props> {
  const LazyView = lazy<ComponentType<Props>>(async () => ({ default: selectView(await loadChunk()) }));
  return function DeferredView(props: Props) {
    const [View] = useState(() => (loadedChunk ? selectView(loadedChunk) : LazyView));
    return (
      <Suspense>
        <View {...props} />
      </Suspense>
    );
  };
}

export const BottomSheetFrame = createDeferredView((chunk) => chunk.BottomSheetFrame);
export const CornerDraggableView = createDeferredView((chunk) => chunk.CornerDraggableView);
export const SwipeDownView = createDeferredView((chunk) => chunk.SwipeDownView);
export const ZoomableView = createDeferredView((chunk) => chunk.ZoomableView);

/** Downloads the gesture code after the first render. After a failure, the first view that needs it tries again. */
export function GestureRoot({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => void loadChunk().catch(() => undefined), []);
  return children;
}
