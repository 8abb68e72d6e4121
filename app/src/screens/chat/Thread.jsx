import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import NotLiveBanner from '../../components/NotLiveBanner';
import OfflineStrip from '../../components/OfflineStrip';
import Screen from '../../components/ui/Screen';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import {chat, selectDraft} from '../../store/chat';
import {useStandQuery} from '../../store/stands';
import ThreadHeader from './thread/ThreadHeader';
import ThreadPane from './thread/ThreadPane';
import useThread from './thread/useThread';

/** Offers `text` once, and never in place of what the person has typed. */
function usePrefill(text, to, navigation) {
  const store = useStore();
  const address = to?.exhibitorId ?? to?.conversationId;
  useEffect(() => {
    if (text && address) {
      const {restored, drafts} = chat();
      restored.then(() => {
        if (!selectDraft(store.getState(), address).text) {
          drafts.change(address, {text});
        }
      });
      navigation.setParams({draft: undefined});
    }
  }, [text, address, store, navigation]);
}

function Conversation({party, productId, draft, navigation}) {
  const {t} = useTranslation();
  const {eventId} = useCurrentEvent();
  const thread = useThread(party);
  const {conversation, exhibitorId, to} = thread;
  const {currentData: stand} = useStandQuery(
    {eventId, exhibitorId},
    {skip: !exhibitorId || Boolean(conversation && !productId)},
  );
  const peer =
    conversation?.peer ??
    (stand && {name: stand.companyName, logoUrl: stand.logoUrl});
  const name = peer?.name;
  usePrefill(draft, to, navigation);

  useEffect(() => {
    if (name) {
      navigation.setOptions({title: name});
    }
  }, [navigation, name]);

  return (
    <Screen
      width="text"
      scroll={false}
      header={
        <>
          <ThreadHeader
            thread={thread}
            peer={peer}
            onBack={navigation.goBack}
          />
          <OfflineStrip message={t('chat.offline')} />
          <NotLiveBanner />
        </>
      }>
      <ThreadPane
        thread={thread}
        product={stand?.products.find(({id}) => id === productId)}
        onProductDone={() => navigation.setParams({productId: undefined})}
      />
    </Screen>
  );
}

/**
 * Opens on a `conversationId`, a stand's `exhibitorId`, or a person's `userId` (with `asStand`
 * for a lead). `productId` adds a product's chip, and `draft` fills an empty composer.
 */
export default function Thread({route, navigation}) {
  const {conversationId, exhibitorId, userId, asStand, productId, draft} =
    route.params ?? {};
  const party = {conversationId, exhibitorId, userId, asStand};
  return (
    <Conversation
      key={JSON.stringify(party)}
      {...{party, productId, draft, navigation}}
    />
  );
}
