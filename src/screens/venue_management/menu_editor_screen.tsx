import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { Chip } from '@/components/controls/chip';
import { RoundButton } from '@/components/controls/round_button';
import { SearchField } from '@/components/forms/search_field';
import { Screen } from '@/components/layout/screen';
import { Column, Row } from '@/components/layout/stacks';
import { ItemList } from '@/components/lists/item_list';
import { EmptyState } from '@/components/states/empty_state';
import { NoMatchState } from '@/components/states/no_match_state';
import { useGetMenuQuery } from '@/generated/api';
import { buildMenuRows, createMenuSearch } from '@/utils/menu_rows';
import { EditorCategoryRow, EditorItemTile } from './menu_editor_rows';

export function MenuEditorScreen(): ReactElement {
  const { venueId } = useLocalSearchParams<{ venueId: string }>();
  const menuQuery = useGetMenuQuery({ id: venueId });
  const [searchText, setSearchText] = useState('');
  const [isReordering, setIsReordering] = useState(false);
  const query = useDeferredValue(searchText);
  const searchMenu = useMemo(() => createMenuSearch(menuQuery.currentData?.items ?? []), [menuQuery.currentData]);
  const rows = useMemo(() => buildMenuRows(searchMenu(query), 1), [searchMenu, query]);

  function openImport(): void {
    router.push(`/manage/${venueId}/import`);
  }

  const header = (
    <Column gap="xs">
      <SearchField label="Search the menu" value={searchText} onChangeText={setSearchText} />
      <Row>
        <Chip
          label="Reorder"
          icon="swap-vertical"
          role="checkbox"
          isSelected={isReordering}
          onPress={() => setIsReordering(!isReordering)}
        />
        <Chip label="Import or export" icon="document-text-outline" onPress={openImport} />
      </Row>
    </Column>
  );
  const emptyState = query ? (
    <NoMatchState query={query} subject="items" />
  ) : (
    <EmptyState
      illustration="cooking"
      title="The menu is empty"
      hint="Add items one by one with the plus, or bring them all in from a spreadsheet."
      action={{ label: 'Import a spreadsheet', onPress: openImport }}
    />
  );

  return (
    <Screen
      title="Menu"
      actions={
        <RoundButton
          icon="add"
          label="New item"
          variant="primary"
          onPress={() => router.push(`/manage/${venueId}/item`)}
        />
      }
    >
      <ItemList
        query={menuQuery}
        items={rows}
        header={header}
        emptyState={emptyState}
        getItemType={(row) => row.kind}
        renderItem={(row) =>
          row.kind === 'category' ? (
            <EditorCategoryRow venueId={venueId} category={row.category} isReordering={isReordering} />
          ) : (
            <EditorItemTile item={row.items[0]} isReordering={isReordering} />
          )
        }
      />
    </Screen>
  );
}
