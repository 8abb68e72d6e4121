import {useSelector} from 'react-redux';
import {TEXT_LIMITS} from '@exhibition/rules/limits';
import {countCharacters, tidyText} from '@exhibition/rules/text';
import {toast} from '../../../components/ui/toast';
import useErrorText from '../../../hooks/useErrorText';
import {chat, selectDraft} from '../../../store/chat';

const chipOf = ({id, exhibitorId, name, translations, imageUrl}) => ({
  id,
  exhibitorId,
  name,
  translations,
  imageUrl,
});

/** The stored draft for `to`, which is `{conversationId?, exhibitorId?}`, and how to send it. */
export default function useDraft(to) {
  const {errorText} = useErrorText();
  const address = to.exhibitorId ?? to.conversationId;
  const draft = useSelector(state => selectDraft(state, address));
  const length = countCharacters(tidyText(draft.text));
  const change = changes => chat().drafts.change(address, changes);

  /** Gives whether the message was queued, having said why if not. */
  const attempt = sending =>
    sending.then(
      () => true,
      failure => {
        toast.error(errorText(failure));
        return false;
      },
    );

  return {
    ...draft,
    length,
    change,
    isSendable:
      (length > 0 || Boolean(draft.attachment)) &&
      length <= TEXT_LIMITS.message,

    insert: text =>
      change({text: [draft.text.trimEnd(), text].filter(Boolean).join('\n')}),

    send: product =>
      attempt(
        chat().drafts.spend(address, async ({text, attachment}) => {
          if (text || attachment) {
            await chat().send(to, {
              text: tidyText(text),
              attachment,
              product: product && chipOf(product),
            });
          }
        }),
      ),

    /** Sends something other than the draft, which stays. */
    sendApart: content => attempt(chat().send(to, content)),
  };
}
