export const workOrderErrorMessages = {
  invalid_transition: 'Someone changed this work order’s status first',
  mandatory_item_incomplete: 'A required step is not ticked',
};
