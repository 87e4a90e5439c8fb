import { setImmediate } from 'node:timers/promises';

import { act, createElement, createRef, useImperativeHandle } from 'react';
import { create } from 'react-test-renderer';
import { expect, it, vi } from 'vitest';

import { computeLayout } from './pageLayout';
import { createPageQueue } from './pageQueue';
import { useZoom } from './useZoom';

vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);

it('resumes the page queue when the pages unmount during a zoom', async () => {
  const queue = createPageQueue({ getPage: vi.fn() });
  const zoomRef = createRef<ReturnType<typeof useZoom>>();
  function Pages() {
    const zoom = useZoom({
      queue,
      scrollerRef: { current: null },
      layout: computeLayout([1.4], 400),
      viewport: { left: 0, top: 0, width: 400, height: 600, zoom: 1 },
      setViewport: vi.fn(),
    });
    useImperativeHandle(zoomRef, () => zoom);
    return null;
  }
  const renderer = await act(async () => create(createElement(Pages)));
  const run = vi.fn();

  act(() => zoomRef.current.zoomBy(2));
  act(() => renderer.unmount());
  queue.addTask({ pageNumber: 1, run });
  await setImmediate();

  expect(run).toHaveBeenCalledOnce();
});
