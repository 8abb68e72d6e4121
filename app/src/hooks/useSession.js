import {useSelector} from 'react-redux';
import {selectSession} from '../store/core';

/** `{status, server, user?}`; status is `starting`, `signedOut`, `mustChangePassword` or `signedIn`. */
export default function useSession() {
  return useSelector(selectSession);
}
