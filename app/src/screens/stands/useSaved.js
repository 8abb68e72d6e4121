import {toast} from '../../components/ui/toast';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import useErrorText from '../../hooks/useErrorText';
import {
  useSaveProductMutation,
  useSaveStandMutation,
  useSavedQuery,
} from '../../store/stands';

function useSaving([save], entry, isIn) {
  const {eventId} = useCurrentEvent();
  const {errorText} = useErrorText();
  const {data} = useSavedQuery({eventId}, {refetchOnMountOrArgChange: false});
  const isSaved = Boolean(data) && isIn(data);
  const toggle = () =>
    save({eventId, entry, saved: !isSaved})
      .unwrap()
      .catch(error => toast.error(errorText(error)));
  return {isSaved, toggle};
}

/** `{isSaved, toggle}` */
export const useSavedStand = ({id}) =>
  useSaving(useSaveStandMutation(), id, ({exhibitorIds}) =>
    exhibitorIds.includes(id),
  );

/** `{isSaved, toggle}`. The product needs its `companyName`, for the Saved screen. */
export const useSavedProduct = product =>
  useSaving(useSaveProductMutation(), product, ({products}) =>
    products.some(({id}) => id === product.id),
  );
