import {useTranslation} from 'react-i18next';
import {confirm} from '../../components/ui/confirm';
import {session} from '../../services/session';
import {countUnsent} from '../../services/stored';

/** Gives the function that signs out, after a warning if unsent messages would be lost. */
export default function useSignOut() {
  const {t} = useTranslation();
  return async () => {
    const count = await countUnsent(session.account());
    const isWanted =
      count === 0 ||
      (await confirm({
        danger: true,
        title: t('accounts.unsent.title'),
        message: t('accounts.unsent.message', {count}),
        confirmLabel: t('accounts.unsent.confirm'),
      }));
    if (isWanted) {
      await session.signOut();
    }
  };
}
