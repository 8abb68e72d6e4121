import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';
import SparklesIcon from 'react-native-heroicons/outline/SparklesIcon';
import {dotted} from '@exhibition/rules/formats';
import {localised} from '@exhibition/rules/languages';
import Button from '../../../components/ui/Button';
import DirectedIcon from '../../../components/ui/DirectedIcon';
import Text from '../../../components/ui/Text';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import {
  useInterestChoicesQuery,
  useSuggestionsQuery,
} from '../../../store/cards';
import LinkCard from '../parts/LinkCard';
import PersonRow from '../parts/PersonRow';
import InterestsSheet from './InterestsSheet';
import ListedPerson from './ListedPerson';
import ListHeading from './ListHeading';

/** Stands and people that match one's `interests`, each with its reason. */
export default function Suggestions({interests}) {
  const {t, i18n} = useTranslation();
  const navigation = useNavigation();
  const {eventId} = useCurrentEvent();
  const categories = useInterestChoicesQuery({eventId}).data?.items ?? [];
  const {data} = useSuggestionsQuery({eventId});
  const [isChoosing, setChoosing] = useState(false);

  const names = new Map(
    categories.map(category => [
      category.id,
      localised(category, 'name', i18n.language),
    ]),
  );
  // The organiser may have deleted a category since it was picked.
  const picked = interests.filter(id => names.has(id));
  const choose = () => setChoosing(true);

  const because = ({kind, categoryIds}) =>
    t(`cards.suggestions.reason.${kind}`, {
      category: dotted(categoryIds.map(id => names.get(id))),
    });

  const suggested = data && (
    <>
      {data.stands.map(({id, companyName, logoUrl, reason}) => (
        <PersonRow
          key={id}
          card={{name: companyName, photoUrl: logoUrl}}
          end={<DirectedIcon icon={ChevronRightIcon} />}
          onPress={() => navigation.navigate('Stand', {exhibitorId: id})}>
          <Text variant="caption" weight={600} color="info">
            {because(reason)}
          </Text>
        </PersonRow>
      ))}
      {data.people.map(person => (
        <ListedPerson
          key={person.userId}
          person={person}
          reason={because(person.reason)}
        />
      ))}
      {data.stands.length + data.people.length === 0 && (
        <Text color="muted">{t('cards.suggestions.none')}</Text>
      )}
    </>
  );

  return categories.length === 0 ? null : (
    <>
      {picked.length === 0 ? (
        <LinkCard
          icon={SparklesIcon}
          label={t('cards.suggestions.start')}
          description={t('cards.suggestions.startHint')}
          onPress={choose}
        />
      ) : (
        <>
          <ListHeading
            title={t('cards.suggestions.title')}
            end={
              <Button
                compact
                variant="text"
                label={t('cards.suggestions.interests')}
                onPress={choose}
              />
            }
          />
          {suggested}
        </>
      )}
      {isChoosing && (
        <InterestsSheet
          names={names}
          picked={picked}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
