import {opening} from '../sweep/opening.js';

export default async function accounts({show}) {
  const signedOut = {as: null, outsideEvent: true};
  return [
    {screen: 'SignIn', ...signedOut},
    {screen: 'ForgotPassword', ...signedOut},
    {screen: 'ResetPassword', params: {token: 'mailed'}, ...signedOut},
    {
      screen: 'NewPassword',
      as: await show.invite('visitor'),
      outsideEvent: true,
    },
    {screen: 'EventPicker', outsideEvent: true},
    {screen: 'Settings'},
    {screen: 'Settings', state: 'language', open: opening('accounts.language')},
    {screen: 'Settings', state: 'zone', open: opening('accounts.zone.title')},
    {screen: 'ChangePassword'},
    {screen: 'console/ReissuePassword'},
  ];
}
