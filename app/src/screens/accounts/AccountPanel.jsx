import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import LanguageIcon from 'react-native-heroicons/outline/LanguageIcon';
import {LANGUAGE_NAMES} from '@exhibition/rules/languages';
import Button from '../../components/ui/Button';
import SignInPanel from '../../components/ui/SignInPanel';
import LanguageSheet from './LanguageSheet';

/** The panel of every step before the hall, with the language switch. */
export default function AccountPanel(props) {
  const {i18n} = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const corner = (
    <Button
      compact
      variant="onNavy"
      icon={LanguageIcon}
      label={LANGUAGE_NAMES[i18n.language]}
      onPress={() => setChoosing(true)}
    />
  );
  return (
    <>
      <SignInPanel corner={corner} {...props} />
      <LanguageSheet visible={isChoosing} onClose={() => setChoosing(false)} />
    </>
  );
}
