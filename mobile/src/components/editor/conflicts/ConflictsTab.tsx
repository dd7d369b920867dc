import { getPositionAlong, measureLine } from '@gabarit/core/geometry/measuredLine';
import { toPosition } from '@gabarit/core/geometry/position';
import { listConflictItems, type ConflictItem, type StructureGroup } from '@gabarit/core/routes/conflictItems';
import type { LineString, Position } from '@gabarit/core/schemas/geometry';
import type { RouteCheck } from '@gabarit/core/schemas/routeCheck';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { WarningRow } from '../../conflicts/WarningRow';
import { Card } from '../../ui/Card';
import { useRouteState, type MapFocusProps } from '../editorContext';
import { MissingCheck } from '../MissingCheck';
import { tabStyles } from '../sheetLayout';
import { AvoidLocationRow, GroupRow, RouteReportRow, StructureRow } from './ConflictRows';
import { ConflictsFooter } from './ConflictsFooter';
import { ConflictsHeader } from './ConflictsHeader';

interface ConflictsTabProps extends MapFocusProps {
  onEnterConvoy(): void;
}

interface ConflictListProps extends ConflictsTabProps {
  check: RouteCheck;
  geometry: LineString;
}

function ConflictList({ check, geometry, onFocusMap, onEnterConvoy }: ConflictListProps): ReactElement {
  const listRef = useRef<FlashListRef<ConflictItem>>(null);
  const route = useRouteState((state) => state.route);
  const [expandedGroups, setExpandedGroups] = useState<StructureGroup[]>([]);
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const items = useMemo(() => listConflictItems(route, check, expandedGroups), [route, check, expandedGroups]);

  function toggleGroup(group: StructureGroup): void {
    setExpandedGroups((groups) =>
      groups.includes(group) ? groups.filter((other) => other !== group) : [...groups, group],
    );
  }

  function getRoutePosition({ distanceAlongM }: { distanceAlongM: number }): Position {
    return getPositionAlong(measureLine(geometry.coordinates), distanceAlongM);
  }

  function scrollToRow(key: string | null): void {
    const index = items.findIndex((item) => item.key === key);
    const layout = index >= 0 && listRef.current?.getLayout(index);
    if (layout) listRef.current?.scrollToOffset({ offset: layout.y, skipFirstItemOffset: false, animated: false });
  }

  /** The row moves to the top of the list, where it stays visible once the sheet is lowered. */
  function selectItem(item: ConflictItem, position: Position): void {
    setSelectedKey(item.key);
    onFocusMap([position]);
    scrollToRow(item.key);
  }

  function renderRow(item: ConflictItem): ReactElement {
    switch (item.type) {
      case 'routeStructure':
      case 'offRouteStructure':
        return (
          <StructureRow
            item={item}
            isSelected={item.key === selectedKey}
            onPress={() => selectItem(item, item.structure.location.coordinates)}
          />
        );
      case 'group':
        return <GroupRow item={item} onPress={() => toggleGroup(item.group)} />;
      case 'warning':
        return <WarningRow warning={item.warning} onPress={() => selectItem(item, getRoutePosition(item.warning))} />;
      case 'report':
        return <RouteReportRow item={item} onPress={() => selectItem(item, item.report.location.coordinates)} />;
      case 'avoidLocation':
        return <AvoidLocationRow item={item} onPress={() => selectItem(item, toPosition(item.location))} />;
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      // A new red conflict must appear at the top, not above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={tabStyles.content}
      ListHeaderComponent={<ConflictsHeader check={check} onEnterConvoy={onEnterConvoy} />}
      ListFooterComponent={<ConflictsFooter check={check} />}
      // A short list can scroll only once the sheet has been lowered.
      onLayout={() => scrollToRow(selectedKey)}
      renderItem={({ item }) => <Card style={[tabStyles.card, tabStyles.listItem]}>{renderRow(item)}</Card>}
    />
  );
}

export function ConflictsTab(props: ConflictsTabProps): ReactElement {
  const check = useRouteState((state) => state.check);
  const geometry = useRouteState(({ route }) => route.geometry);
  return check && geometry ? <ConflictList check={check} geometry={geometry} {...props} /> : <MissingCheck />;
}
