import { useRef } from 'react';

import { zoomCamera } from './projection.js';

const DRAG_THRESHOLD_PX = 4;
const WHEEL_PX_PER_LEVEL = 200;

/**
 * Returns the DOM handlers that pan, zoom and tap the fake map.
 * @param {object} options
 * @param {import('./projection.js').Camera} options.camera
 * @param {(camera: import('./projection.js').Camera) => void} options.onMove Called during a drag.
 * @param {(camera: import('./projection.js').Camera) => void} options.onMoveEnd
 * @param {(pixel: import('./projection.js').Vector) => void} options.onTap
 * @returns {object}
 */
export function useMapGestures({ camera, onMove, onMoveEnd, onTap }) {
  const dragRef = useRef(null);

  function onPointerDown(event) {
    event.currentTarget.setPointerCapture(event.pointerId);
    dragRef.current = { x: event.clientX, y: event.clientY, startCamera: camera, camera: null };
  }

  function onPointerMove(event) {
    const drag = dragRef.current;
    if (!drag) {
      return;
    }
    const deltaX = event.clientX - drag.x;
    const deltaY = event.clientY - drag.y;
    if (drag.camera || Math.hypot(deltaX, deltaY) > DRAG_THRESHOLD_PX) {
      const { x, y, scale } = drag.startCamera;
      drag.camera = { x: x - deltaX / scale, y: y - deltaY / scale, scale };
      onMove(drag.camera);
    }
  }

  function onPointerUp(event) {
    const drag = dragRef.current;
    dragRef.current = null;
    if (drag?.camera) {
      onMoveEnd(drag.camera);
    } else if (drag) {
      const bounds = event.currentTarget.getBoundingClientRect();
      onTap({ x: event.clientX - bounds.left, y: event.clientY - bounds.top });
    }
  }

  function onWheel(event) {
    onMoveEnd(zoomCamera(camera, -event.deltaY / WHEEL_PX_PER_LEVEL));
  }

  return { onPointerDown, onPointerMove, onPointerUp, onWheel };
}
