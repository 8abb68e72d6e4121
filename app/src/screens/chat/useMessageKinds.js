import {useTranslation} from 'react-i18next';
import useAreas from '../../hooks/useAreas';

/** `kindOf` gives what another area has declared for a message, and `previewOf` one line for it. */
export default function useMessageKinds() {
  const {t} = useTranslation();
  const kinds = useAreas('messageKinds');
  const kindOf = message => kinds.find(({field}) => message[field]);

  function previewOf(message) {
    const {text, attachment} = message;
    if (text) {
      return text.replace(/\s+/g, ' ');
    }
    if (attachment) {
      return attachment.type === 'pdf' ? attachment.name : t('chat.picture');
    }
    return kindOf(message)?.preview(message, t) ?? t('chat.unknownKind');
  }

  return {kindOf, previewOf};
}
