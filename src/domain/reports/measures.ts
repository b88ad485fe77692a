import type { MeasureName } from '../../types/reports';

export const MEASURE_TEXTS: Record<MeasureName, { title: string; definition: string }> = {
  on_time: {
    title: 'Scheduled work on time',
    definition:
      'Scheduled jobs due in the period that were completed no later than 10% of their interval after the due time. Missed and cancelled jobs count as late. Jobs that can still be on time, and schedules that repeat by meter only, are left out.',
  },
  planned_hours: {
    title: 'Planned share of hours',
    definition: 'Hours on preventive work orders, divided by all hours worked in the period.',
  },
  hours: {
    title: 'Hours by technician',
    definition: 'Time on jobs, counted on the day each stretch began. Running timers are left out.',
  },
  repair_time: {
    title: 'Mean time to repair',
    definition:
      'The average time from Start to Complete, pauses included, of work completed in the period where the asset had failed. Imported work with only one date is left out.',
  },
  downtime: { title: 'Downtime', definition: 'Downtime recorded on work completed in the period.' },
  created: {
    title: 'Work orders created',
    definition: 'Work orders created in the period, whatever their status now.',
  },
  completed: {
    title: 'Work orders completed',
    definition: 'Work orders completed in the period and not reopened.',
  },
  backlog: {
    title: 'Backlog by age',
    definition: 'Work that is unfinished now, by the time since it was created.',
  },
  overdue: {
    title: 'Overdue now',
    definition: 'Unfinished work that is past its due time, whatever the period.',
  },
  cost: {
    title: 'Cost by asset',
    definition:
      'For work completed in the period: parts at their cost when used, time at today’s hourly rate, and imported costs.',
  },
  inspections: {
    title: 'Inspection pass rate',
    definition: 'Inspections done in the period in which every item passed. Voided runs are left out.',
  },
};

export const BACKLOG_AGE_LABELS: Record<string, string> = {
  week: 'Under 7 days',
  month: '7 to 29 days',
  quarter: '30 to 89 days',
  older: '90 days or more',
};
