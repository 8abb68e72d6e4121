import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {confirm} from '../components/ui/confirm';
import useCloseWarning from './useCloseWarning';

/**
 * While `hasUnsaved`, leaving the screen or closing the tab asks first. Gives `ask(leave)` for
 * other ways out, such as closing a sheet.
 */
export default function useLeaveGuard(hasUnsaved) {
  const {t} = useTranslation('app');
  const navigation = useNavigation();

  async function ask(leave) {
    const mayLeave =
      !hasUnsaved ||
      (await confirm({
        title: t('common.unsaved.title'),
        message: t('common.unsaved.message'),
        confirmLabel: t('common.unsaved.discard'),
        cancelLabel: t('common.unsaved.keep'),
        danger: true,
      }));
    if (mayLeave) {
      leave();
    }
  }

  usePreventRemove(hasUnsaved, ({data}) =>
    ask(() => navigation.dispatch(data.action)),
  );
  useCloseWarning(hasUnsaved);
  return ask;
}
