import IconButton from '../../../components/ui/IconButton';
import useSwapWith from './useSwapWith';

function SwapButton({conversation: {id, exhibitorId, peer}}) {
  const other = peer.userId ? {userId: peer.userId} : {exhibitorId};
  return (
    <IconButton
      variant="onNavy"
      {...useSwapWith({...other, conversationId: id, name: peer.name})}
    />
  );
}

/** Before the first message there is no conversation, and the stand's own page has the button. */
export default function ThreadAction({conversation}) {
  return conversation ? <SwapButton conversation={conversation} /> : null;
}
