// The console's navigator lists these too.

export const signedOutScreens = [
  {
    name: 'SignIn',
    path: 'sign-in',
    title: 'accounts.signIn.title',
    load: () => import('./SignIn'),
  },
  {
    name: 'ForgotPassword',
    path: 'forgot-password',
    title: 'accounts.forgot.title',
    load: () => import('./ForgotPassword'),
  },
  {
    name: 'ResetPassword',
    path: 'reset-password',
    title: 'accounts.reset.title',
    load: () => import('./ResetPassword'),
  },
];

export const newPasswordScreens = [
  {
    name: 'NewPassword',
    path: 'new-password',
    title: 'accounts.newPassword.title',
    load: () => import('./NewPassword'),
  },
];

export const passwordScreen = {
  name: 'ChangePassword',
  path: 'settings/password',
  title: 'accounts.changePassword.title',
  load: () => import('./ChangePassword'),
};

export const settingsScreens = [
  {
    name: 'Settings',
    path: 'settings',
    title: 'accounts.settings.title',
    load: () => import('./Settings'),
  },
  {
    name: 'Profile',
    path: 'settings/profile',
    title: 'accounts.profile.title',
    load: () => import('./Profile'),
  },
  passwordScreen,
];
