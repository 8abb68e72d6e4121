import QueryState from '../../../components/ui/QueryState';
import PeopleList from './PeopleList';

/** A `PeopleList` for an infinite `query`, which reads on at its end. `empty` is for `EmptyState`. */
export default function PagedPeople({query, empty, ...props}) {
  const pages = (query.error ? query.currentData : query.data)?.pages ?? [];
  // Someone who joins the list between two pages pushes another onto both.
  const byId = new Map(
    pages
      .flatMap(page => page.items)
      .map(item => [(item.card ?? item).userId, item]),
  );
  return (
    <PeopleList
      data={[...byId.values()]}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      fallback={
        <QueryState
          query={query}
          skeleton="rows"
          empty={empty}
          isEmpty={() => true}
        />
      }
      {...props}
    />
  );
}
