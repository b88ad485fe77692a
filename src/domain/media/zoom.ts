export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

/** The image is scaled about its centre, then moved by `x` and `y`. */
export type Zoom = Point & { scale: number };

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 8;

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Moves the image by `offset`, but never so far that it leaves a gap in `frame`. */
export function panImage({ scale, x, y }: Zoom, offset: Point, frame: Size): Zoom {
  const maxX = (frame.width * (scale - 1)) / 2;
  const maxY = (frame.height * (scale - 1)) / 2;
  return { scale, x: clampValue(x + offset.x, -maxX, maxX), y: clampValue(y + offset.y, -maxY, maxY) };
}

/** Multiplies the scale by `factor`, keeping the detail under `focus` (by default the centre) where it is. */
export function scaleImage(zoom: Zoom, factor: number, frame: Size, focus?: Point): Zoom {
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const focusX = focus ? focus.x - frame.width / 2 : 0;
  const focusY = focus ? focus.y - frame.height / 2 : 0;
  return panImage(
    { ...zoom, scale },
    { x: (zoom.x - focusX) * growth, y: (zoom.y - focusY) * growth },
    frame,
  );
}
