import { useState, type ReactElement, type ReactNode } from 'react';
import { Stack } from '../base/layout';
import { Row, type RowProps } from '../content/row';
import { Button, type Action } from '../controls/button';
import { SearchField } from '../fields/text-field';
import { matchesSearch } from '../base/matches-search';
import { useT } from '../locales';
import { ListScreen, type ListProps } from '../screen/list';
import type { FrameProps } from '../screen/screen-frame';
import { Split, useSplit } from '../screen/split';
import type { EmptyProps } from '../states/empty';

interface ListFrameProps<Item>
  extends
    Pick<FrameProps, 'title' | 'subtitle' | 'actions'>,
    Pick<ListProps<Item>, 'items' | 'query' | 'header' | 'sectionOf'> {
  row: (item: Item) => RowProps;
  empty: EmptyProps;
  /** `true` searches the rows' own text. With a value, the subject narrows `items` itself. */
  search?: true | { value: string; onChange: (text: string) => void; label?: string };
  /** Tabs or chips, under the search. */
  filters?: ReactNode;
  /** Opens an item on a screen of its own. */
  onOpen?: (item: Item) => unknown;
  /** The same screen, shown beside the list in a wide window. */
  detail?: (item: Item) => ReactNode;
  /** The main button. Its `detail` is shown beside the list in place of running `onPress`. */
  add?: Action & { detail?: ReactNode };
}

const NEW = Symbol('a new item');

/** The admin console's one list: search, rows, states, paging, and the detail beside it. */
export function ListFrame<Item extends { id: string }>(props: ListFrameProps<Item>): ReactElement {
  const { items, row, empty, search, filters, onOpen, detail, add, ...screen } = props;
  const t = useT();
  const [typed, setTyped] = useState('');
  // An open item stays open when a search or a filter takes its row away.
  const [opened] = useState(() => new Map<string, Item>());
  const itemWith = (id: string): Item | undefined =>
    items?.find((item) => item.id === id) ?? opened.get(id);
  const split = useSplit<string | typeof NEW>((choice) => {
    if (choice === NEW) return add?.onPress();
    const item = itemWith(choice);
    return item && onOpen?.(item);
  });

  const open = (item: Item): unknown => {
    opened.set(item.id, item);
    return detail ? split.open(item.id) : onOpen?.(item);
  };
  const matches = (item: Item): boolean => {
    const { title, subtitle } = row(item);
    return matchesSearch(typed, title, subtitle);
  };
  const searchField = search === true ? { value: typed, onChange: setTyped } : search;
  const noMatch: EmptyProps = {
    icon: 'search',
    title: t('noMatch.title'),
    message: t('noMatch.message'),
    action: { label: t('noMatch.action'), onPress: () => searchField?.onChange('') },
  };

  const list = (
    <ListScreen
      {...screen}
      wide
      items={typed ? items?.filter(matches) : items}
      keyOf={(item) => item.id}
      renderItem={(item) => (
        <Row
          selected={item.id === split.selected}
          onPress={onOpen && (() => open(item))}
          {...row(item)}
        />
      )}
      empty={searchField?.value ? noMatch : empty}
      sticky={
        (searchField ?? filters) && (
          <>
            {searchField && <SearchField {...searchField} />}
            {filters}
          </>
        )
      }
      footer={
        add && (
          <Button
            icon={add.icon ?? 'add'}
            label={add.label}
            onPress={detail && add.detail ? () => split.open(NEW) : add.onPress}
          />
        )
      }
    />
  );
  if (!detail) return list;

  const pane = (choice: string | typeof NEW): ReactNode => {
    if (choice === NEW) return add?.detail;
    const item = itemWith(choice);
    return (
      item && (
        <Stack key={item.id} grow>
          {detail(item)}
        </Stack>
      )
    );
  };
  return (
    <Split split={split} detail={pane}>
      {list}
    </Split>
  );
}
