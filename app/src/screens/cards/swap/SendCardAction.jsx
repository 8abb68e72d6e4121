import {useTranslation} from 'react-i18next';
import IdentificationIcon from 'react-native-heroicons/outline/IdentificationIcon';
import {confirm} from '../../../components/ui/confirm';
import ComposerAction from '../../chat/ComposerAction';

export default function SendCardAction({send}) {
  const {t} = useTranslation();

  async function ask() {
    const isSure = await confirm({
      icon: IdentificationIcon,
      title: t('cards.message.question'),
      message: t('cards.message.terms'),
      confirmLabel: t('cards.message.send'),
    });
    if (isSure) {
      send({card: true});
    }
  }

  return (
    <ComposerAction
      icon={IdentificationIcon}
      label={t('cards.sections.card')}
      onPress={ask}
    />
  );
}
