import {useTranslation} from 'react-i18next';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import LanguageIcon from 'react-native-heroicons/outline/LanguageIcon';
import {LANGUAGE_NAMES} from '@exhibition/rules/languages';
import {MINUTE} from '@exhibition/rules/time';
import Tag from '../../../components/ui/Tag';
import useServerNow from '../../../hooks/useServerNow';
import useTime from '../../../hooks/useTime';
import {clock} from '../../../services/clock';

function LocalTime({zone}) {
  const {t} = useTranslation();
  const {format, zoneLabel} = useTime(zone);
  const now = useServerNow([(Math.floor(clock.now() / MINUTE) + 1) * MINUTE]);
  return (
    <Tag
      icon={ClockIcon}
      label={t('events.timeInZone', {
        time: format(now, 'time'),
        zone: zoneLabel(now),
      })}
    />
  );
}

/** The visitor's language and the time where they are, as far as they are known. */
export default function VisitorFacts({peer: {locale, timezone}}) {
  return (
    <>
      {Boolean(LANGUAGE_NAMES[locale]) && (
        <Tag icon={LanguageIcon} label={LANGUAGE_NAMES[locale]} />
      )}
      {Boolean(timezone) && <LocalTime zone={timezone} />}
    </>
  );
}
