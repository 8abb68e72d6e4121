import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import PlayIcon from 'react-native-heroicons/solid/PlayIcon';
import OriginalToggle from '../../../components/OriginalToggle';
import Card from '../../../components/ui/Card';
import Text from '../../../components/ui/Text';
import useOriginal from '../../../hooks/useOriginal';
import Expander from './Expander';
import OutsideRow from './OutsideRow';

const FIRST_LINES = 4;

// Well over four lines on any phone, so that "Read more" always has more to show.
const isLong = text =>
  text.length > 320 || text.split('\n').length > FIRST_LINES + 2;

const hostOf = link => link.split(/[/?#]/)[2].split('@').pop();

export default function About({stand, isSpread}) {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const {text, toggle} = useOriginal(stand, ['description']);
  const description = text('description');
  if (!description && !stand.videoUrl) {
    return null;
  }
  const folds = !isSpread && isLong(description);
  return (
    <Card title={t('stands.stand.about')}>
      {Boolean(description) && (
        <Text
          userText
          color="paragraph"
          numberOfLines={folds && !isOpen ? FIRST_LINES : undefined}>
          {description}
        </Text>
      )}
      {folds && (
        <Expander
          label={t('stands.stand.more')}
          isOpen={isOpen}
          onChange={setOpen}
        />
      )}
      <OriginalToggle {...toggle} />
      {Boolean(stand.videoUrl) && (
        <OutsideRow
          url={stand.videoUrl}
          icon={PlayIcon}
          label={t('stands.stand.video')}
          description={hostOf(stand.videoUrl)}
        />
      )}
    </Card>
  );
}
