export const scheduleErrorMessages = {
  schedule_paused: 'This schedule is paused. Resume it first.',
  no_work_to_create: 'Each asset already has an open work order from this schedule, or is retired.',
  meter_in_use: 'A schedule repeats by this meter',
  request_already_decided: 'Another manager has already answered this request.',
};
