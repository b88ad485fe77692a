import { NO_ZOOM, panImage, scaleImage } from './zoom';

const FRAME = { width: 400, height: 600 };

it('keeps the detail under the focus in place while zooming', () => {
  expect(scaleImage(NO_ZOOM, 2, FRAME, { x: 300, y: 200 })).toEqual({ scale: 2, x: -100, y: 100 });
});

it('stops panning at the edge of the image', () => {
  expect(panImage({ ...NO_ZOOM, scale: 2 }, { x: 900, y: -900 }, FRAME)).toEqual({
    scale: 2,
    x: 200,
    y: -300,
  });
});
