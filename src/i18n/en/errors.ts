import type { ErrorCode } from '../../services/errors';

export const errors = {
  unreachable: 'Can’t reach Sokuri. Check your connection and try again.',
  storage: 'Couldn’t save on this phone. Free up some space and try again.',
  openLink: 'Couldn’t open that link.',
  invalid_input: 'Check what you entered and try again.',
  unauthenticated: 'Please sign in again.',
  forbidden: 'This isn’t available to your account.',
  not_found: 'This is no longer available.',
  request_too_large: 'That’s too large to send.',
  rate_limited: 'That’s a lot of tries. Please wait a while and try again.',
  service_unavailable: 'Sokuri is briefly unavailable. Try again in a moment.',
  server_error: 'Something went wrong. Try again soon.',
  account_deleted: 'This account was deleted.',
  code_incorrect: 'That code isn’t right. Check it and try again.',
  code_expired: 'That code has expired. Get a new one.',
  mail_unavailable: 'We couldn’t send the e-mail. Try again in a moment.',
  social_sign_in_failed:
    'Sign-in didn’t finish. Try again, or use your e-mail.',
  link_missing: 'Paste a link to a video or blog post.',
  link_not_https: 'Use a link that starts with https://.',
  source_unsupported: 'This source isn’t supported yet',
  import_limit_reached:
    'You’ve reached the limit of 30 imports a day. Try again tomorrow.',
  retry_not_allowed: 'This import can’t be tried again.',
  image_unsupported: 'Choose a JPEG, PNG, WebP or HEIC photo.',
  image_corrupt: 'This photo is damaged. Choose another one.',
  image_too_large: 'This photo is too large. Choose a smaller one.',
  own_entry: 'You can’t do that to your own post.',
} satisfies Record<ErrorCode | 'storage' | 'openLink', string>;
