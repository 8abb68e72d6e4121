import ActionDisc from '../../stands/ActionDisc';
import useSwapWith from './useSwapWith';

export default function StandAction({stand}) {
  return (
    <ActionDisc
      {...useSwapWith({exhibitorId: stand.id, name: stand.companyName})}
    />
  );
}
