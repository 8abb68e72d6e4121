/** True with a mouse and keyboard, where Enter sends and options show on hover. */
export const isDesk = () => false;

/** A phone's field grows with its text by itself. */
export const fitToText = () => {};
