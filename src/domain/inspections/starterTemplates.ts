import type { InspectionItem } from './types';
import type { IconName } from '../../theme/appearance';
import type { Tone } from '../../theme/palettes';

/** What a new template can start from: a starter, or an existing template. */
export type TemplateSource = {
  name: string;
  intervalDays: number | null;
  items: (Pick<InspectionItem, 'label'> & Partial<InspectionItem>)[];
};

type StarterTemplate = TemplateSource & { key: string; icon: IconName; tone: Tone };

export const STARTER_TEMPLATES: StarterTemplate[] = [
  {
    key: 'forklift',
    icon: 'car',
    tone: 'amber',
    name: 'Forklift pre-shift check',
    intervalDays: 1,
    items: [
      { label: 'Tyres and wheels are undamaged' },
      { label: 'Forks, mast and chains show no cracks or bends' },
      { label: 'Hydraulic hoses are free of leaks and cracks' },
      { label: 'Horn, lights and reversing alarm work' },
      { label: 'Foot brake and parking brake hold' },
      { label: 'Seat belt latches and retracts' },
      { label: 'Battery charge or fuel level', type: 'number', unit: '%', min: 30, max: 100 },
      { label: 'Hour meter reading', type: 'number', unit: 'h' },
    ],
  },
  {
    key: 'extinguisher',
    icon: 'flame',
    tone: 'red',
    name: 'Fire extinguisher check',
    intervalDays: 30,
    items: [
      { label: 'It is in its place, signed and easy to reach' },
      { label: 'The pin and tamper seal are intact' },
      { label: 'The gauge needle is in the green' },
      { label: 'Body, hose and nozzle have no dents, rust or blockage' },
      { label: 'Photograph the service label', type: 'photo' },
    ],
  },
  {
    key: 'site-walk',
    icon: 'walk',
    tone: 'green',
    name: 'Site safety walk',
    intervalDays: 7,
    items: [
      { label: 'Escape routes and exits are clear' },
      { label: 'Floors are dry and free of trip hazards' },
      { label: 'Machine guards are fitted and closed' },
      { label: 'First aid kits are complete and in date' },
      { label: 'Eyewash water temperature', type: 'number', unit: '°C', min: 16, max: 38 },
      { label: 'Which areas did you walk?', type: 'text' },
    ],
  },
];
