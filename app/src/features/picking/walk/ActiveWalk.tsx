import { countPickedItems, listWalkLines, type Walk, type WalkLine } from '@grocer/core/picking/walk';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import List from 'lucide-react-native/icons/list';
import { type ReactElement, useState } from 'react';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Screen } from '../../../ui/Screen';
import { Sheet } from '../../../ui/Sheet';
import { SplitView } from '../../../ui/SplitView';
import { useIsTablet } from '../../../ui/theme';
import { describeProgress } from '../describe-progress';
import { UnpackBanner } from '../UnpackBanner';
import { CrateList } from './CrateList';
import { LineActions } from './LineActions';
import { LineCard } from './LineCard';
import { LineList } from './LineList';
import { useWalkScanner } from './use-walk-scanner';
import { WalkScanField } from './WalkScanField';
import type { OpenSheet } from './sheet-types';
import { WalkSheet } from './WalkSheet';

const UP_NEXT_COUNT = 5;

export function ActiveWalk({ walk }: { walk: Walk }): ReactElement {
  const isTablet = useIsTablet();
  const [selectedItemId, setSelectedItemId] = useState<string>();
  const [openSheet, setOpenSheet] = useState<OpenSheet | { name: 'overview' }>();

  const lines = listWalkLines(walk);
  const unpickedLines = lines.filter(({ item }) => item.pickedQty === null);
  const currentItemId = openSheet && 'itemId' in openSheet ? openSheet.itemId : selectedItemId;
  const currentLine = lines.find(({ item }) => item.id === currentItemId) ?? unpickedLines[0];
  const [firstOrder] = walk.orders;
  const progress = countPickedItems(lines.map(({ item }) => item));

  /** Without a `line`, shows the first that is still to pick. */
  function showLine(line?: WalkLine): void {
    setSelectedItemId(line?.item.id);
    setOpenSheet(undefined);
  }
  const closeSheet = (): void => setOpenSheet(undefined);
  const openPackSheet = (orderId: string): void => setOpenSheet({ name: 'pack', orderId });
  const scanner = useWalkScanner({
    // The current line comes first, so that it gets a product that several crates need.
    lines: currentLine ? [currentLine, ...lines] : lines,
    layout: walk.scaleLabelLayout,
    onSelect: setSelectedItemId,
    onOpenSheet: setOpenSheet,
  });

  const listProps = { currentLine, hasCrates: walk.orders.length > 1, onSelect: showLine };
  const overview = (
    <>
      <CrateList orders={walk.orders} onPack={openPackSheet} />
      <LineList title="To pick" lines={unpickedLines} {...listProps} />
      <LineList title="Picked" lines={lines.filter(({ item }) => item.pickedQty !== null)} {...listProps} />
    </>
  );
  const linePane = (
    <Screen
      title={describeProgress(progress)}
      actions={
        !isTablet && (
          <Button
            label="All items"
            kind="secondary"
            icon={List}
            opensSheet
            onPress={() => setOpenSheet({ name: 'overview' })}
          />
        )
      }
      toolbar={
        <>
          <ProgressBar fraction={progress.pickedCount / progress.itemCount} tone="green" />
          {unpickedLines.length > 0 && (
            <WalkScanField scanner={scanner} focusKey={openSheet ? undefined : currentLine?.item.id} />
          )}
        </>
      }
      footer={
        currentLine ? (
          <LineActions
            key={currentLine.item.id}
            line={currentLine}
            onOpenSheet={setOpenSheet}
            onDone={() => showLine()}
          />
        ) : (
          firstOrder && (
            <Button
              large
              label={`Pack order #${firstOrder.number}`}
              writes
              opensSheet
              onPress={() => openPackSheet(firstOrder.id)}
            />
          )
        )
      }
    >
      {walk.orders.map((order) => (
        <UnpackBanner key={order.id} order={order} />
      ))}
      {currentLine && (
        <LineCard line={currentLine} scanCount={scanner.scansByItem[currentLine.item.id]?.length ?? 0} />
      )}
      {!currentLine && isTablet && (
        <EmptyState
          icon={CircleCheck}
          title="Everything is picked"
          detail="Pack each order and count its bags."
        />
      )}
      {!currentLine && !isTablet && overview}
      {!isTablet && (
        <LineList
          title="Up next"
          lines={unpickedLines.filter((line) => line !== currentLine).slice(0, UP_NEXT_COUNT)}
          {...listProps}
        />
      )}
    </Screen>
  );

  return (
    <>
      {isTablet ? (
        <SplitView list={<Screen title="Your walk">{overview}</Screen>} detail={linePane} />
      ) : (
        linePane
      )}
      {openSheet?.name === 'overview' ? (
        <Sheet title="All items" onClose={closeSheet}>
          {overview}
        </Sheet>
      ) : (
        openSheet && (
          <WalkSheet
            sheet={openSheet}
            lines={lines}
            onOpenSheet={setOpenSheet}
            onDone={() => showLine()}
            onClose={closeSheet}
          />
        )
      )}
    </>
  );
}
