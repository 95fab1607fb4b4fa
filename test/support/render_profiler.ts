import { act } from '@testing-library/react-native';
import { createElement, Profiler } from 'react';

const committedIds = new Set();

/** A `jest.mock` factory's result: the module with one component wrapped in React's profiler. */
export function profileComponent(modulePath, componentName, getId = () => componentName) {
  const actualModule = jest.requireActual(modulePath);
  const onRender = (id) => committedIds.add(id);
  return {
    ...actualModule,
    [componentName]: (props) =>
      createElement(Profiler, { id: getId(props), onRender }, createElement(actualModule[componentName], props)),
  };
}

/**
 * Lists, sorted, the profiled components in which anything rendered during `interact(measuredInput)`.
 * `warmUpInput` flushes the renders that React had already scheduled. Both calls are synchronous, so that no server
 * response arrives in between.
 */
export function listRenderedIds(store, interact, [warmUpInput, measuredInput]) {
  // Redux Toolkit holds back the results of earlier requests until the next frame or action.
  act(() => void store.dispatch({ type: 'test/batchFlushed' }));
  act(() => void interact(warmUpInput));
  committedIds.clear();
  act(() => void interact(measuredInput));
  return [...committedIds].sort();
}
