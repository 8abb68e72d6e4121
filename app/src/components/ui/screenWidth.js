import {createContext, useContext} from 'react';
import {sizes} from '../../theme';

/** Screen tells its header and lists how wide its content may be, so that all line up. */
export const ScreenWidthContext = createContext('wide');

export const columnStyle = width => ({
  alignSelf: 'center',
  width: '100%',
  maxWidth: sizes.content[width],
});

export const useColumnStyle = () => columnStyle(useContext(ScreenWidthContext));
