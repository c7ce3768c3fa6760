import { MAX_SEARCH_LENGTH, threadStatuses, type ThreadStatus } from '@spotset/core/contact';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { navigate, useTabParams } from '../../../shell';
import {
  IconButton,
  ListScreen,
  SearchField,
  Split,
  Tabs,
  useDebounced,
  useSplit,
  useStaleNotice,
  type EmptyProps,
} from '../../../ui';
import { useT } from '../locales';
import { RecipientPicker } from '../new-thread/recipient-picker';
import { useThreads } from '../thread-calls';
import { ThreadView } from '../thread-screen';
import { InboxFigures } from './inbox-figures';
import { InboxFilters, type InboxFilter } from './inbox-filters';
import { InboxRow } from './inbox-row';

/** The thread beside the list stands in the tab's link, where a reload and the notices find it. */
function useThreadPane(): ReturnType<typeof useSplit<string>> {
  const [params, setParams] = useTabParams();
  const split = useSplit<string>((id) => navigate('Thread', { id }));
  const restore = useEffectEvent(() => split.wide && params.id && split.open(params.id));
  const publish = useEffectEvent((id?: string) => id !== params.id && setParams({ id }));
  useEffect(() => void restore(), []);
  useEffect(() => void publish(split.selected ?? undefined), [split.selected]);
  return split;
}

function WriteButton(): ReactElement {
  const t = useT();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <IconButton icon="create-outline" label={t('desk.write')} onPress={() => setPicking(true)} />
      {picking && (
        <RecipientPicker
          onClose={() => setPicking(false)}
          onPick={(member) => {
            setPicking(false);
            navigate('NewThread', member);
          }}
        />
      )}
    </>
  );
}

export function InboxScreen(): ReactElement {
  const t = useT();
  const split = useThreadPane();
  const [status, setStatus] = useState<ThreadStatus>('open');
  const [filter, setFilter] = useState<InboxFilter>({});
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim().slice(0, MAX_SEARCH_LENGTH));
  const params = { ...filter, ...(q ? { q } : { status }) };
  const query = useThreads(params);
  const staleNotice = useStaleNotice(query);

  const showAll = (): void => {
    setFilter({});
    setTyped('');
  };
  const empty: EmptyProps =
    q || filter.topic || filter.mine
      ? {
          icon: 'search',
          title: t('desk.noMatch'),
          action: { label: t('desk.showAll'), onPress: showAll },
        }
      : { icon: 'checkmark-done', title: t(`desk.empty.${status}`), message: t('desk.emptyHint') };

  return (
    <Split split={split} detail={(id) => <ThreadView key={id} id={id} />}>
      <ListScreen
        wide
        title={t('desk.title')}
        actions={<WriteButton />}
        sticky={
          <>
            <SearchField label={t('desk.search')} value={typed} onChange={setTyped} />
            {!q && (
              <Tabs
                value={status}
                onChange={setStatus}
                options={threadStatuses.map((value) => ({ value, label: t(`status.${value}`) }))}
              />
            )}
          </>
        }
        header={
          <>
            {staleNotice}
            {!q && <InboxFigures />}
            <InboxFilters filter={filter} onChange={setFilter} />
          </>
        }
        showing={JSON.stringify(params)}
        query={query}
        items={query.data}
        keyOf={({ id }) => id}
        renderItem={(thread) => (
          <InboxRow
            thread={thread}
            selected={split.selected === thread.id}
            onPress={() => split.open(thread.id)}
          />
        )}
        empty={empty}
      />
    </Split>
  );
}
