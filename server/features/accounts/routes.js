import {
  addressInput,
  passwordChangeInput,
  passwordResetInput,
  profileInput,
  refreshInput,
  signInInput,
} from '@exhibition/rules/accounts';
import {SECOND} from '@exhibition/rules/time';
import {maybeText, record, text, yesNo} from '../../core/replies.js';
import {route} from '../../core/routes.js';
import {SESSION_LIFETIME} from '../../core/sessions.js';

const COOKIE = 'exhibition_refresh';

const user = record({
  id: text,
  name: text,
  email: text,
  locale: maybeText,
  formats: maybeText,
  timezone: maybeText,
  zoneChosen: yesNo,
  isAdmin: yesNo,
});

const session = record({
  accessToken: text,
  refreshToken: text,
  readToken: text,
  mustChangePassword: yesNo,
  user,
});

export function accountRoutes({config, accounts, sessions}) {
  const cookie = {
    path: '/api/auth',
    httpOnly: true,
    sameSite: 'strict',
    secure: config.isHttps,
  };

  /** A browser's refresh token goes into a cookie that no script can read. */
  function handOver(reply, {refreshToken, ...rest}) {
    if (!rest.inCookie) {
      return {refreshToken, ...rest};
    }
    reply.setCookie(COOKIE, refreshToken, {
      ...cookie,
      maxAge: SESSION_LIFETIME / SECOND,
    });
    return rest;
  }

  const refreshTokenOf = ({body, cookies}) =>
    body.refreshToken ?? cookies[COOKIE];

  return [
    route(
      'POST /auth/login',
      {access: 'public', summary: 'Sign in', body: signInInput, reply: session},
      async ({body, ip}, reply) =>
        handOver(reply, await accounts.signIn(body, ip)),
    ),
    route(
      'POST /auth/refresh',
      {
        access: 'public',
        summary: 'Renew the tokens',
        body: refreshInput,
        reply: session,
      },
      async (request, reply) =>
        handOver(reply, await accounts.refresh(refreshTokenOf(request))),
    ),
    route(
      'POST /auth/logout',
      {access: 'public', summary: 'Sign out', body: refreshInput},
      async (request, reply) => {
        await sessions.endByRefreshToken(refreshTokenOf(request));
        reply.clearCookie(COOKIE, cookie);
        // A browser's own cache holds the pictures that this person was shown.
        reply.header('clear-site-data', '"cache"');
      },
    ),
    route(
      'POST /auth/password',
      {
        access: 'passwordPending',
        summary: 'Set a new password',
        body: passwordChangeInput,
        reply: session,
      },
      async ({caller, body, ip}, reply) =>
        handOver(reply, await accounts.changePassword(caller, body, ip)),
    ),
    route(
      'POST /auth/forgot',
      {
        access: 'public',
        summary: 'Mail a password reset link',
        body: addressInput,
      },
      ({body}) => accounts.requestReset(body.email),
    ),
    route(
      'POST /auth/reset',
      {
        access: 'public',
        summary: 'Set a password with a reset link',
        body: passwordResetInput,
      },
      ({body}) => accounts.resetPassword(body),
    ),
    route(
      'GET /me',
      {access: 'signedIn', summary: 'Read the own account', reply: user},
      ({caller}) => accounts.byId(caller.userId),
    ),
    route(
      'PATCH /me',
      {
        access: 'signedIn',
        summary: 'Change the own account',
        body: profileInput,
        reply: user,
      },
      ({caller, body}) => accounts.updateProfile(caller.userId, body),
    ),
    route(
      'POST /accounts/reissue',
      {
        access: 'admin',
        summary: 'Give any account a new one-time password',
        body: addressInput,
        reply: record({email: text, password: text}),
      },
      ({body}) => accounts.reissueByEmail(body.email),
    ),
  ];
}
