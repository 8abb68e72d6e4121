import {useSelector} from 'react-redux';
import {selectOnline} from '../store/core';

/** Whether the server can be reached. */
export default function useOnline() {
  return useSelector(selectOnline);
}
