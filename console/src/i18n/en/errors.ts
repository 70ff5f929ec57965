/** The keys are the API's error codes. */
export const errors = {
  unknown: 'Something went wrong. Try again.',
  unreachable: "Can't reach Siteround. Check your connection and try again.",
  database_unavailable:
    'Siteround is temporarily unavailable. Try again in a moment.',
  queue_unavailable:
    "This can't be sent right now, so nothing was changed. Try again in a moment.",
  unauthorized: 'Your session has ended. Sign in again.',
  invalid_request:
    "Something you entered wasn't accepted. Check it and try again.",
  invalid_credentials: 'The email or password is incorrect.',
  invalid_token: 'This link has expired or was already used.',
  rate_limited: 'Too many attempts. Try again in 10 minutes.',
  contract_inactive: 'This needs an active contract.',
  email_in_use:
    'Another administrator already signs in with this email address.',
  email_missing: 'This member has no email address.',
  last_admin:
    'The company needs an administrator. Invite another one and wait until they accept.',
  invitation_not_needed: 'This invitation is no longer pending.',
  member_not_found: 'This member has been removed.',
  device_not_found: 'This device is no longer linked.',
  link_code_used:
    'This code has already linked a phone. Revoke that phone under Devices.',
  job_not_found: 'This job has been deleted.',
  recipient_not_found: 'A member you chose has been removed. Choose again.',
  no_stops_to_reassign: 'These stops are already finished or reassigned.',
  export_not_allowed: 'Exporting is turned off under Company.',
  stop_limit: 'A job would have more stops than your company allows.',
  routing_unavailable:
    "Road times aren't available right now. Try again in a moment.",
  worker_unavailable:
    "The route planner isn't responding. Try again, or contact your Siteround provider.",
  planning_failed:
    "The routes couldn't be planned. Try again, or contact your Siteround provider.",
  dispatch_not_found: 'This plan has expired. Go back and plan again.',
};
