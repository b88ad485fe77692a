export const inspectionErrorMessages = {
  failure_comment_required: 'A failed item needs a comment',
  inspection_incomplete: 'Every item needs an answer',
  inspection_template_changed:
    'Someone else has just changed this template. Open it again to see their version.',
  inspection_run_voided: 'This inspection has been voided',
  follow_up_exists: 'This inspection already has a follow-up work order',
  printout_too_large: 'That is too much for one PDF. Choose fewer days or add a filter.',
  pdf_font_missing: 'The server cannot make PDFs until its administrator installs the DejaVu Sans font',
};
