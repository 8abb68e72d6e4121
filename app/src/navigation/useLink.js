import {useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {normaliseEmail} from '@exhibition/rules/text';
import {toast} from '../components/ui/toast';
import useSession from '../hooks/useSession';
import {initialPath} from '../platform/links';
import {session} from '../services/session';
import {signedOutRoute} from './links';

function isForAnother(path, {server, user}) {
  const route = signedOutRoute(path);
  const invited = route?.name === 'SignIn' && route.params?.email;
  return (
    typeof invited === 'string' &&
    (normaliseEmail(invited) !== user.email ||
      (route.params.server ?? server) !== server)
  );
}

/**
 * Where the person has asked to be: `link` is `{path, serial}`, first the path that the app
 * opened with. `follow(path)` replaces it, and `remember(path)` notes where they are now.
 */
export default function useLink() {
  const {t} = useTranslation();
  const {status} = useSession();
  const [link, setLink] = useState();
  const whereabouts = useRef('/');
  const invitation = useRef();

  const follow = useCallback(
    path => setLink(last => ({path, serial: (last?.serial ?? 0) + 1})),
    [],
  );

  /** Someone else's invitation waits for a sign-out, which is the person's own choice. */
  const holdInvitation = useCallback(
    path => {
      if (session.state().user && isForAnother(path, session.state())) {
        invitation.current = path;
        toast.info(t('accounts.otherInvitation'));
      }
    },
    [t],
  );

  const isStarted = status !== 'starting';
  useEffect(() => {
    if (isStarted && !link) {
      initialPath().then(path => {
        holdInvitation(path);
        follow(path);
      });
    }
  }, [isStarted, link, follow, holdInvitation]);

  useEffect(
    () =>
      session.onEnd(({chosen}) => {
        if (!signedOutRoute(whereabouts.current)) {
          follow(chosen ? (invitation.current ?? '/') : whereabouts.current);
        }
        invitation.current = undefined;
      }),
    [follow],
  );

  const remember = path => {
    whereabouts.current = path;
  };

  return {link, follow, holdInvitation, remember};
}
