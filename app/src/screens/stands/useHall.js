import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {localised} from '@exhibition/rules/languages';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import {useHallQuery} from '../../store/stands';

/** The hall list's `query` in the reader's language, with `categoryNames` by id. */
export default function useHall() {
  const {eventId} = useCurrentEvent();
  const {language} = useTranslation().i18n;
  // HallKeeper keeps it current, so a screen that opens need not ask again.
  const query = useHallQuery(
    {eventId, language},
    {refetchOnMountOrArgChange: false},
  );
  const categories = query.data?.categories;
  const categoryNames = useMemo(
    () =>
      new Map(
        categories?.map(category => [
          category.id,
          localised(category, 'name', language),
        ]),
      ),
    [categories, language],
  );
  return {query, categoryNames};
}
