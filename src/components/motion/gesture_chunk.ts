// Everything that needs Gesture Handler and Reanimated on the web. It is one module, so that it is one chunk: code
// that two chunks share is loaded at start. Import these from `gesture_views`.
export { BottomSheetFrame } from './bottom_sheet_frame';
export { CornerDraggableView } from './corner_draggable_view';
export { SwipeDownView } from './swipe_down_view';
export { ZoomableView } from './zoomable_view';
