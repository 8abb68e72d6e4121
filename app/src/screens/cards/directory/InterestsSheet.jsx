import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CARD_LIMITS} from '@exhibition/rules/cards';
import Button from '../../../components/ui/Button';
import Checkbox from '../../../components/ui/Checkbox';
import Sheet from '../../../components/ui/Sheet';
import Text from '../../../components/ui/Text';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import {useChangeCardMutation} from '../../../store/cards';
import useAttempt from '../../../hooks/useAttempt';

/** `names` maps each category's id to its name. */
export default function InterestsSheet({names, picked, onClose}) {
  const {t} = useTranslation();
  const {attempt} = useAttempt();
  const {eventId} = useCurrentEvent();
  const [interests, setInterests] = useState(picked);
  const [change, {isLoading}] = useChangeCardMutation();

  async function save() {
    if (await attempt(change({eventId, interests}).unwrap())) {
      onClose();
    }
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t('cards.suggestions.interests')}
      footer={
        <Button
          label={t('cards.suggestions.save')}
          busy={isLoading}
          onPress={save}
        />
      }>
      <Text color="muted">
        {t('cards.suggestions.interestsHint', {max: CARD_LIMITS.interests})}
      </Text>
      {[...names].map(([id, name]) => (
        <Checkbox
          key={id}
          label={name}
          checked={interests.includes(id)}
          disabled={
            !interests.includes(id) && interests.length >= CARD_LIMITS.interests
          }
          onChange={isOn =>
            setInterests(
              isOn
                ? [...interests, id]
                : interests.filter(other => other !== id),
            )
          }
        />
      ))}
    </Sheet>
  );
}
