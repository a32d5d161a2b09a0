import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {Platform} from 'react-native';
import {panViewport, zoomViewport} from './viewport';

const DRAG_THRESHOLD_PX = 4;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 240;

/**
 * Pans on drag and zooms on wheel and double click, in the browser.
 *
 * @param {(update: (viewport: object) => object) => void} updateViewport
 */
export function useMapGestures(updateViewport) {
  const containerRef = useRef(null);
  const [isDragging, setIsDragging] = useState(false);

  // The preview may scale the phone frame, so client pixels are converted to layout pixels.
  const applyGesture = useEffectEvent((from, to, transform) => {
    const clientWidth = containerRef.current.getBoundingClientRect().width;
    updateViewport(viewport =>
      transform(viewport, {
        dx: ((to.clientX - from.clientX) * viewport.width) / clientWidth,
        dy: ((to.clientY - from.clientY) * viewport.width) / clientWidth,
      }),
    );
  });

  useEffect(() => {
    if (Platform.OS !== 'web') {
      return undefined;
    }
    const container = containerRef.current;
    let lastPointer = null;

    function startDrag(event) {
      lastPointer = event;
    }

    function continueDrag(event) {
      if (lastPointer === null || event.buttons === 0) {
        return;
      }
      const distancePx = Math.hypot(
        event.clientX - lastPointer.clientX,
        event.clientY - lastPointer.clientY,
      );
      if (distancePx >= DRAG_THRESHOLD_PX) {
        // Capture retargets the closing click, so a drag never presses a marker.
        container.setPointerCapture(event.pointerId);
        setIsDragging(true);
      }
      if (container.hasPointerCapture(event.pointerId)) {
        applyGesture(lastPointer, event, panViewport);
        lastPointer = event;
      }
    }

    function endDrag() {
      lastPointer = null;
      setIsDragging(false);
    }

    function zoomAtPointer(event, zoomDelta) {
      const {x, y, width, height} = container.getBoundingClientRect();
      const center = {clientX: x + width / 2, clientY: y + height / 2};
      applyGesture(center, event, (viewport, offset) =>
        zoomViewport(viewport, zoomDelta, offset),
      );
    }

    function handleWheel(event) {
      event.preventDefault();
      zoomAtPointer(event, -event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL);
    }

    function handleDoubleClick(event) {
      zoomAtPointer(event, 1);
    }

    const controller = new AbortController();
    const options = {passive: false, signal: controller.signal};
    container.addEventListener('pointerdown', startDrag, options);
    container.addEventListener('pointermove', continueDrag, options);
    container.addEventListener('pointerup', endDrag, options);
    container.addEventListener('pointercancel', endDrag, options);
    container.addEventListener('wheel', handleWheel, options);
    container.addEventListener('dblclick', handleDoubleClick, options);
    return () => controller.abort();
  }, []);

  return {containerRef, isDragging};
}
