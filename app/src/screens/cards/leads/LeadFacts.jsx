import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {dotted} from '@exhibition/rules/formats';
import Card from '../../../components/ui/Card';
import Text from '../../../components/ui/Text';
import useTime from '../../../hooks/useTime';

/** How a lead came, on what consent, and what they did at the stand. */
export default function LeadFacts({lead}) {
  const {t} = useTranslation();
  const {formatWithZone} = useTime();
  const names = items => items.map(({name}) => name);
  const meetingLine = ({status, chosenSlot, topic}) =>
    dotted([
      t(`cards.lead.meeting.${status}`),
      chosenSlot && formatWithZone(chosenSlot),
      topic,
    ]);

  const facts = {
    source: [t(`cards.lead.source.${lead.source}`)],
    consent: [
      t(`cards.lead.basis.${lead.consent.basis}`),
      formatWithZone(lead.consent.at),
    ],
    visits:
      lead.visits > 0
        ? [
            t('cards.lead.visits', {
              visits: lead.visits,
              time: formatWithZone(lead.lastVisitAt),
            }),
          ]
        : [],
    products: names(lead.products),
    documents: names(lead.documents),
    meetings: lead.meetings.map(meetingLine),
  };

  return (
    <Card title={t('cards.lead.activity')}>
      {Object.entries(facts)
        .filter(([, lines]) => lines.length > 0)
        .map(([name, lines]) => (
          <View key={name}>
            <Text variant="caption" color="muted">
              {t(`cards.lead.fact.${name}`)}
            </Text>
            {lines.map((line, index) => (
              <Text key={index} variant="label">
                {line}
              </Text>
            ))}
          </View>
        ))}
    </Card>
  );
}
