export const workOrderErrorMessages = {
  invalid_transition: 'Someone changed this work order’s status first',
  mandatory_item_incomplete: 'A required step is not ticked',
  unsupported_media_type: 'This file is damaged, or is a kind that Tappet cannot show',
  media_too_large: 'This file is too large. The limits are 25 MB and 120 megapixels, or 50 MB for a PDF.',
  media_deleted: 'What this file belonged to was deleted before the file was sent',
};
