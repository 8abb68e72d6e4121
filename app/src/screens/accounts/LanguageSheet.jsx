import {useTranslation} from 'react-i18next';
import {LANGUAGE_NAMES} from '@exhibition/rules/languages';
import ChoiceSheet from '../../components/ui/ChoiceSheet';
import {toast} from '../../components/ui/toast';
import {chooseLanguage} from '../../services/language';

const OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
  value,
  label,
  keywords: value,
}));

export default function LanguageSheet({visible, onClose}) {
  const {t, i18n} = useTranslation();
  // A browser fetches a language when it is first used.
  const choose = language =>
    chooseLanguage(language).catch(() => toast.error(t('errors.offline')));
  return (
    <ChoiceSheet
      visible={visible}
      onClose={onClose}
      title={t('accounts.language')}
      value={i18n.language}
      options={OPTIONS}
      onChange={choose}
    />
  );
}
