import type { KeyboardEvent } from 'react';

export function getSliderStepProps(onStep: (direction: number) => void): object {
  return {
    tabIndex: 0,
    onKeyDown({ key }: KeyboardEvent) {
      if (key === 'ArrowRight') onStep(1);
      if (key === 'ArrowLeft') onStep(-1);
    },
  };
}
