import {createSignal} from './signal';

export const shownToast = createSignal(null);

const show = (tone, duration) => message =>
  shownToast.set({tone, message, duration});

export const toast = {
  success: show('success', 3000),
  info: show('info', 4000),
  error: show('danger', 6000),
};
