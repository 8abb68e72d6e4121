// Every failed call rejects with `{error: code, status?, ...details}`. The server's codes are
// in rules/errors.js, and these two arise on the device.

/** No answer, a timeout or a server fault: worth trying again, and never a verdict. */
export const OFFLINE = {error: 'offline'};

/** Aborted by the caller, or made for someone who is no longer signed in. */
export const CANCELLED = {error: 'cancelled'};

/** Refusals that shut the person out of a whole event. */
export const shutsOut = ({error}) =>
  ['no_active_invitation', 'event_not_open', 'invitation_locked'].includes(
    error,
  );
