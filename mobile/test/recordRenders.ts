import { jest } from '@jest/globals';

/** A stack frame of a feature component. The design system in components/ui is left out. */
const COMPONENT_FRAME_PATTERN = /at ([A-Z]\w+) \(.*\/src\/(?:app|context|components(?!\/ui\/))/;

/**
 * Returns, by component name, the number of renders during `action`. The React Compiler starts every component and
 * hook with a call to its runtime, so the call stack names the component that is rendering.
 */
export async function recordRenders(action) {
  const runtime = jest.requireActual('react/compiler-runtime');
  const allocateCache = runtime.c;
  const renderCounts = {};
  const spy = jest.spyOn(runtime, 'c').mockImplementation((size) => {
    const trace = {};
    Error.captureStackTrace(trace, runtime.c);
    const name = COMPONENT_FRAME_PATTERN.exec(trace.stack.split('\n')[1])?.[1];
    if (name !== undefined) renderCounts[name] = (renderCounts[name] ?? 0) + 1;
    return allocateCache(size);
  });
  await action();
  spy.mockRestore();
  return renderCounts;
}
