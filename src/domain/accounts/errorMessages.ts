export const accountErrorMessages = {
  invalid_credentials: 'Wrong e-mail or password',
  email_taken: 'An account with this e-mail already exists',
  sign_up_closed: 'This server takes new members by invite only',
  invite_invalid: 'We do not recognise this invite code',
  invite_expired: 'This invite has expired. Ask your manager for a new one.',
  invite_used: 'This invite has already been used',
};
