export const isDesk = () =>
  window.matchMedia('(hover: hover) and (pointer: fine)').matches;

export function fitToText(textarea) {
  textarea.style.height = 'auto';
  textarea.style.height = `${textarea.scrollHeight}px`;
}
