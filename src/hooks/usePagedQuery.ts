import { useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { AppThunk, RootState } from '../store/store';

interface PageResult<Item> {
  data?: { items: Item[]; nextCursor?: string };
  error?: unknown;
}

interface PagedEndpoint<Args, Item> {
  initiate(
    args: Args,
    options: { subscribe?: boolean; forceRefetch?: boolean },
  ): AppThunk<Promise<unknown> & { unsubscribe(): void }>;
  select(args: NoInfer<Args>): (state: RootState) => PageResult<Item>;
}

/** Follows the cursors through the cache, for at most `pageCount` pages. */
function selectPages<Args, Item>(
  state: RootState,
  endpoint: PagedEndpoint<Args, Item>,
  args: Args,
  pageCount: number,
) {
  const pages = [];
  let cursor: string | undefined;
  do {
    const { data, error } = endpoint.select({ ...args, cursor })(state);
    pages.push({ cursor, data, error });
    cursor = data?.nextCursor;
  } while (cursor && pages.length < pageCount);
  return pages;
}

function arePagesEqual(first: object[], second: object[]) {
  return (
    first.length === second.length &&
    first.every((page, index) => shallowEqual(page, second[index]))
  );
}

/** Joins the pages of an endpoint with a `cursor` parameter. Pass the result to `QueryList`. */
export function usePagedQuery<Args extends { cursor?: string }, Item>(
  endpoint: PagedEndpoint<Args, Item>,
  args: NoInfer<Args>,
) {
  const dispatch = useAppDispatch();
  const argsJson = JSON.stringify(args);
  const [requested, setRequested] = useState({ argsJson, pageCount: 1 });
  const pageCount = requested.argsJson === argsJson ? requested.pageCount : 1;
  const pages = useAppSelector(
    state => selectPages(state, endpoint, args, pageCount),
    arePagesEqual,
  );

  // The effect depends on the JSON, because callers pass a new `args` object on each render.
  const pageArgsJson = JSON.stringify(pages.map(({ cursor }) => ({ ...args, cursor })));
  useEffect(() => {
    const pageArgs: Args[] = JSON.parse(pageArgsJson);
    const forceRefetch = pageArgs.length === 1;
    const subscriptions = pageArgs.map(page => dispatch(endpoint.initiate(page, { forceRefetch })));
    return () => subscriptions.forEach(subscription => subscription.unsubscribe());
  }, [dispatch, endpoint, pageArgsJson]);

  const data = useMemo(
    () => pages[0].data && { items: pages.flatMap(page => page.data?.items ?? []) },
    [pages],
  );
  const lastPage = pages[pages.length - 1];
  return {
    data,
    error: pages[0].error,
    refetch: () =>
      Promise.all(
        pages.map(({ cursor }) =>
          dispatch(
            endpoint.initiate({ ...args, cursor }, { subscribe: false, forceRefetch: true }),
          ),
        ),
      ),
    nextPage: {
      isAvailable: Boolean(lastPage.data?.nextCursor),
      isPending: !lastPage.data,
      error: lastPage.error,
      load: () => {
        if (lastPage.data?.nextCursor) {
          setRequested({ argsJson, pageCount: pages.length + 1 });
        }
      },
    },
  };
}
