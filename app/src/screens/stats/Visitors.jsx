import {useTranslation} from 'react-i18next';
import Card from '../../components/ui/Card';
import Tag from '../../components/ui/Tag';
import Text from '../../components/ui/Text';
import useFormats from '../../hooks/useFormats';
import Person from '../cards/parts/Person';
import ExportButton from './ExportButton';

const SHOWN = 8;

/** The first few of those who agreed to be named. `action` leads to the rest. */
export default function Visitors({
  data: {visitors, visitorCount},
  scope,
  action,
  style,
}) {
  const {t} = useTranslation();
  const {number} = useFormats();
  return (
    <Card
      title={t('stats.visitors.title')}
      end={<Tag label={number(visitorCount)} />}
      style={style}>
      <Text color="muted">{t('stats.visitors.hint')}</Text>
      {visitors.slice(0, SHOWN).map(card => (
        <Person key={card.userId} card={card} size={40} />
      ))}
      {visitorCount > SHOWN && (
        <Text color="muted">
          {t('stats.visitors.more', {number: visitorCount - SHOWN})}
        </Text>
      )}
      {visitorCount > 0 && action}
      {visitorCount > 0 && (
        <ExportButton scope={scope} path="/visitors.csv" name="visitors" />
      )}
    </Card>
  );
}
