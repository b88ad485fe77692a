export const accountErrorMessages = {
  invalid_credentials: 'Wrong e-mail or password',
  member_deactivated: 'Your account is no longer active. If this is a mistake, ask your admin.',
  email_taken: 'An account with this e-mail already exists',
  sign_up_closed: 'This server takes new members by invite only',
  invite_invalid: 'We do not recognise this invite code',
  invite_expired: 'This invite has expired. Ask your manager for a new one.',
  invite_used: 'This invite has already been used',
  wrong_password: 'This is not your current password',
  reset_code_invalid: 'This code is wrong, used or expired, or belongs to another e-mail address',
  last_admin: 'Make someone else an admin first',
  team_name_taken: 'A team with this name already exists',
};
